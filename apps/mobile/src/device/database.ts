export type SqlValue = string | number | null;

/** One SQLite connection: the subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  /** Creates the file if it is missing. */
  open(fileName: string): Promise<Database>;
  /** The database must be closed. */
  delete(fileName: string): Promise<void>;
}
