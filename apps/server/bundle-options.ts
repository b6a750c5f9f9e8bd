import type { BuildOptions } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

export const BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain package is TypeScript source, so it is bundled. The rest load from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@gaugewalk/domain'),
} satisfies BuildOptions;
