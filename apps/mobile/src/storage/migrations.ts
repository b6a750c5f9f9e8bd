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

// A first download arrives in task order, so each page appends to both indexes. An index on the
// random id, or on the exact time, would have most of its pages rewritten by every download page.
const CREATE_HISTORY_TABLE = `
  CREATE TABLE history (
    id TEXT NOT NULL,
    task_id TEXT NOT NULL,
    recorded_at TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (task_id, id)
  );
  CREATE INDEX history_date ON history (substr(recorded_at, 1, 10));`;

export const ACCOUNT_MIGRATIONS: readonly string[] = [CREATE_RECORD_TABLES, CREATE_HISTORY_TABLE];
