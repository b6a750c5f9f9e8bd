import { expect, test } from 'vitest';

import type { FakeSyncServer } from '../../../test/fake-sync-server';
import {
  addLog,
  addNote,
  addPhoto,
  addWorkOrder,
  createAppInRun,
  createAppWithReadings,
} from '../../../test/scenarios';
import { createSignedInApp, killAndRelaunch, type SignedInApp } from '../../../test/signed-in-app';
import {
  completeRun,
  deleteLog,
  openLogDraft,
  reserveResultId,
  selectFailedItems,
  selectIsSessionExpired,
  selectMissingPhotos,
  selectQueueItems,
  selectRun,
  selectSyncProgress,
  selectUnsyncedCount,
} from '../../state';

function listUploadMethods(server: FakeSyncServer): string[] {
  return server.requests
    .map(({ method }) => method)
    .filter((method) => /^(put|delete)/.test(method));
}

async function syncRepeatedly(app: SignedInApp, passCount: number): Promise<void> {
  for (let index = 0; index < passCount; index += 1) await app.account.sync.syncNow();
}

test('a pass uploads deletions, photos, notes, results, logs, requests and runs in that order', async () => {
  const app = await createAppWithReadings(1);
  const { server } = app.services;
  server.isReachable = false;
  await addWorkOrder(app);
  await addLog(app);
  await addNote(app, app.resultIds[0] ?? '', 1);
  await app.execute(deleteLog(await addLog(app)));
  server.isReachable = true;

  await app.account.sync.syncNow();

  expect(listUploadMethods(server)).toEqual([
    'deleteRecord',
    'putPhoto',
    'putNote',
    'putResult',
    'putLog',
    'putWorkOrder',
    'putRun',
  ]);
});

test('a completed run of 200 readings uploads in three requests, before any download', async () => {
  const app = await createAppWithReadings(200);
  const { requests } = app.services.server;
  requests.length = 0;

  await app.execute(completeRun(app.runId));
  await app.account.sync.waitUntilIdle();

  expect(requests.slice(0, 3).map(({ method }) => method)).toEqual([
    'getHealth',
    'putResults',
    'putRun',
  ]);
  expect(selectRun(app.getState(), app.runId)?.status).toBe('uploaded');
});

test('a batch that is rejected as a whole is sent again as single results', async () => {
  const app = await createAppWithReadings(11);
  app.services.server.failNextRequest('server_error', 'putResults');
  await app.account.sync.syncNow();
  expect(app.services.server.getRecords('result')).toHaveLength(11);
});

test.each([3, 11])(
  'of %i results, one rejected five times fails with the message',
  async (count) => {
    const app = await createAppWithReadings(count);
    const [id = ''] = app.resultIds;
    app.services.server.rejectRecord(id, 'Unknown task.');

    await syncRepeatedly(app, 4);
    expect(selectFailedItems(app.getState())).toEqual([]);
    await syncRepeatedly(app, 1);

    expect(selectQueueItems(app.getState())).toMatchObject([
      { id, sync_state: 'failed', sync_error: 'Unknown task.' },
    ]);
  },
);

test('a failed item syncs in a later pass once the server accepts it', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app);
  app.services.server.rejectRecord(id, 'Not now.');
  await syncRepeatedly(app, 5);
  app.services.server.acceptRecord(id);

  await app.account.sync.syncNow();

  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('retrying one item sends only that item', async () => {
  const app = await createSignedInApp();
  const [id] = [await addLog(app), await addLog(app)];
  await app.account.sync.retryItem('log', id);
  expect(app.services.server.getRecords('log')).toMatchObject([{ id }]);
});

test('a completed run is not uploaded while a note of it is unsynced', async () => {
  const app = await createAppWithReadings(1);
  app.services.server.rejectRecord(await addNote(app, app.resultIds[0] ?? ''), 'Not now.');
  await app.execute(completeRun(app.runId));
  await app.account.sync.waitUntilIdle();
  expect(selectRun(app.getState(), app.runId)?.status).toBe('completed');
});

test("a proxy's page leaves the item pending and the operator signed in", async () => {
  const app = await createSignedInApp();
  await addLog(app);
  app.services.server.failNextRequest('proxy_page');

  await app.account.sync.syncNow();

  expect(selectQueueItems(app.getState())).toMatchObject([
    { sync_state: 'pending', retry_count: 1 },
  ]);
  expect(selectIsSessionExpired(app.getState())).toBe(false);
});

test('a 401 stops the pass, asks for sign-in and counts no retry', async () => {
  const app = await createSignedInApp();
  await addLog(app);
  await addLog(app);
  app.services.server.expireSessions();

  expect(await app.account.sync.syncNow()).toMatchObject({ status: 'session_expired' });

  expect(listUploadMethods(app.services.server)).toEqual(['putLog']);
  expect(selectQueueItems(app.getState())).toMatchObject([{ retry_count: 0 }, { retry_count: 0 }]);
});

test('when the connection is lost in a pass, the rest count one failure without being sent', async () => {
  const app = await createSignedInApp();
  const { server } = app.services;
  await addLog(app);
  await addLog(app);
  server.intercept = ({ method }) => {
    server.isReachable = method !== 'putLog';
    return server.isReachable ? undefined : 'timeout';
  };

  await app.account.sync.syncNow();

  expect(listUploadMethods(server)).toEqual(['putLog']);
  expect(selectQueueItems(app.getState())).toMatchObject([{ retry_count: 1 }, { retry_count: 1 }]);
});

test('the photos of a draft do not upload', async () => {
  const app = await createSignedInApp();
  await addPhoto(app, await app.execute(openLogDraft()));
  await app.account.sync.syncNow();
  expect(listUploadMethods(app.services.server)).toEqual([]);
});

test('a note on a task without a saved value does not upload', async () => {
  const app = await createAppInRun();
  await addNote(app, await app.execute(reserveResultId(app.getTask(0))), 1);
  await app.account.sync.syncNow();
  expect(listUploadMethods(app.services.server)).toEqual(['putRun']);
});

test('photos upload after the cache is emptied and the app restarts', async () => {
  const app = await createSignedInApp();
  await addLog(app, {}, 2);
  app.services.photoFiles.emptyCache();
  await (await killAndRelaunch(app)).account.sync.syncNow();
  expect(app.services.server.getRecords('photo')).toHaveLength(2);
});

test('a photo whose file is gone is reported, and its note syncs without it', async () => {
  const app = await createAppWithReadings(1);
  const { photoFiles, server } = app.services;
  await addNote(app, app.resultIds[0] ?? '', 2);
  await photoFiles.deleteTemporaryFile(photoFiles.listUris()[0] ?? '');

  await app.account.sync.syncNow();

  expect(selectMissingPhotos(app.getState())).toMatchObject([{ subtitle: 'Checked twice.' }]);
  expect(server.getRecords('note')).toMatchObject([{ photo_count: 1 }]);
});

test('progress counts the records as they upload', async () => {
  const app = await createSignedInApp();
  await addLog(app);
  const secondId = await addLog(app);
  let progress;
  app.services.server.intercept = ({ target }) => {
    if (target === secondId) progress = selectSyncProgress(app.getState());
  };

  await app.account.sync.syncNow();

  expect(progress).toMatchObject({ phase: 'upload', completedCount: 1, totalCount: 2 });
});

test('a pass that is interrupted after an acknowledgement records the time of that upload', async () => {
  const app = await createAppWithReadings(1);
  app.services.server.failNextRequest('unauthorized', 'putRun');

  await app.account.sync.syncNow();

  expect(app.getState().metadata.sync?.last_upload_at).toBe(app.services.clock.now().toISOString());
});
