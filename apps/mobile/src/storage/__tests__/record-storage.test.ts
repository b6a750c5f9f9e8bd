import { expect, test } from 'vitest';

import { FakeDatabaseFiles } from '../../../test/fake-database-files';
import { NewerSchemaError, openConnection } from '../connection';
import { ACCOUNT_MIGRATIONS } from '../migrations';
import { openRecordStorage } from '../record-storage';

async function openStorage(files: FakeDatabaseFiles, migrations = ACCOUNT_MIGRATIONS) {
  const connection = await openConnection(files, 'test.db', migrations);
  const storage = await openRecordStorage(connection);
  function saveLogs(logs: Record<string, object>): Promise<void> {
    storage.stage({ logs });
    return storage.commit();
  }
  return { ...storage, connection, saveLogs };
}

test('a commit writes only the records whose reference changed', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  const unchanged = { text: 'A' };
  await storage.saveLogs({ a: unchanged, b: { text: 'B' } });
  files.writtenRowCount = 0;

  await storage.saveLogs({ a: unchanged, b: { text: 'Edited' } });

  expect(files.writtenRowCount).toBe(1);
});

test('text and numbers load exactly as they were saved', async () => {
  const files = new FakeDatabaseFiles();
  const logs = { a: { text: '"\\ \n \0 \ud83d 😀 °', numbers: [-0.1, 1e21, 2 ** 53] } };
  await (await openStorage(files)).saveLogs(logs);
  expect((await openStorage(files)).loadedTables).toEqual({ logs });
});

test('records load in the order of their creation, also after an edit', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  const unchanged = { text: 'A' };
  await storage.saveLogs({ b: { text: 'B' }, a: unchanged });
  await storage.saveLogs({ b: { text: 'Edited' }, a: unchanged });
  expect(Object.keys((await openStorage(files)).loadedTables.logs ?? {})).toEqual(['b', 'a']);
});

test('a record that leaves the state is deleted from disk', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  await storage.saveLogs({ a: { text: 'A' } });
  await storage.saveLogs({});
  expect((await openStorage(files)).loadedTables).toEqual({});
});

test('of overlapping commits, the newest state wins', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  const firstCommit = storage.saveLogs({ a: { text: 'Old' } });
  await Promise.resolve();
  await Promise.all([firstCommit, storage.saveLogs({ a: { text: 'New' } })]);
  expect((await openStorage(files)).loadedTables).toEqual({ logs: { a: { text: 'New' } } });
});

test('a commit on a full disk rejects with that cause', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  files.isDiskFull = true;
  await expect(storage.saveLogs({ a: {} })).rejects.toThrow('disk is full');
});

test('the commit after a failed one writes its rows too', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  files.failNextWrite();
  await storage.saveLogs({ a: { text: 'A' } }).catch(() => undefined);
  await storage.commit();
  expect((await openStorage(files)).loadedTables).toEqual({ logs: { a: { text: 'A' } } });
});

test('an unreadable row is quarantined, and the others load', async () => {
  const files = new FakeDatabaseFiles();
  const storage = await openStorage(files);
  await storage.saveLogs({ a: { text: 'A' }, b: { text: 'B' } });
  await storage.connection.query(`UPDATE records SET json = '{"text":' WHERE key = 'b'`);

  const reopened = await openStorage(files);

  expect(reopened).toMatchObject({ loadedTables: { logs: { a: {} } }, quarantinedCount: 1 });
  expect(await reopened.connection.query('SELECT json FROM quarantined_records')).toEqual([
    { json: '{"text":' },
  ]);
});

test('a failed migration leaves the database as it was', async () => {
  const files = new FakeDatabaseFiles();
  await (await openStorage(files)).saveLogs({ a: { text: 'A' } });
  const brokenMigration = 'DELETE FROM records; SELECT * FROM missing_table';

  await expect(openStorage(files, [...ACCOUNT_MIGRATIONS, brokenMigration])).rejects.toThrow();

  expect((await openStorage(files)).loadedTables).toEqual({ logs: { a: { text: 'A' } } });
});

test('a database with a newer schema is refused', async () => {
  const files = new FakeDatabaseFiles();
  await openStorage(files, [...ACCOUNT_MIGRATIONS, 'CREATE TABLE later (id TEXT)']);
  await expect(openStorage(files)).rejects.toBeInstanceOf(NewerSchemaError);
});
