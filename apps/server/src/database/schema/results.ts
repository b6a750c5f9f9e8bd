import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, uploadedRecordColumns } from './columns';

/** Every index slows uploads. The partial ones cost nothing for an ordinary reading. */
export const results = pgTable(
  'results',
  {
    ...uploadedRecordColumns,
    run_id: uuid().notNull(),
    task_id: uuid().notNull(),
    procedure_version: integer().notNull(),
    value: text().notNull(),
    out_of_limit: boolean().notNull(),
    skipped: boolean().notNull().default(false),
    corrected_result_id: uuid(),
    recorded_at: isoTimestamp().notNull(),
    /** True when another answer of the same run hides the task. */
    not_applicable: boolean().notNull().default(false),
    /** True when another result corrects this one. */
    corrected: boolean().notNull().default(false),
    acknowledged_at: isoTimestamp(),
    acknowledged_by: uuid(),
    acknowledgement_comment: text(),
  },
  (table) => [
    index('results_run').on(table.run_id),
    index('results_task').on(table.task_id, table.recorded_at),
    index('results_changes').on(table.site_id, table.updated_at, table.id),
    index('results_corrections')
      .on(table.corrected_result_id)
      .where(sql`corrected_result_id is not null`),
    index('results_exceptions')
      .on(table.site_id, table.recorded_at, table.id)
      .where(sql`(out_of_limit or skipped) and not corrected and not not_applicable`),
    index('results_open_exceptions')
      .on(table.site_id, table.recorded_at, table.id)
      .where(
        sql`(out_of_limit or skipped) and not corrected and not not_applicable and acknowledged_at is null`,
      ),
  ],
);
