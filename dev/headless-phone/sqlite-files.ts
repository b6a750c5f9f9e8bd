import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Database, DatabaseFiles, SqlValue } from '@gaugewalk/mobile/src/device/database';
import SqliteDatabase from 'libsql';

/** Real SQLite files in `directory`. Each call prepares its statement, as expo-sqlite does. */
export function createSqliteFiles(directory: string): DatabaseFiles {
  return {
    async open(fileName): Promise<Database> {
      const database = new SqliteDatabase(join(directory, fileName));
      return {
        execAsync: async (sql) => void database.exec(sql),
        runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
        getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
          database.prepare(sql).all(parameters) as Row[],
        closeAsync: async () => void database.close(),
      };
    },
    delete: (fileName) => rm(join(directory, fileName)),
  };
}
