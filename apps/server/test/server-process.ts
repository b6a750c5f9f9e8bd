import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from '../bundle-options';

/** What the proxy that terminates TLS adds. The process refuses a request without it. */
export const PROXY_HEADERS = { 'x-forwarded-proto': 'https' };

export interface ServerProcess {
  url: string;
  /** The largest resident set size since the start. */
  getPeakMemoryBytes(): Promise<number>;
  /** Sends SIGKILL, and resolves when the process has ended. */
  kill(): Promise<void>;
}

/** Settings for a free loopback port behind a proxy. They override those of a `.env` file. */
export function buildServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
    TRUST_PROXY: 'loopback',
  };
}

/** Starts the production bundle as `npm start` does, on a free loopback port. */
export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  // Tests run in parallel, so each start has its own bundle.
  const bundlePath = fileURLToPath(new URL(`../dist/test-${randomUUID()}.js`, import.meta.url));
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: [fileURLToPath(new URL('monitored-main.ts', import.meta.url))],
    outfile: bundlePath,
    sourcemap: 'inline',
  });

  const child = fork(bundlePath, {
    execArgv: ['--enable-source-maps', '--heap-growing-percent=50'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: buildServerEnvironment(databaseUrl),
  });
  const exited = once(child, 'exit');
  return {
    url: await readListeningUrl(child).finally(() => rm(bundlePath)),
    async getPeakMemoryBytes() {
      child.send('getPeakMemoryBytes');
      const [peakMemoryBytes] = await once(child, 'message');
      return peakMemoryBytes;
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

function readListeningUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    child.stdout?.on('data', (chunk: Buffer) => {
      const url = /listening at (http:[^"]+)/.exec(chunk.toString())?.[1];
      if (url !== undefined) resolve(url);
    });
  });
}
