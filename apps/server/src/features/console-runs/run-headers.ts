import type { Page } from '@gaugewalk/domain/console/paging';
import type { RunFilter, RunHeader, RunStatus } from '@gaugewalk/domain/console/runs';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { awaitedRuns, procedures, results, runs, users } from '../../database/schema';
import { createApiError } from '../../errors';
import { matchDateRange } from '../console-base/date-range';
import { createNewestFirstKeyset } from '../console-base/keysets';
import { fetchPage } from '../console-base/paging';
import { matchSearch } from '../console-base/search';
import type { SiteSettings } from '../sites/queries';

interface RunSelection {
  condition: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

const STATUS_CONDITIONS = {
  completed: isNotNull(runs.completed_at),
  abandoned: and(isNull(runs.completed_at), isNotNull(runs.abandoned_at)),
  in_progress: and(isNull(runs.completed_at), isNull(runs.abandoned_at)),
};

const RUN_STATUS = sql<RunStatus>`case
  when ${STATUS_CONDITIONS.completed} then 'completed'
  when ${STATUS_CONDITIONS.abandoned} then 'abandoned'
  else 'in_progress' end`;

function getUploadedRuns(
  database: Queryable,
  { condition, orderBy = [], limit }: RunSelection,
): Promise<RunHeader[]> {
  return database
    .select({ ...getTableColumns(runs), status: RUN_STATUS, display_name: users.display_name })
    .from(runs)
    .innerJoin(users, eq(users.id, runs.user_id))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

/** Excludes a run whose results have all been deleted. */
async function getAwaitedRuns(
  database: Queryable,
  { condition, orderBy = [], limit }: RunSelection,
): Promise<RunHeader[]> {
  const { procedure_version, received_at, clock_wrong } = results;
  const latestResult = database
    .select({ procedure_version, received_at, clock_wrong })
    .from(results)
    .where(and(eq(results.run_id, awaitedRuns.id), eq(results.user_id, awaitedRuns.user_id)))
    .orderBy(sql`${received_at} desc`)
    .limit(1)
    .as('latest_result');
  const rows = await database
    .select({
      ...getTableColumns(awaitedRuns),
      display_name: users.display_name,
      procedure_version: latestResult.procedure_version,
      received_at: latestResult.received_at,
      clock_wrong: latestResult.clock_wrong,
    })
    .from(awaitedRuns)
    .innerJoin(users, eq(users.id, awaitedRuns.user_id))
    .crossJoinLateral(latestResult)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    status: 'awaited',
    completed_at: null,
    abandoned_at: null,
    abandon_reason: null,
    node_unlocks: [],
    result_count: 0,
  }));
}

export async function getRunHeader(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<RunHeader> {
  const selectById = (table: typeof runs | typeof awaitedRuns): RunSelection => ({
    condition: and(eq(table.id, id), eq(table.site_id, siteId)),
    limit: 1,
  });
  const [uploadedRun] = await getUploadedRuns(database, selectById(runs));
  if (uploadedRun !== undefined) return uploadedRun;
  const [awaitedRun] = await getAwaitedRuns(database, selectById(awaitedRuns));
  if (awaitedRun === undefined) throw createApiError('not_found', `No run with id ${id}`);
  return awaitedRun;
}

/** Lists awaited runs only when `status` is `awaited`. */
export function listRunHeaders(
  database: Queryable,
  site: SiteSettings,
  { cursor, status, search, user_id, ...dateRange }: RunFilter & { cursor?: string },
  pageSize?: number,
): Promise<Page<RunHeader>> {
  const [table, getRuns] =
    status === 'awaited' ? [awaitedRuns, getAwaitedRuns] : [runs, getUploadedRuns];
  const matchingProcedures = database
    .select({ id: procedures.id })
    .from(procedures)
    .where(
      and(
        eq(procedures.site_id, site.id),
        matchSearch(search, [procedures.code, procedures.title]),
      ),
    );
  const filter = and(
    eq(table.site_id, site.id),
    status && status !== 'awaited' ? STATUS_CONDITIONS[status] : undefined,
    search ? inArray(table.procedure_id, matchingProcedures) : undefined,
    user_id ? eq(table.user_id, user_id) : undefined,
    matchDateRange(table.started_at, dateRange, site.time_zone),
  );
  return fetchPage(
    createNewestFirstKeyset(table, 'started_at'),
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      getRuns(database, { condition: and(filter, afterCursor), orderBy, limit }),
    pageSize,
  );
}
