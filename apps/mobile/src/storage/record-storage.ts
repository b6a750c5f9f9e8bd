import type { Connection } from './connection';

type StoredTable = Readonly<Record<string, object | undefined>>;
export type StoredTables = Readonly<Record<string, StoredTable>>;

/**
 * Maps a table's name to the record field that it is partitioned by. In memory such a table is
 * `table[record[field]][key]`. On disk it is like any other.
 */
type PartitionFields = Readonly<Record<string, string>>;

type JsonObject = Record<string, unknown>;

interface StoredRow {
  table_name: string;
  key: string;
  json: string;
}

/** Stores tables of immutable records, one SQLite row each. */
export interface RecordStorage {
  loadedTables: StoredTables;
  /** Unreadable rows, of this launch and earlier ones. They are kept and never loaded. */
  quarantinedCount: number;
  /** Makes `tables` the state that the next commit writes. */
  stage(tables: StoredTables): void;
  /** Resolves when everything staged so far is on disk. */
  commit(): Promise<void>;
}

/** Rejects when the read fails, so a storage that has not been read can never write. */
export async function openRecordStorage(
  connection: Connection,
  partitionFields: PartitionFields = {},
): Promise<RecordStorage> {
  const loadedTables = await loadTables(connection, partitionFields);
  const [quarantine] = await connection.query<{ row_count: number }>(
    'SELECT count(*) AS row_count FROM quarantined_records',
  );

  let committedTables = loadedTables;
  let stagedTables = loadedTables;
  let runningCommit: Promise<unknown> = Promise.resolve();
  let waitingCommit: Promise<void> | null = null;

  async function writeStagedTables(): Promise<void> {
    waitingCommit = null;
    const tables = stagedTables;
    await writeChanges(connection, diffTables(committedTables, tables, partitionFields));
    committedTables = tables;
  }

  return {
    loadedTables,
    quarantinedCount: quarantine?.row_count ?? 0,
    stage(tables) {
      stagedTables = tables;
    },
    commit() {
      // Callers that arrive during a write share the next one.
      waitingCommit ??= runningCommit.then(writeStagedTables);
      runningCommit = waitingCommit.catch(() => undefined);
      return waitingCommit;
    },
  };
}

async function loadTables(
  connection: Connection,
  partitionFields: PartitionFields,
): Promise<StoredTables> {
  const rows = await connection.query<StoredRow>(
    'SELECT table_name, key, json FROM records ORDER BY rowid',
  );
  const tables: Record<string, Record<string, JsonObject>> = {};
  for (const row of rows) {
    const record = parseRecord(row.json);
    if (record === null) {
      await quarantineRow(connection, row);
      continue;
    }
    const table = (tables[row.table_name] ??= {});
    const partitionField = partitionFields[row.table_name];
    const partition = partitionField ? (table[String(record[partitionField])] ??= {}) : table;
    partition[row.key] = record;
  }
  return tables;
}

function parseRecord(json: string): JsonObject | null {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'object' ? (value as JsonObject | null) : null;
  } catch {
    return null;
  }
}

function quarantineRow(connection: Connection, { table_name, key }: StoredRow): Promise<void> {
  const source = 'FROM records WHERE table_name = ? AND key = ?';
  return connection.runTransaction(async (database) => {
    await database.runAsync(`INSERT INTO quarantined_records SELECT * ${source}`, [
      table_name,
      key,
    ]);
    await database.runAsync(`DELETE ${source}`, [table_name, key]);
  });
}

/** Each value is the new record, or null to delete the row. */
type TableChanges = [key: string, record: object | null][];

function listChangedKeys(previous: StoredTable, next: StoredTable): string[] {
  if (next === previous) return [];
  return [
    ...Object.keys(next).filter((key) => next[key] !== previous[key]),
    ...Object.keys(previous).filter((key) => !(key in next)),
  ];
}

function diffTable(previous: StoredTable = {}, next: StoredTable = {}): TableChanges {
  return listChangedKeys(previous, next).map((key) => [key, next[key] ?? null]);
}

function diffPartitionedTable(previous: StoredTable = {}, next: StoredTable = {}): TableChanges {
  return listChangedKeys(previous, next).flatMap((key) =>
    diffTable((previous as StoredTables)[key], (next as StoredTables)[key]),
  );
}

/** Compares by reference: first the tables, then the partitions and records of those that differ. */
function diffTables(
  previous: StoredTables,
  next: StoredTables,
  partitionFields: PartitionFields,
): { tableName: string; changes: TableChanges }[] {
  return Object.keys(next)
    .map((tableName) => {
      const diff = tableName in partitionFields ? diffPartitionedTable : diffTable;
      return { tableName, changes: diff(previous[tableName], next[tableName]) };
    })
    .filter(({ changes }) => changes.length > 0);
}

// Rows are bound as one JSON parameter, because each statement crosses to the native thread.
const UPSERT_ROWS = `
  INSERT INTO records SELECT ?, key, value FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET json = excluded.json`;

const DELETE_ROWS =
  'DELETE FROM records WHERE table_name = ? AND key IN (SELECT value FROM json_each(?))';

async function writeChanges(
  connection: Connection,
  changedTables: ReturnType<typeof diffTables>,
): Promise<void> {
  if (changedTables.length === 0) return;
  await connection.runTransaction(async (database) => {
    for (const { tableName, changes } of changedTables) {
      const upserts = changes.filter(([, record]) => record !== null);
      const deletedKeys = changes.filter(([, record]) => record === null).map(([key]) => key);
      if (upserts.length > 0) {
        await database.runAsync(UPSERT_ROWS, [
          tableName,
          JSON.stringify(Object.fromEntries(upserts)),
        ]);
      }
      if (deletedKeys.length > 0) {
        await database.runAsync(DELETE_ROWS, [tableName, JSON.stringify(deletedKeys)]);
      }
    }
  });
}
