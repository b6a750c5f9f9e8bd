import type { LogCategory } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, uploadedRecordColumns } from './columns';

export const logs = pgTable(
  'logs',
  {
    ...uploadedRecordColumns,
    category: text().$type<LogCategory>().notNull(),
    text: text().notNull(),
    asset_id: uuid(),
    corrected_log_id: uuid(),
    created_at: isoTimestamp().notNull(),
    photo_count: integer().notNull().default(0),
  },
  (table) => [
    index('logs_changes').on(table.site_id, table.updated_at, table.id),
    index('logs_created').on(table.site_id, table.created_at, table.id),
    index('logs_category').on(table.site_id, table.category, table.created_at, table.id),
    index('logs_user').on(table.user_id, table.created_at, table.id),
    index('logs_search').using('gin', table.text.op('gin_trgm_ops')).with({ fastupdate: false }),
    index('logs_asset').on(table.asset_id, table.created_at, table.id),
    index('logs_corrections')
      .on(table.corrected_log_id)
      .where(sql`corrected_log_id is not null`),
  ],
);
