import { countSchema } from '@gaugewalk/domain';
import type { Page } from '@gaugewalk/domain/console/paging';
import type { WorkOrderDetail, WorkOrderFilter } from '@gaugewalk/domain/console/work-orders';
import { and, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import {
  assets,
  IS_OPEN_WORK_ORDER,
  PRIORITY_RANK,
  results,
  users,
  workOrders,
} from '../../database/schema';
import { createApiError } from '../../errors';
import { matchDateRange } from '../console-base/date-range';
import { createNewestFirstKeyset } from '../console-base/keysets';
import { fetchPage, type Keyset } from '../console-base/paging';
import { assetReferenceColumns, selectDisplayName } from '../console-base/reference-columns';
import { matchSearch } from '../console-base/search';
import { getDescribedResults } from '../console-results/queries';
import { selectNotes, selectPhotoIds } from '../records/attachments';
import type { SiteSettings } from '../sites/queries';

export type WorkOrderRow = typeof workOrders.$inferSelect & Omit<WorkOrderDetail, 'result'>;

export const IS_HIGH_OR_URGENT = inArray(workOrders.priority, ['high', 'urgent']);

const WORK_ORDER_NUMBER_PATTERN = /^(?:wr-?)?(\d{1,9})$/i;

const TIME_KEYSET = createNewestFirstKeyset(workOrders, 'created_at');
const PRIORITY_KEYSET: Keyset<'priority_rank' | 'created_at' | 'id'> = {
  direction: 'desc',
  keys: [
    { column: PRIORITY_RANK, field: 'priority_rank', schema: countSchema },
    ...TIME_KEYSET.keys,
  ],
};

export function getWorkOrders(
  database: Queryable,
  siteId: string,
  condition: SQL | undefined,
  orderBy: SQL[] = [],
): Promise<WorkOrderRow[]> {
  return database
    .select({
      ...getTableColumns(workOrders),
      display_name: users.display_name,
      reviewer_name: selectDisplayName(workOrders.reviewed_by),
      asset: assetReferenceColumns,
      photo_ids: selectPhotoIds('work_order'),
      notes: selectNotes('work_order'),
    })
    .from(workOrders)
    .innerJoin(users, eq(users.id, workOrders.user_id))
    .innerJoin(assets, eq(assets.id, workOrders.asset_id))
    .where(and(eq(workOrders.site_id, siteId), condition))
    .orderBy(...orderBy);
}

/** Open requests are sorted by priority, and a list that includes closed ones by time. */
export async function listWorkOrders(
  database: Queryable,
  site: SiteSettings,
  { cursor, status, priority, search, ...dateRange }: WorkOrderFilter & { cursor?: string },
  pageSize?: number,
): Promise<Page<WorkOrderRow>> {
  const isOpenOnly = ['open', 'new', 'accepted'].includes(status);
  const searchedNumber = WORK_ORDER_NUMBER_PATTERN.exec(search)?.[1];
  const filter = and(
    eq(workOrders.site_id, site.id),
    isOpenOnly ? IS_OPEN_WORK_ORDER : undefined,
    status === 'open' || status === 'all' ? undefined : eq(workOrders.review_status, status),
    priority && eq(workOrders.priority, priority),
    or(
      matchSearch(search, [workOrders.title]),
      searchedNumber ? eq(workOrders.work_order_number, Number(searchedNumber)) : undefined,
    ),
    matchDateRange(workOrders.created_at, dateRange, site.time_zone),
  );
  const keyset = isOpenOnly ? PRIORITY_KEYSET : TIME_KEYSET;
  const page = await fetchPage(
    keyset,
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({
          id: workOrders.id,
          created_at: workOrders.created_at,
          priority_rank: PRIORITY_RANK,
        })
        .from(workOrders)
        .where(and(filter, afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
    pageSize,
  );
  const ids = page.items.map((item) => item.id);
  const orderBy = keyset.keys.map((key) => sql`${key.column} desc`);
  const items = await getWorkOrders(database, site.id, matchAnyId(workOrders.id, ids), orderBy);
  return { ...page, items };
}

export async function getWorkOrderDetail(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<WorkOrderDetail> {
  const [workOrder] = await getWorkOrders(database, siteId, eq(workOrders.id, id));
  if (workOrder === undefined) throw createApiError('not_found', `No work order with id ${id}`);

  const [result = null] = workOrder.result_id
    ? await getDescribedResults(database, siteId, eq(results.id, workOrder.result_id))
    : [];
  return { ...workOrder, result };
}
