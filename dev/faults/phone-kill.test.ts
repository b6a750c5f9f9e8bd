import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { selectRunResults, type RootState } from '@gaugewalk/mobile/src/state';
import { listRecords } from '@gaugewalk/mobile/src/state/tables';
import { createRandom, type Random } from '@gaugewalk/mobile/test/random';
import { buildSignInForm } from '@gaugewalk/mobile/test/signed-in-app';
import { expect, test } from 'vitest';

import { BUNDLE_ENVIRONMENT, bundleEntry } from '../headless-phone/bundle-entry';
import { createSqliteServices, launchPhone } from '../headless-phone/headless-phone';
import { withTemporaryDirectory } from '../headless-phone/temporary-directory';

const KILL_COUNT = process.env.LONG_FAULT_TESTS ? 200 : 10;
const TIMEOUT_PER_KILL_MS = 20_000;

type Save = [id: string, value: string];

/** One process in five is killed during its launch, the others after up to 20 saves. */
function pickKillPoint(random: Random): { saveCount: number; delayMs: number } {
  return random.isTrue(0.2)
    ? { saveCount: 0, delayMs: random.getInteger(100) }
    : { saveCount: 1 + random.getInteger(20), delayMs: random.getInteger(5) };
}

/** Resolves to the saves that the process acknowledged before SIGKILL ended it. */
async function runUntilKilled(
  entryPath: string,
  directory: string,
  random: Random,
): Promise<Save[]> {
  const killPoint = pickKillPoint(random);
  const child = spawn(process.execPath, [entryPath, directory], {
    env: BUNDLE_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');

  const saves: Save[] = [];
  for await (const line of createInterface({ input: child.stdout })) {
    if (line !== 'launching') saves.push(line.split(' ') as Save);
    if (saves.length === killPoint.saveCount) {
      setTimeout(() => child.kill('SIGKILL'), killPoint.delayMs);
    }
  }
  const [exitCode, signal] = await closed;
  if (signal !== 'SIGKILL') throw new Error(`Expected signal SIGKILL, got exit code ${exitCode}`);
  return saves;
}

/** Opens a copy, so that the next process recovers the files exactly as the kill left them. */
function readStoredState(directory: string): Promise<RootState> {
  return withTemporaryDirectory(async (copyDirectory) => {
    await cp(directory, copyDirectory, { recursive: true });
    const phone = await launchPhone(createSqliteServices(copyDirectory), buildSignInForm());
    const state = phone.getState();
    await phone.session.close();
    return state;
  });
}

function findIntegrityViolations(state: RootState, saves: readonly Save[]): object {
  const valuesById = new Map(listRecords(state, 'result').map(({ id, value }) => [id, value]));
  return {
    lostSaves: saves.filter(([id, value]) => valuesById.get(id) !== value),
    // A save writes the result and its run's count in one transaction.
    miscountedRuns: listRecords(state, 'run').filter(
      (run) => run.result_count !== selectRunResults(state, run.id).length,
    ),
    quarantinedCount: state.quarantinedCount,
  };
}

test(
  `after each of ${KILL_COUNT} kills at random points, every acknowledged save is stored whole`,
  { timeout: KILL_COUNT * TIMEOUT_PER_KILL_MS },
  () =>
    withTemporaryDirectory(async (directory) => {
      const entryPath = await bundleEntry(
        new URL('phone-kill-entry.ts', import.meta.url),
        directory,
      );
      const databaseDirectory = join(directory, 'databases');
      await mkdir(databaseDirectory);
      const random = createRandom(1);
      const saves: Save[] = [];

      for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
        saves.push(...(await runUntilKilled(entryPath, databaseDirectory, random)));
        const state = await readStoredState(databaseDirectory);
        expect(findIntegrityViolations(state, saves), `kill ${killIndex + 1}`).toEqual({
          lostSaves: [],
          miscountedRuns: [],
          quarantinedCount: 0,
        });
      }
      expect(saves.length).toBeGreaterThan(KILL_COUNT);
    }),
);
