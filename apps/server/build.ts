import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundle-options';

await build({
  ...BUNDLE_OPTIONS,
  entryPoints: ['src/main.ts', 'src/create-site.ts'],
  outdir: 'dist',
  sourcemap: true,
  logLevel: 'info',
});
