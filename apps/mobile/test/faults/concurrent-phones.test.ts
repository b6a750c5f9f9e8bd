import { createAssets } from '@gaugewalk/server/features/assets/queries';
import { publishProcedure } from '@gaugewalk/server/features/procedures/publish';
import { createSite } from '@gaugewalk/server/features/sites/queries';
import { seedUser } from '@gaugewalk/server/test/seed';
import { startServerProcess } from '@gaugewalk/server/test/server-process';
import { downloadItems } from '@gaugewalk/server/test/sync-helpers';
import { setUpTestServer } from '@gaugewalk/server/test/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { selectUnsyncedCount } from '../../src/state';
import { listRecords } from '../../src/state/tables';
import { buildAsset } from '../builders';
import { createRandom } from '../random';
import { performAction, PROCEDURE, type Simulation } from '../simulation/actions';
import { startLoadBalancer } from './load-balancer';
import { startSimulatedPhone } from './simulated-phone';

const PHONE_COUNT = process.env.LONG_FAULT_TESTS ? 200 : 12;
const PASS_COUNT = 3;
const ACTIONS_PER_PASS = 5;
const LOST_RESPONSE_PROBABILITY = 0.05;
/** Both count acknowledged uploads, of which each phone has about 15. */
const KILL_AT_UPLOAD_COUNT = PHONE_COUNT * 4;
const UPLOADS_PER_CONNECTION_CUT = PHONE_COUNT;
const SCENARIO_TIMEOUT_MS = 900_000;

const TABLE_NAMES = {
  result: 'results',
  note: 'notes',
  photo: 'photos',
  log: 'logs',
  work_order: 'work_orders',
  run: 'runs',
} as const;

// This server only seeds and reads. The phones use the two processes.
const testServer = await setUpTestServer();
const { database, databaseUrl, clock } = testServer;
const site = await createSite(database, { name: 'Test plant', time_zone: 'UTC' });
const supervisor = await seedUser(testServer, site.id, 'supervisor');
await createAssets(database, supervisor, [...PROCEDURE.assets, buildAsset()]);
await publishProcedure(database, supervisor, PROCEDURE, clock.now());

const killedServer = await startServerProcess(`${databaseUrl}?application_name=under_test`);
const survivingServer = await startServerProcess(`${databaseUrl}?application_name=under_test`);
const loadBalancer = await startLoadBalancer([killedServer.url, survivingServer.url]);
const phones: Simulation[] = [];

afterAll(async () => {
  await Promise.all(phones.map(({ app }) => app.session.close()));
  loadBalancer.close();
  await killedServer.kill();
  await survivingServer.kill();
});

async function queryRows<Row extends object>(statement: string): Promise<Row[]> {
  return (await database.$client.query<Row>(statement)).rows;
}

function cutDatabaseConnections(): Promise<unknown> {
  return queryRows(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'under_test'`);
}

/** Returns the function that stops the faults. */
function startFaults(): () => Promise<unknown> {
  const random = createRandom(1);
  const faults: Promise<unknown>[] = [];
  let uploadCount = 0;
  loadBalancer.filterResponse = ({ method }) => {
    if (method === 'GET') return true;
    uploadCount += 1;
    if (uploadCount === KILL_AT_UPLOAD_COUNT) faults.push(killedServer.kill());
    if (uploadCount % UPLOADS_PER_CONNECTION_CUT === 0) faults.push(cutDatabaseConnections());
    return !random.isTrue(LOST_RESPONSE_PROBABILITY);
  };
  return () => {
    loadBalancer.filterResponse = () => true;
    return Promise.all(faults);
  };
}

async function recordAndSync(phone: Simulation): Promise<void> {
  const { services, account } = phone.app;
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    for (let actionIndex = 0; actionIndex < ACTIONS_PER_PASS; actionIndex += 1) {
      // Distinct times, so that the latest 20 results of a task are the same set everywhere.
      services.clock.setNow(new Date(services.clock.now().getTime() + PHONE_COUNT));
      await performAction(phone);
    }
    await account.sync.syncNow();
  }
  await account.sync.waitUntilIdle();
}

function syncEveryPhone(): Promise<unknown> {
  return Promise.all(phones.map(({ app }) => app.account.sync.syncNow()));
}

beforeAll(async () => {
  const startTimeMs = Date.now();
  for (let index = 0; index < PHONE_COUNT; index += 1) {
    const operator = await seedUser(testServer, site.id);
    const phone = await startSimulatedPhone(loadBalancer.url, operator, index);
    phone.app.services.clock.setNow(new Date(startTimeMs + index));
    phones.push(phone);
  }

  const stopFaults = startFaults();
  await Promise.all(phones.map(recordAndSync));
  await stopFaults();

  // The first pass uploads what is left, and the second downloads what the others uploaded.
  await syncEveryPhone();
  await syncEveryPhone();
}, SCENARIO_TIMEOUT_MS);

function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return items.toSorted((first, second) => first.id.localeCompare(second.id));
}

test('the killed process leaves requests unanswered', () => {
  expect(loadBalancer.brokenRequestCount).toBeGreaterThan(0);
});

test('the cut database connections fail requests', () => {
  expect(loadBalancer.serverErrorCount).toBeGreaterThan(0);
});

test('every record of every phone is acknowledged', () => {
  expect(phones.map(({ app }) => selectUnsyncedCount(app.getState()))).toEqual(phones.map(() => 0));
});

test.each(Object.keys(TABLE_NAMES) as (keyof typeof TABLE_NAMES)[])(
  'the server holds each acknowledged %s exactly once, under its author, and no other',
  async (type) => {
    const expectedRows = phones.flatMap(({ app }) =>
      listRecords(app.getState(), type).map(({ id }) => ({
        id,
        user_id: app.account.user.id,
      })),
    );

    const rows = await queryRows<{ id: string }>(`select id, user_id from ${TABLE_NAMES[type]}`);

    expect(rows).not.toHaveLength(0);
    expect(sortById(rows)).toEqual(sortById(expectedRows));
  },
);

test('the server holds the text that each operator saved last', async () => {
  const rows = await queryRows<{ id: string; text: string }>(`
    select id, value as text from results union all select id, text from notes
    union all select id, text from logs union all select id, title from work_orders`);

  expect(Object.fromEntries(rows.map(({ id, text }) => [id, text]))).toEqual(
    Object.fromEntries(phones.flatMap(({ savedTexts }) => [...savedTexts])),
  );
});

test.each([
  ['logs', 'remoteLogs'],
  ['work-orders', 'remoteWorkOrders'],
  ['runs', 'remoteRuns'],
] as const)('every phone’s %s equal a first download', async (collection, tableName) => {
  const items = await downloadItems(supervisor, collection);
  const expectedTable = Object.fromEntries(items.map((item) => [item.id, item]));

  for (const { app } of phones) expect(app.getState()[tableName]).toEqual(expectedTable);
});

test('every phone’s history equals a first download', async () => {
  const expectedItems = sortById(await downloadItems(supervisor, 'history'));
  const taskIds = PROCEDURE.nodes.flatMap(({ tasks }) => tasks.map(({ id }) => id));

  for (const { app } of phones) {
    expect(sortById(await app.account.history.getByTaskIds(taskIds))).toEqual(expectedItems);
  }
});
