import { type Column, type SQL, sql } from 'drizzle-orm';
import { boolean, customType, integer, uuid } from 'drizzle-orm/pg-core';

/** An ISO 8601 string in UTC. Millisecond precision keeps keyset cursors exact in JavaScript. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Gives an `isoTimestamp` its usual form where drizzle does not decode it: in JSON or plain SQL. */
export function formatIsoTimestamp(column: Column): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const TRANSACTION_TIME = sql`now()`;

/** Downloads page by `updated_at`. It is the database's time, which all processes share. */
export const changeTrackingColumns = {
  updated_at: isoTimestamp()
    .notNull()
    .default(TRANSACTION_TIME)
    .$onUpdate(() => TRANSACTION_TIME),
};

/**
 * The columns of every JSON record that a phone uploads. Records arrive in any order, so they
 * refer to each other without foreign keys and join by id and `user_id`.
 */
export const uploadedRecordColumns = {
  id: uuid().primaryKey(),
  site_id: uuid().notNull(),
  user_id: uuid().notNull(),
  revision: integer().notNull().default(1),
  received_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
  clock_wrong: boolean().notNull().default(false),
  ...changeTrackingColumns,
};
