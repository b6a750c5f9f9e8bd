import { fileURLToPath } from 'node:url';

// src/ and the bundles in dist/ are at the same depth, so these paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));
export const ENVIRONMENT_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));
