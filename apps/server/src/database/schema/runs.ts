import type { NodeUnlock } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, uploadedRecordColumns } from './columns';

export const runs = pgTable(
  'runs',
  {
    ...uploadedRecordColumns,
    procedure_id: uuid().notNull(),
    procedure_version: integer().notNull(),
    started_at: isoTimestamp().notNull(),
    completed_at: isoTimestamp(),
    abandoned_at: isoTimestamp(),
    abandon_reason: text(),
    node_unlocks: jsonb().$type<NodeUnlock[]>().notNull(),
    result_count: integer().notNull(),
  },
  (table) => [
    index('runs_changes').on(table.site_id, table.updated_at, table.id),
    index('runs_started').on(table.site_id, table.started_at, table.id),
    index('runs_completed').on(table.site_id, table.completed_at),
    index('runs_procedure_started').on(table.procedure_id, table.started_at, table.id),
    index('runs_procedure_completed').on(table.procedure_id, table.completed_at),
    index('runs_user').on(table.user_id, table.started_at, table.id),
    index('runs_unfinished')
      .on(table.site_id, table.started_at, table.id)
      .where(sql`completed_at is null`),
  ],
);
