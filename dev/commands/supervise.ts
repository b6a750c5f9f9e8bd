import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { closeOnSignal } from '@gaugewalk/server/command';

import type { DevServer } from '../server/start-dev-server';

/** Stops the server and every child on Ctrl-C, or as soon as one child exits. */
export async function superviseProcesses(
  server: DevServer,
  children: ChildProcess[],
): Promise<void> {
  const stopChildren = async (): Promise<void> => children.forEach((child) => child.kill());
  closeOnSignal(stopChildren);

  const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
  await stopChildren();
  await server.close();
  process.exitCode = exitCode ?? 0;
}
