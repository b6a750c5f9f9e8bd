import type { Priority, ReviewStatus } from '@gaugewalk/domain';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, uploadedRecordColumns } from './columns';

export const workOrders = pgTable(
  'work_orders',
  {
    ...uploadedRecordColumns,
    work_order_number: integer().notNull(),
    asset_id: uuid().notNull(),
    task_id: uuid(),
    result_id: uuid(),
    title: text().notNull(),
    description: text().notNull(),
    priority: text().$type<Priority>().notNull(),
    created_at: isoTimestamp().notNull(),
    photo_count: integer().notNull().default(0),
    review_status: text().$type<ReviewStatus>().notNull().default('new'),
    review_comment: text(),
    reviewed_at: isoTimestamp(),
    reviewed_by: uuid(),
  },
  (table) => [
    uniqueIndex('work_orders_number').on(table.site_id, table.work_order_number),
    index('work_orders_changes').on(table.site_id, table.updated_at, table.id),
    index('work_orders_created').on(table.site_id, table.created_at, table.id),
    index('work_orders_status').on(
      table.site_id,
      table.review_status,
      table.priority,
      table.created_at,
      table.id,
    ),
    index('work_orders_asset').on(table.asset_id, table.created_at, table.id),
    index('work_orders_result').on(table.result_id),
  ],
);
