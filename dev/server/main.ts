import { closeOnSignal, runCommand } from '@gaugewalk/server/command';

import { spawnConsoleBuild, waitForSuccess } from '../commands/build-tools';
import { printLogins } from './print-logins';
import { startDevServer } from './start-dev-server';

await runCommand(async () => {
  const server = await startDevServer();
  closeOnSignal(server.close);
  await waitForSuccess(spawnConsoleBuild([]));
  console.log(`Server   ${server.url}\nConsole  ${server.url}/console/`);
  printLogins();
});
