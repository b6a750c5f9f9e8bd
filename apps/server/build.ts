import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

// The domain package is TypeScript source, so it is bundled. The rest load from node_modules.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => name !== '@gaugewalk/domain',
);

await build({
  entryPoints: ['src/main.ts', 'src/create-site.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
  logLevel: 'info',
});
