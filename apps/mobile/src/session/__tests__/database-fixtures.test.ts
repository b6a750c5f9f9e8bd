import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { buildPumpRound, OPERATOR } from '../../../test/builders';
import { createFakeServices } from '../../../test/fake-services';
import {
  getSignedInApp,
  launchSession,
  signInAs,
  type SignedInApp,
} from '../../../test/signed-in-app';
import {
  isUnsynced,
  selectDrafts,
  selectOpenRun,
  selectQuarantinedCount,
  selectRunProgress,
  selectUnsavedInputs,
} from '../../state';
import {
  EMPTY_TABLES,
  getRow,
  listRecords,
  RECORD_TYPES,
  type TableName,
} from '../../state/tables';
import { ACCOUNT_MIGRATIONS } from '../../storage/migrations';
import { getAccountDatabaseFileName, getAccountKey } from '../account';
import { DEVICE_DATABASE_FILE_NAME } from '../device-storage';

const FIXTURES_DIRECTORY = join(__dirname, '../../../test/fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURES_DIRECTORY).filter((name) => name.startsWith('schema-'));
const PROCEDURE = buildPumpRound();

interface StoredRow {
  table_name: TableName;
  key: string;
  json: string;
}

/** Restores the fixture's two databases and a file for each photo, then launches the app. */
async function launchFixture(name: string): Promise<{ app: SignedInApp; rows: StoredRow[] }> {
  const services = createFakeServices();
  const { databaseFiles, photoFiles, server } = services;
  const accountKey = getAccountKey(server.serverId, OPERATOR.id);
  const readDump = (fileName: string) =>
    readFileSync(join(FIXTURES_DIRECTORY, name, fileName), 'utf8');

  await (await databaseFiles.open(DEVICE_DATABASE_FILE_NAME)).execAsync(readDump('device.sql'));
  const database = await databaseFiles.open(getAccountDatabaseFileName(accountKey));
  await database.execAsync(readDump('account.sql'));
  const rows = await database.getAllAsync<StoredRow>('SELECT * FROM records', []);

  for (const { key } of rows.filter((row) => row.table_name === 'photos')) {
    await photoFiles
      .openDirectory(accountKey)
      .moveIn(photoFiles.createTemporaryImage(), `${key}.jpg`);
  }
  return { app: await getSignedInApp(services, await launchSession(services)), rows };
}

test('the current schema has a fixture with a row in every table', async () => {
  const { rows } = await launchFixture(`schema-${ACCOUNT_MIGRATIONS.length}`);
  expect(new Set(rows.map((row) => row.table_name))).toEqual(new Set(Object.keys(EMPTY_TABLES)));
});

describe.each(FIXTURE_NAMES)('after a launch on %s', (name) => {
  test('every record is in the store with its content', async () => {
    const { app, rows } = await launchFixture(name);
    // The launch itself rewrites these two: it finds no token and a quarantined row.
    const records = rows.filter((row) => !['metadata', 'downloadCursors'].includes(row.table_name));

    expect(records.map((row) => getRow(app.getState(), row.table_name, row.key))).toMatchObject(
      records.map((row) => JSON.parse(row.json)),
    );
  });

  test('the open run has its results and its typed input', async () => {
    const state = (await launchFixture(name)).app.getState();
    const runId = selectOpenRun(state, PROCEDURE.id)?.id ?? '';

    expect(selectRunProgress(state, runId)).toMatchObject({ doneCount: 2, outOfLimitCount: 1 });
    expect(selectUnsavedInputs(state, runId)).toMatchObject([{ text: 'VLV-' }]);
  });

  test('the draft has its text and photo', async () => {
    const { app } = await launchFixture(name);
    expect(selectDrafts(app.getState(), 'log')).toMatchObject([
      { fields: { text: 'Steam leak at' }, photos: [{}] },
    ]);
  });

  test('the history cache returns its stored result', async () => {
    const { app } = await launchFixture(name);
    const taskId = PROCEDURE.nodes[0]?.tasks[0]?.id ?? '';
    expect(await app.account.history.getByTaskIds([taskId])).toMatchObject([{ value: '30' }]);
  });

  test('the quarantined row is still reported', async () => {
    const { app } = await launchFixture(name);
    expect(selectQuarantinedCount(app.getState())).toBe(1);
  });

  test.each(RECORD_TYPES)('each pending %s uploads', async (type) => {
    const { app } = await launchFixture(name);
    const pendingIds = listRecords(app.getState(), type)
      .filter(isUnsynced)
      .map(({ id }) => id);

    await (await signInAs(app, OPERATOR)).account.sync.syncNow();

    expect(pendingIds).not.toEqual([]);
    expect(app.services.server.getRecords(type).map(({ id }) => id)).toEqual(pendingIds);
  });
});
