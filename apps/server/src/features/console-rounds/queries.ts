import { MAX_OPEN_COUNT } from '@gaugewalk/domain/console/review';
import type { OpenCounts } from '@gaugewalk/domain/console/rounds';
import { and, eq, max, type SQL, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../database/database';
import { results, users, workOrders } from '../../database/schema';
import { IS_OPEN_EXCEPTION } from '../console-results/queries';
import { IS_HIGH_OR_URGENT } from '../console-work-orders/queries';

export async function getOpenCounts(database: Queryable, siteId: string): Promise<OpenCounts> {
  const countRows = (table: typeof results | typeof workOrders, condition: SQL | undefined): SQL =>
    sql`(select count(*)::integer from (
      select from ${table} where ${and(eq(table.site_id, siteId), condition)} limit ${MAX_OPEN_COUNT}
    ) open_rows)`;
  const isNew = eq(workOrders.review_status, 'new');

  const { rows } = await database.execute<OpenCounts>(sql`select
    ${countRows(results, IS_OPEN_EXCEPTION)} as exception_count,
    ${countRows(results, and(IS_OPEN_EXCEPTION, sql`${results.out_of_limit}`))} as out_of_limit_count,
    ${countRows(workOrders, isNew)} as new_request_count,
    ${countRows(workOrders, and(isNew, IS_HIGH_OR_URGENT))} as priority_request_count`);
  return getOnlyRow(rows);
}

/** Returns when any phone of the site last synced. */
export async function getLastSyncTime(database: Queryable, siteId: string): Promise<string | null> {
  const rows = await database
    .select({ lastSyncAt: max(users.last_sync_at) })
    .from(users)
    .where(eq(users.site_id, siteId));
  return getOnlyRow(rows).lastSyncAt;
}
