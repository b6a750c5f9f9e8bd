import { expect, test } from 'vitest';

import { buildAsset, buildPumpRound } from '../../../test/builders';
import { createFakeServices } from '../../../test/fake-services';
import { addLog, addNote, addWorkOrder, createAppWithReadings } from '../../../test/scenarios';
import { createSignedInApp, type SignedInApp } from '../../../test/signed-in-app';
import {
  openWorkOrderDraft,
  saveDraft,
  selectLatestProcedures,
  selectQueueItems,
  selectUnsyncedCount,
} from '../../state';
import { FIRST_RETRY_DELAY_MS, PASS_INTERVAL_MS } from '../scheduler';

async function advanceTime(app: SignedInApp, durationMs: number): Promise<void> {
  app.services.clock.advance(durationMs);
  await app.account.sync.waitUntilIdle();
}

function countPasses(app: SignedInApp): number {
  return app.services.server.requests.filter(({ method }) => method === 'getHealth').length;
}

async function createOfflineAppWithRequest(): Promise<SignedInApp> {
  const app = await createSignedInApp();
  app.services.setOnline(false);
  await addWorkOrder(app);
  await app.account.sync.waitUntilIdle();
  app.services.server.requests.length = 0;
  return app;
}

test.each([
  ['request', addWorkOrder],
  ['safety log', (app: SignedInApp) => addLog(app, { category: 'safety' })],
])('a submitted %s uploads at once', async (_name, submit) => {
  const app = await createSignedInApp();
  await submit(app);
  await app.account.sync.waitUntilIdle();
  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('an automatic pass without a connection counts no retry', async () => {
  const app = await createOfflineAppWithRequest();
  await advanceTime(app, PASS_INTERVAL_MS);
  expect(selectQueueItems(app.getState())).toMatchObject([{ retry_count: 0 }]);
});

test('Sync now without a connection counts one retry', async () => {
  const app = await createOfflineAppWithRequest();
  await app.account.sync.syncNow();
  expect(selectQueueItems(app.getState())).toMatchObject([{ retry_count: 1 }]);
});

test('reconnecting uploads the queue', async () => {
  const app = await createOfflineAppWithRequest();
  app.services.setOnline(true);
  await app.account.sync.waitUntilIdle();
  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('a failed pass is retried before the regular interval', async () => {
  const app = await createOfflineAppWithRequest();
  await advanceTime(app, FIRST_RETRY_DELAY_MS);
  expect(countPasses(app)).toBe(1);
});

test('the retry delay grows with each failure', async () => {
  const app = await createOfflineAppWithRequest();
  await advanceTime(app, FIRST_RETRY_DELAY_MS);
  await advanceTime(app, FIRST_RETRY_DELAY_MS - 1);
  expect(countPasses(app)).toBe(1);
});

test('no pass runs in the background', async () => {
  const app = await createOfflineAppWithRequest();
  app.services.appLifecycle.setInForeground(false);

  await advanceTime(app, PASS_INTERVAL_MS);

  expect(countPasses(app)).toBe(0);
});

test('a return to the foreground runs one pass', async () => {
  const app = await createOfflineAppWithRequest();
  app.services.appLifecycle.setInForeground(false);
  await advanceTime(app, PASS_INTERVAL_MS);

  app.services.appLifecycle.setInForeground(true);
  await app.account.sync.waitUntilIdle();

  expect(countPasses(app)).toBe(1);
});

test('three quick taps on Sync now run one pass', async () => {
  const app = await createSignedInApp();
  app.services.server.requests.length = 0;
  await Promise.all([1, 2, 3].map(() => app.account.sync.syncNow()));
  expect(countPasses(app)).toBe(1);
});

test('a log and its photo are held for ten minutes', async () => {
  const app = await createSignedInApp();
  await addLog(app, {}, 1);
  await advanceTime(app, PASS_INTERVAL_MS);
  expect(selectUnsyncedCount(app.getState())).toBe(2);

  await advanceTime(app, PASS_INTERVAL_MS);

  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test("the open node's results are held with their notes and photos", async () => {
  const app = await createAppWithReadings(1);
  await addNote(app, app.resultIds[0] ?? '', 1);
  app.account.sync.holdNode(app.runId, app.getNodeId(0));

  await advanceTime(app, PASS_INTERVAL_MS);

  expect(selectQueueItems(app.getState()).map(({ type }) => type)).toEqual([
    'photo',
    'note',
    'result',
  ]);
});

test('leaving a finished node uploads its results', async () => {
  const app = await createAppWithReadings(1);
  const releaseHold = app.account.sync.holdNode(app.runId, app.getNodeId(0));
  releaseHold();
  await app.account.sync.waitUntilIdle();
  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('a record that is open in an editor is held', async () => {
  const app = await createSignedInApp();
  app.account.sync.holdRecord(await addLog(app));
  await advanceTime(app, 3 * PASS_INTERVAL_MS);
  expect(selectUnsyncedCount(app.getState())).toBe(1);
});

test('a request that was held by its editor uploads when the editor closes', async () => {
  const app = await createSignedInApp();
  const draftId = await app.execute(
    openWorkOrderDraft({ asset_id: buildAsset().id, title: 'Leak' }),
  );
  const releaseHold = app.account.sync.holdRecord(draftId);
  await app.execute(saveDraft(draftId));
  await app.account.sync.waitUntilIdle();

  releaseHold();
  await app.account.sync.waitUntilIdle();

  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('Sync now holds nothing back', async () => {
  const app = await createSignedInApp();
  app.account.sync.holdRecord(await addLog(app));
  await app.account.sync.syncNow();
  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('procedures do not download before the operator asks for them', async () => {
  const services = createFakeServices();
  services.server.publishProcedure(buildPumpRound());
  expect(selectLatestProcedures((await createSignedInApp({ services })).getState())).toEqual([]);
});

test('after the first download, automatic passes keep procedures current', async () => {
  const app = await createSignedInApp({ procedures: [buildPumpRound()] });
  app.services.server.publishProcedure(buildPumpRound({ version: 4 }));
  await advanceTime(app, PASS_INTERVAL_MS);
  expect(selectLatestProcedures(app.getState())).toMatchObject([{ version: 4 }]);
});
