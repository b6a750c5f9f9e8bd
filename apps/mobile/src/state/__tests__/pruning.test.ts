import { expect, test } from 'vitest';

import { buildPumpRound } from '../../../test/builders';
import { addLog, addNote, createAppInRun, createAppWithReadings } from '../../../test/scenarios';
import { createSignedInApp, killAndRelaunch, type SignedInApp } from '../../../test/signed-in-app';
import { completeRun, selectLogs, selectRunResults } from '..';

const DAY_MS = 24 * 60 * 60 * 1000;

function relaunchOfflineAfter(app: SignedInApp, dayCount: number): Promise<SignedInApp> {
  app.services.setOnline(false);
  app.services.clock.advance(dayCount * DAY_MS);
  return killAndRelaunch(app);
}

async function createAppWithUploadedRun() {
  const app = await createAppWithReadings(1);
  await app.execute(completeRun(app.runId));
  await app.account.sync.syncNow();
  return app;
}

test.each([
  [29, 1],
  [31, 0],
])(
  '%i days after a log synced, the phone holds %i of it and its photo',
  async (dayCount, count) => {
    const app = await createSignedInApp();
    await addLog(app, {}, 1);
    await app.account.sync.syncNow();

    const relaunched = await relaunchOfflineAfter(app, dayCount);

    expect(selectLogs(relaunched.getState())).toHaveLength(count);
    expect(app.services.photoFiles.listFiles()).toHaveLength(count);
  },
);

test('an unsynced log is never pruned', async () => {
  const app = await createSignedInApp();
  await addLog(app);
  expect(selectLogs((await relaunchOfflineAfter(app, 400)).getState())).toHaveLength(1);
});

test('an uploaded run is pruned with its results after 30 days', async () => {
  const relaunched = await relaunchOfflineAfter(await createAppWithUploadedRun(), 31);
  expect(relaunched.getState()).toEqual(expect.objectContaining({ runs: {}, results: {} }));
});

test('an unsynced note keeps its synced result from being pruned', async () => {
  const app = await createAppWithUploadedRun();
  await addNote(app, app.resultIds[0] ?? '');
  expect(
    selectRunResults((await relaunchOfflineAfter(app, 31)).getState(), app.runId),
  ).toHaveLength(1);
});

test('only the latest version and the versions that runs use are kept', async () => {
  const app = await createAppInRun();
  for (const version of [4, 5]) {
    app.services.server.publishProcedure(buildPumpRound({ version }));
    await app.account.sync.downloadLatest();
  }
  expect(Object.values(app.getState().procedures).map(({ version }) => version)).toEqual([3, 5]);
});

test('a photo file without a record is deleted at launch', async () => {
  const app = await createSignedInApp();
  const { photoFiles } = app.services;
  await photoFiles
    .openDirectory(app.account.key)
    .moveIn(photoFiles.createTemporaryImage(), 'orphan.jpg');

  await killAndRelaunch(app);

  expect(photoFiles.listFiles()).toEqual([]);
});
