import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

/** Bundles a TypeScript entry into `directory`, for a process that must start without tsx. */
export async function bundleEntry(entryUrl: URL, directory: string): Promise<string> {
  const outfile = join(directory, 'entry.cjs');
  await build({
    entryPoints: [fileURLToPath(entryUrl)],
    outfile,
    bundle: true,
    platform: 'node',
    // These load binary files from their own directories. The process finds them through NODE_PATH.
    external: ['libsql', 'sql.js'],
  });
  return outfile;
}

export const BUNDLE_ENVIRONMENT = {
  ...process.env,
  NODE_PATH: fileURLToPath(new URL('../../node_modules', import.meta.url)),
};
