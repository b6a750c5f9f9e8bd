import type { Priority, ReviewStatus } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, uploadedRecordColumns } from './columns';

/** A query must use these exact expressions to use the `work_orders_open` index. */
export const IS_OPEN_WORK_ORDER = sql`review_status in ('new', 'accepted')`;
export const PRIORITY_RANK = sql<number>`array_position(array['low', 'medium', 'high', 'urgent'], priority)`;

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
    index('work_orders_open')
      .on(table.site_id, PRIORITY_RANK, table.created_at, table.id)
      .where(IS_OPEN_WORK_ORDER),
    index('work_orders_search')
      .using('gin', table.title.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
    index('work_orders_asset').on(table.asset_id, table.created_at, table.id),
    index('work_orders_result').on(table.result_id),
  ],
);
