import type { Database, DatabaseFiles, SqlValue } from '../device/database';
import { createTaskQueue } from './task-queue';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is higher than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** One SQLite connection behind one queue, so no query can join another's transaction. */
export interface Connection {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runTransaction(write: (database: Database) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export async function openConnection(
  databaseFiles: DatabaseFiles,
  fileName: string,
  migrations: readonly string[],
): Promise<Connection> {
  const database = await databaseFiles.open(fileName);
  const enqueue = createTaskQueue();
  const connection: Connection = {
    query: (sql, parameters = []) => enqueue(() => database.getAllAsync(sql, parameters)),
    runTransaction: (write) => enqueue(() => runTransaction(database, write)),
    close: () => enqueue(() => database.closeAsync()),
  };

  try {
    // Without `fullfsync`, a commit on iOS can still be in the drive's cache when the power fails.
    await database.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;',
    );
    await applyMigrations(connection, migrations);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function runTransaction(
  database: Database,
  write: (database: Database) => Promise<void>,
): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await write(database);
    await database.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this error would hide that one.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(
  connection: Connection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await connection.runTransaction((database) =>
      database.execAsync(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
