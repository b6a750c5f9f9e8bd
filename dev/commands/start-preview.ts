/** Starts the server, the console and the phone app's browser preview, all on loopback. */
import { runCommand } from '@gaugewalk/server/command';

import { printLogins } from '../server/print-logins';
import { startDevServer } from '../server/start-dev-server';
import { OFFLINE_EXPO_ENVIRONMENT, spawnConsoleBuild, spawnExpo } from './build-tools';
import { superviseProcesses } from './supervise';

const DEFAULT_PREVIEW_PORT = '8081';

await runCommand(async () => {
  const server = await startDevServer();
  const previewPort = process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT;

  const consoleBuild = spawnConsoleBuild(['--watch']);
  const metro = spawnExpo('dev/preview', ['start', '--localhost', '--port', previewPort], {
    ...OFFLINE_EXPO_ENVIRONMENT,
    EXPO_PUBLIC_SERVER_URL: server.url,
  });

  console.log(`Phone app       http://localhost:${previewPort}  (the first load takes a minute)`);
  console.log(`Server address  ${server.url}`);
  console.log(`Console         ${server.url}/console/`);
  printLogins();
  console.log('\nPress Ctrl-C to stop.\n');

  await superviseProcesses(server, [consoleBuild, metro]);
});
