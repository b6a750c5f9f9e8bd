/** Starts the server over HTTPS on every interface, and Metro for a development build. */
import { runCommand, UsageError } from '@gaugewalk/server/command';
import { readTlsFiles } from '@gaugewalk/server/settings';

import { printLogins } from '../server/print-logins';
import { startDevServer } from '../server/start-dev-server';
import { spawnConsoleBuild, spawnExpo, waitForSuccess } from './build-tools';
import { superviseProcesses } from './supervise';

await runCommand(async () => {
  const certFile = process.env.TLS_CERT_FILE;
  const keyFile = process.env.TLS_KEY_FILE;
  if (!certFile || !keyFile) {
    throw new UsageError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE: the app accepts only HTTPS. See docs/building-for-a-phone.md.',
    );
  }
  const https = readTlsFiles(certFile, keyFile);
  const server = await startDevServer({ host: '0.0.0.0', https });
  await waitForSuccess(spawnConsoleBuild([]));

  const serverUrl = `https://<name on the certificate>:${server.port}`;
  console.log(`Server address  ${serverUrl}\nConsole         ${serverUrl}/console/`);
  printLogins();

  const metro = spawnExpo('apps/mobile', ['start', '--dev-client'], { APP_VARIANT: 'development' });
  await superviseProcesses(server, [metro]);
});
