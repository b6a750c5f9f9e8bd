import { expect, test } from 'vitest';

import { buildHistoryItem, buildProcedure, buildPumpRound, SITE } from '../../../test/builders';
import { addLog, addWorkOrder } from '../../../test/scenarios';
import { createSignedInApp, killAndRelaunch, type SignedInApp } from '../../../test/signed-in-app';
import {
  selectDownloadErrors,
  selectHistoryRevision,
  selectLatestProcedures,
  selectSite,
  selectSyncTimes,
} from '../../state';

function listVersions(app: SignedInApp): number[] {
  return selectLatestProcedures(app.getState()).map((procedure) => procedure.version);
}

async function createAppWithInvalidProcedure(): Promise<SignedInApp> {
  const app = await createSignedInApp();
  app.services.server.addDownloadItems('procedures', [{ id: 'invalid' }, buildPumpRound()]);
  await app.account.sync.downloadLatest();
  return app;
}

test('Download latest stores the procedures and the site, and counts what is new', async () => {
  const app = await createSignedInApp();
  app.services.server.publishProcedure(buildPumpRound());

  const outcome = await app.account.sync.downloadLatest();

  expect(outcome).toMatchObject({ status: 'succeeded', updatedProcedureCount: 1 });
  expect(selectSite(app.getState())).toEqual(SITE);
});

test('Download latest uploads nothing', async () => {
  const app = await createSignedInApp();
  await addLog(app);
  await app.account.sync.downloadLatest();
  expect(app.services.server.getRecords('log')).toEqual([]);
});

test('a lower version does not replace a procedure', async () => {
  const app = await createSignedInApp({ procedures: [buildPumpRound()] });
  app.services.server.publishProcedure(buildPumpRound({ version: 2 }));
  await app.account.sync.downloadLatest();
  expect(listVersions(app)).toEqual([3]);
});

test('a failed download keeps the local copy and shows its error', async () => {
  const app = await createSignedInApp({ procedures: [buildPumpRound()] });
  app.services.server.failNextRequest('server_error', 'getPage');

  await app.account.sync.downloadLatest();

  expect(listVersions(app)).toEqual([3]);
  expect(selectDownloadErrors(app.getState())).toMatchObject([{ resource: 'procedures' }]);
});

test('a pass with a failed download is not the last success', async () => {
  const app = await createSignedInApp();
  const { last_sync_at } = selectSyncTimes(app.getState());
  app.services.clock.advance(1000);
  app.services.server.failNextRequest('server_error', 'getPage');

  await app.account.sync.syncNow();

  expect(selectSyncTimes(app.getState()).last_sync_at).toBe(last_sync_at);
});

test('an invalid procedure does not stop the others', async () => {
  expect(listVersions(await createAppWithInvalidProcedure())).toEqual([3]);
});

test('an invalid procedure is requested again by the next download', async () => {
  const app = await createAppWithInvalidProcedure();
  expect(await app.account.sync.downloadLatest()).toMatchObject({ status: 'incomplete' });
});

test('procedures are in the store before history is requested', async () => {
  const app = await createSignedInApp();
  let versions: number[] = [];
  app.services.server.publishProcedure(buildPumpRound());
  app.services.server.intercept = ({ target }) => {
    if (target === 'history') versions = listVersions(app);
  };

  await app.account.sync.downloadLatest();

  expect(versions).toEqual([3]);
});

test('an interrupted first download resumes at its next page after a restart', async () => {
  const app = await createSignedInApp();
  const { server } = app.services;
  const countPageRequests = (): number =>
    server.requests.filter(({ target }) => target === 'procedures').length;
  for (const code of ['A', 'B', 'C']) server.publishProcedure(buildProcedure({ code }));
  server.pageSize = 1;
  server.intercept = ({ target }) =>
    target === 'procedures' && countPageRequests() === 3 ? 'drop_request' : undefined;
  await app.account.sync.downloadLatest();

  const relaunched = await killAndRelaunch(app);

  expect(listVersions(relaunched)).toHaveLength(3);
  expect(countPageRequests()).toBe(4);
});

test('downloaded history is cached and announced', async () => {
  const app = await createSignedInApp();
  const item = buildHistoryItem();
  app.services.server.addDownloadItems('history', [item]);

  await app.account.sync.downloadLatest();

  expect(await app.account.history.getByTaskIds([item.task_id])).toEqual([item]);
  expect(selectHistoryRevision(app.getState())).toBe(1);
});

test('a request submitted during the history download uploads before its next page', async () => {
  const app = await createSignedInApp();
  const { server } = app.services;
  server.addDownloadItems('history', [buildHistoryItem(), buildHistoryItem()]);
  server.pageSize = 1;
  server.intercept = async ({ target }) => {
    if (target !== 'history') return;
    server.intercept = () => undefined;
    await addWorkOrder(app);
  };

  await app.account.sync.downloadLatest();
  await app.account.sync.waitUntilIdle();

  const requests = server.requests.filter(
    ({ method, target }) => method === 'putWorkOrder' || target === 'history',
  );
  expect(requests.map(({ method }) => method)).toEqual(['getPage', 'putWorkOrder', 'getPage']);
});

test("a proxy's 401 for /health counts as no connection, not as an expired session", async () => {
  const app = await createSignedInApp();
  app.services.server.failNextRequest('unauthorized', 'getHealth');

  const outcome = await app.account.sync.downloadLatest();

  expect(outcome.status).toBe('no_connection');
});

test('a pass with nothing new writes only its own time', async () => {
  const app = await createSignedInApp({ procedures: [buildPumpRound()] });
  app.services.clock.advance(1000);
  app.services.databaseFiles.writtenRowCount = 0;

  await app.account.sync.syncNow();

  expect(app.services.databaseFiles.writtenRowCount).toBe(1);
});
