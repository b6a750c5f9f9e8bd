import type { Connection } from './connection';

type StoredTable = Readonly<Record<string, object | undefined>>;
export type StoredTables = Readonly<Record<string, StoredTable>>;

interface StoredRow {
  table_name: string;
  key: string;
  json: string;
}

/** Stores flat tables of immutable records, one SQLite row each. */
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
export async function openRecordStorage(connection: Connection): Promise<RecordStorage> {
  const loadedTables = await loadTables(connection);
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
    await writeChangedRows(connection, committedTables, tables);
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

async function loadTables(connection: Connection): Promise<StoredTables> {
  const rows = await connection.query<StoredRow>('SELECT table_name, key, json FROM records');
  const tables: Record<string, Record<string, object>> = {};
  for (const row of rows) {
    const record = parseRecord(row.json);
    if (record === null) await quarantineRow(connection, row);
    else (tables[row.table_name] ??= {})[row.key] = record;
  }
  return tables;
}

function parseRecord(json: string): object | null {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'object' ? value : null;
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

/** Compares by reference: first the tables, then the records of each table that differs. */
async function writeChangedRows(
  connection: Connection,
  previousTables: StoredTables,
  nextTables: StoredTables,
): Promise<void> {
  const changedRows: { tableName: string; key: string; record: object | undefined }[] = [];
  for (const [tableName, nextTable] of Object.entries(nextTables)) {
    const previousTable = previousTables[tableName] ?? {};
    if (nextTable === previousTable) continue;
    for (const key of Object.keys(nextTable)) {
      const record = nextTable[key];
      if (record !== previousTable[key]) changedRows.push({ tableName, key, record });
    }
    for (const key of Object.keys(previousTable)) {
      if (!(key in nextTable)) changedRows.push({ tableName, key, record: undefined });
    }
  }
  if (changedRows.length === 0) return;

  await connection.runTransaction(async (database) => {
    for (const { tableName, key, record } of changedRows) {
      await (record === undefined
        ? database.runAsync('DELETE FROM records WHERE table_name = ? AND key = ?', [
            tableName,
            key,
          ])
        : database.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?, ?)', [
            tableName,
            key,
            JSON.stringify(record),
          ]));
    }
  });
}
