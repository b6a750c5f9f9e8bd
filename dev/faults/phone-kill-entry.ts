import { writeSync } from 'node:fs';

import {
  completeRun,
  saveResult,
  selectTaskResult,
  setTaskInput,
} from '@gaugewalk/mobile/src/state';
import { buildProcedure } from '@gaugewalk/mobile/test/builders';
import { startUnlockedRun } from '@gaugewalk/mobile/test/scenarios';
import { buildSignInForm } from '@gaugewalk/mobile/test/signed-in-app';

import { createSqliteServices, launchPhone } from '../headless-phone/headless-phone';

const STDOUT_DESCRIPTOR = 1;
const PROCEDURE = buildProcedure({ nodes: [{ tasks: Array.from({ length: 15 }, () => ({})) }] });

/** Synchronous, so the line is in the pipe before the next save begins. */
function printLine(line: string): void {
  writeSync(STDOUT_DESCRIPTOR, `${line}\n`);
}

/**
 * Types and saves readings, one run after another, until the process is killed. Completed runs
 * upload to a fake server meanwhile. Prints `<id> <value>` for each acknowledged save.
 */
async function saveReadings(directory: string): Promise<never> {
  const services = createSqliteServices(directory);
  services.server.publishProcedure(PROCEDURE);
  printLine('launching');
  const phone = await launchPhone(services, buildSignInForm());
  await phone.account.sync.downloadLatest();

  for (let saveCount = 0; ;) {
    const { runId, tasks } = await startUnlockedRun(phone, PROCEDURE);
    for (const task of tasks) {
      if (selectTaskResult(phone.getState(), runId, task.taskId)) continue;
      const value = String((saveCount += 1));
      // Not awaited, as on the keypad, so that writes overlap.
      void phone.dispatch(setTaskInput({ ...task, text: value }));
      const { id } = await phone.execute(saveResult({ ...task, value }));
      printLine(`${id} ${value}`);
    }
    await phone.execute(completeRun(runId));
  }
}

void saveReadings(process.argv[2] ?? '');
