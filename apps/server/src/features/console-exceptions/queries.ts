import type { NodeUnlock } from '@gaugewalk/domain';
import type { ExceptionDetail, ExceptionFilter } from '@gaugewalk/domain/console/exceptions';
import type { Page } from '@gaugewalk/domain/console/paging';
import { and, eq, isNotNull, ne } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results, runs, taskVersions } from '../../database/schema';
import { createApiError } from '../../errors';
import { matchDateRange } from '../console-base/date-range';
import { createNewestFirstKeyset } from '../console-base/keysets';
import { fetchPage } from '../console-base/paging';
import {
  getDescribedResults,
  getLinkedWorkOrders,
  IS_EXCEPTION,
  IS_OPEN_EXCEPTION,
  matchRunResults,
  type ResultRow,
} from '../console-results/queries';
import { getPointsAround } from '../console-trends/points';
import type { SiteSettings } from '../sites/queries';

type ExceptionQuery = ExceptionFilter & { cursor?: string };

const EXCEPTION_KEYSET = createNewestFirstKeyset(results, 'recorded_at');

const STATUS_CONDITIONS = {
  open: IS_OPEN_EXCEPTION,
  acknowledged: and(IS_EXCEPTION, isNotNull(results.acknowledged_at)),
  all: IS_EXCEPTION,
};

/** Reads no other table, so that the plan is always a scan of the partial index. */
export async function listExceptionIds(
  database: Queryable,
  site: SiteSettings,
  { cursor, status, kind, ...dateRange }: ExceptionQuery,
  pageSize?: number,
): Promise<Page<string>> {
  const filter = and(
    eq(results.site_id, site.id),
    STATUS_CONDITIONS[status],
    kind && eq(results[kind], true),
    matchDateRange(results.recorded_at, dateRange, site.time_zone),
  );
  const page = await fetchPage(
    EXCEPTION_KEYSET,
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({ id: results.id, recorded_at: results.recorded_at })
        .from(results)
        .where(and(filter, afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
    pageSize,
  );
  return { ...page, items: page.items.map((item) => item.id) };
}

export async function listExceptions(
  database: Queryable,
  site: SiteSettings,
  query: ExceptionQuery,
): Promise<Page<ResultRow>> {
  const page = await listExceptionIds(database, site, query);
  const items = await getDescribedResults(database, site.id, matchAnyId(results.id, page.items));
  return { ...page, items: items.reverse() };
}

/** Also answers for a result that is no longer an exception, so that a link to it still opens. */
export async function getExceptionDetail(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<ExceptionDetail> {
  const [result] = await getDescribedResults(database, siteId, eq(results.id, id));
  if (result === undefined) throw createApiError('not_found', `No result with id ${id}`);

  const [unlock, points, work_orders, other_skips] = await Promise.all([
    findNodeUnlock(database, result),
    getPointsAround(database, result),
    getLinkedWorkOrders(database, result.user_id, [id]),
    result.skipped ? getOtherOpenSkips(database, result) : [],
  ]);
  return { ...result, unlock, points, work_orders, other_skips };
}

async function findNodeUnlock(database: Queryable, result: ResultRow): Promise<NodeUnlock | null> {
  const [run] = await database
    .select({ node_unlocks: runs.node_unlocks })
    .from(runs)
    .where(and(eq(runs.id, result.run_id), eq(runs.user_id, result.user_id)));
  return run?.node_unlocks.find((unlock) => unlock.node_id === result.node.id) ?? null;
}

async function getOtherOpenSkips(
  database: Queryable,
  result: ResultRow,
): Promise<ExceptionDetail['other_skips']> {
  const skips = await getDescribedResults(
    database,
    result.site_id,
    and(
      matchRunResults({ id: result.run_id, user_id: result.user_id }),
      eq(taskVersions.node_id, result.node.id),
      eq(results.skipped, true),
      ne(results.id, result.id),
      IS_OPEN_EXCEPTION,
    ),
  );
  return skips.map(({ id, revision, task }) => ({ id, revision, prompt: task.prompt }));
}
