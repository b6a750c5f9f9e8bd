// Migration N is at index N - 1. Append only: a released migration never changes.

const CREATE_RECORD_TABLES = `
  CREATE TABLE records (
    table_name TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_name, key)
  );
  CREATE TABLE quarantined_records (table_name TEXT, key TEXT, json TEXT);`;

export const DEVICE_MIGRATIONS: readonly string[] = [CREATE_RECORD_TABLES];

export const ACCOUNT_MIGRATIONS: readonly string[] = [
  CREATE_RECORD_TABLES,
  `CREATE TABLE history (
     id TEXT PRIMARY KEY,
     task_id TEXT NOT NULL,
     recorded_at TEXT NOT NULL,
     json TEXT NOT NULL
   );
   CREATE INDEX history_task_id ON history (task_id, recorded_at);
   CREATE INDEX history_recorded_at ON history (recorded_at);`,
];
