import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns';

/**
 * The runs of which results have arrived but the run itself has not. Finding them in `results`
 * would read the whole table, so triggers maintain this one: an insert into `results` adds a row,
 * an insert into `runs` removes it, and a delete restores it (see the end of the first migration).
 */
export const awaitedRuns = pgTable(
  'awaited_runs',
  {
    id: uuid().notNull(),
    user_id: uuid().notNull(),
    site_id: uuid().notNull(),
    procedure_id: uuid().notNull(),
    /** The earliest `recorded_at` in the first upload of its results. */
    started_at: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.user_id] }),
    index('awaited_runs_started').on(table.site_id, table.started_at, table.id),
  ],
);
