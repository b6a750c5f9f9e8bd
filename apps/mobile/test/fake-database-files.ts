import initSqlJs, {
  type Database as SqlJsDatabase,
  type SqlJsStatic,
  type Statement,
} from 'sql.js';

import type { Database, DatabaseFiles, SqlValue } from '../src/device/database';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory. A file keeps its content from one connection to the next. */
export class FakeDatabaseFiles implements DatabaseFiles {
  /** While true, every commit fails. */
  isDiskFull = false;
  /** The rows that `runAsync` has inserted, updated or deleted. */
  writtenRowCount = 0;

  private readonly files = new Map<string, SqlJsDatabase>();
  private readonly connections = new Set<Database>();
  private failsNextWrite = false;
  private failingReadPattern: RegExp | null = null;
  private readGate: Promise<void> | null = null;

  async open(fileName: string): Promise<Database> {
    sqlJs ??= initSqlJs();
    const file = this.files.get(fileName) ?? new (await sqlJs).Database();
    const statements = new Map<string, Statement>();
    this.files.set(fileName, file);

    const assertOpen = (): void => {
      if (!this.connections.has(connection)) throw new Error(`${fileName} is closed`);
    };
    const connection: Database = {
      execAsync: async (sql) => {
        assertOpen();
        if (sql === 'COMMIT' && (this.isDiskFull || this.failsNextWrite)) {
          this.failsNextWrite = false;
          file.exec('ROLLBACK');
          throw new Error('database or disk is full');
        }
        file.exec(sql);
      },
      runAsync: async (sql, parameters) => {
        assertOpen();
        const statement = statements.get(sql) ?? file.prepare(sql);
        statements.set(sql, statement);
        statement.run(parameters);
        this.writtenRowCount += file.getRowsModified();
      },
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
        await this.readGate;
        assertOpen();
        if (this.failingReadPattern?.test(sql)) {
          this.failingReadPattern = null;
          throw new Error('disk I/O error');
        }
        return readRows<Row>(file, sql, parameters);
      },
      closeAsync: async () => {
        this.connections.delete(connection);
      },
    };
    this.connections.add(connection);
    return connection;
  }

  async delete(fileName: string): Promise<void> {
    this.files.get(fileName)?.close();
    this.files.delete(fileName);
  }

  listFileNames(): string[] {
    return [...this.files.keys()];
  }

  failNextWrite(): void {
    this.failsNextWrite = true;
  }

  cancelWriteFailure(): void {
    this.failsNextWrite = false;
  }

  /** Fails the next query whose SQL matches `pattern`. */
  failNextRead(pattern = /./): void {
    this.failingReadPattern = pattern;
  }

  /** Queries wait until the returned function is called. */
  pauseReads(): () => void {
    let resume = (): void => undefined;
    this.readGate = new Promise((resolve) => (resume = resolve));
    return resume;
  }

  /** As when the process is killed: connections stop working and open transactions are lost. */
  dropConnections(): void {
    this.connections.clear();
    for (const file of this.files.values()) file.exec('SAVEPOINT dropped; ROLLBACK');
  }
}

function readRows<Row>(file: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const [result] = file.exec(sql, parameters);
  if (!result) return [];
  return result.values.map(
    (values) =>
      Object.fromEntries(result.columns.map((name, index) => [name, values[index]])) as Row,
  );
}
