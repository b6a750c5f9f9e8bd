import { existsSync } from 'node:fs';

import { ENVIRONMENT_FILE } from './paths';

/** Variables that are already set take precedence over those in `.env`. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}
