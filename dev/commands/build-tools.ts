import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ROOT_URL = new URL('../../', import.meta.url);

/** Keeps the Expo CLI off the network and stops it from opening a browser or its dev tools. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function spawnTool(
  scriptPath: string,
  workspacePath: string,
  toolArguments: string[],
  environment: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [fileURLToPath(new URL(scriptPath, ROOT_URL)), ...toolArguments], {
    cwd: new URL(workspacePath, ROOT_URL),
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export function spawnExpo(
  workspacePath: 'apps/mobile' | 'dev/preview',
  expoArguments: string[],
  environment: Record<string, string>,
): ChildProcess {
  return spawnTool('node_modules/expo/bin/cli', workspacePath, expoArguments, {
    EXPO_NO_TELEMETRY: '1',
    ...environment,
  });
}

export function spawnConsoleBuild(viteArguments: string[]): ChildProcess {
  const buildArguments = ['build', '--logLevel', 'error', ...viteArguments];
  return spawnTool('node_modules/vite/bin/vite.js', 'apps/console', buildArguments, {});
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode}.`);
}
