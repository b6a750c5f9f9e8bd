import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildLog, buildResult, buildRun, buildWorkOrder } from '../../../../test/builders';
import { TEST_TIME } from '../../../../test/fake-clock';
import { seedSite, type TestSite, type TestUser } from '../../../../test/seed';
import { establishSyncBaseline, downloadAll, downloadItems } from '../../../../test/sync-helpers';
import { setUpTestServer } from '../../../../test/test-server';
import { runTransaction } from '../../../database/database';
import { users } from '../../../database/schema';
import { createAsset, createAssets } from '../../assets/queries';

const COLLECTIONS = ['procedures', 'assets', 'history', 'work-orders', 'logs', 'runs'];

const testServer = await setUpTestServer();
const { server, database } = testServer;
let site: TestSite;
let operator: TestUser;

beforeEach(async () => {
  site = await seedSite(testServer);
  operator = site.operator;
});

async function uploadOneOfEach({ operator: author, task, asset, procedure }: TestSite) {
  await author.upload('results', buildResult(task));
  await author.upload('work-orders', buildWorkOrder(asset));
  await author.upload('logs', buildLog());
  await author.upload('runs', buildRun(procedure));
}

function buildAsset(tag_code: string) {
  return { tag_code, name: 'Valve', type: 'Valve', location: '' };
}

describe.each([undefined, '2000-01-01T00:00:00Z'])('with since=%s', (since) => {
  test.each(COLLECTIONS)('/%s sends only the records of the user’s site', async (collection) => {
    await uploadOneOfEach(site);
    await uploadOneOfEach(await seedSite(testServer));
    expect(await downloadItems(operator, collection, since)).toHaveLength(1);
  });
});

test.each(COLLECTIONS)('with nothing new, /%s is empty', async (collection) => {
  await uploadOneOfEach(site);
  expect(
    await downloadItems(operator, collection, await establishSyncBaseline(database, operator)),
  ).toEqual([]);
});

test('a new version of a procedure is sent whole', async () => {
  const since = await establishSyncBaseline(database, operator);
  const secondVersion = await site.publish({ ...site.procedure, title: 'Pump round, revised' });
  expect(await downloadItems(operator, 'procedures', since)).toEqual([secondVersion]);
});

test('1,200 assets with one change time are paged without gaps or repeats', async () => {
  await runTransaction(database, (transaction) =>
    createAssets(
      transaction,
      site.supervisor,
      Array.from({ length: 1199 }, (_, index) => buildAsset(`V-${index}`)),
    ),
  );
  const ids = (await downloadItems(operator, 'assets')).map((asset) => asset.id);
  expect([ids.length, new Set(ids).size]).toEqual([1200, 1200]);
});

test('a transaction that commits after a download is in the next one', async () => {
  const { asset, since } = await runTransaction(database, async (transaction) => ({
    asset: await createAsset(transaction, site.supervisor, buildAsset('V-1')),
    since: (await downloadAll(operator, 'assets')).next_since,
  }));
  expect(await downloadItems(operator, 'assets', since)).toContainEqual(asset);
});

test('a deleted log comes as a tombstone', async () => {
  const log = buildLog();
  await operator.upload('logs', log);
  const since = await establishSyncBaseline(database, operator);
  await operator.delete(`/logs/${log.id}`);
  expect(await downloadItems(site.supervisor, 'logs', since)).toEqual([
    { id: log.id, deleted_at: expect.any(String) },
  ]);
});

test('the deletion of a log that never arrived sends no tombstone', async () => {
  const since = await establishSyncBaseline(database, operator);
  await operator.delete(`/logs/${buildLog().id}`);
  expect(await downloadItems(operator, 'logs', since)).toEqual([]);
});

test('a first download excludes logs older than 30 days', async () => {
  await operator.upload('logs', buildLog({ created_at: '2026-02-01T00:00:00Z' }));
  expect(await downloadItems(operator, 'logs')).toEqual([]);
});

test('a download records the user’s last sync', async () => {
  await operator.get('/procedures');
  expect(await database.select().from(users).where(eq(users.id, operator.id))).toMatchObject([
    { last_sync_at: TEST_TIME },
  ]);
});

test('a download is compressed for a client that accepts gzip', async () => {
  await createAssets(
    database,
    site.supervisor,
    Array.from({ length: 20 }, (_, index) => buildAsset(`V-${index}`)),
  );
  const response = await server.inject({
    url: '/assets',
    headers: { authorization: `Bearer ${operator.token}`, 'accept-encoding': 'gzip' },
  });
  expect(response.headers['content-encoding']).toBe('gzip');
});

test.each(['cursor=invalid', 'cursor=e30', 'since=yesterday'])('?%s answers 400', async (query) => {
  expect((await operator.get(`/history?${query}`)).statusCode).toBe(400);
});
