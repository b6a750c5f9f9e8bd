import { groupByKey, indexById } from '@gaugewalk/domain';
import type { ExceptionFilter } from '@gaugewalk/domain/console/exceptions';
import type { LogFilter, ReviewLog } from '@gaugewalk/domain/console/logs';
import type { RunFilter, RunHeader } from '@gaugewalk/domain/console/runs';
import type { WorkOrderFilter } from '@gaugewalk/domain/console/work-orders';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results } from '../../database/schema';
import { iteratePages } from '../console-base/paging';
import { listExceptions } from '../console-exceptions/queries';
import { listLogs } from '../console-logs/queries';
import { getDescribedResults } from '../console-results/queries';
import { listRunHeaders } from '../console-runs/run-headers';
import { listWorkOrders } from '../console-work-orders/queries';
import { attachNotes } from '../notes/queries';
import { attachPhotoIds } from '../photos/queries';
import type { SiteSettings } from '../sites/queries';
import type { ExportedResult, ExportedWorkOrder } from './columns';

/** Small enough for a batch to be collected from the young generation, which keeps memory flat. */
const ROWS_PER_BATCH = 200;
const RUNS_PER_BATCH = 20;

/** Yields the results of the matching runs, newest run first, then those of awaited runs. */
export async function* iterateFilteredRunResults(
  database: Queryable,
  site: SiteSettings,
  filter: RunFilter,
): AsyncGenerator<ExportedResult[]> {
  const filters: RunFilter[] = filter.status
    ? [filter]
    : [filter, { ...filter, status: 'awaited' }];
  for (const runFilter of filters) {
    const pages = iteratePages((cursor) =>
      listRunHeaders(database, site, { ...runFilter, cursor }, RUNS_PER_BATCH),
    );
    for await (const runs of pages) yield* iterateRunResults(database, site, runs);
  }
}

/** Yields the results of each run in the order in which they were recorded. */
export async function* iterateRunResults(
  database: Queryable,
  site: SiteSettings,
  runs: readonly RunHeader[],
): AsyncGenerator<ExportedResult[]> {
  const runIds = runs.map((run) => run.id);
  const keys = await database
    .select({ id: results.id, run_id: results.run_id, user_id: results.user_id })
    .from(results)
    .where(matchAnyId(results.run_id, runIds))
    .orderBy(results.recorded_at, results.id);
  const keysByRun = groupByKey(keys, (key) => key.run_id + key.user_id);
  const orderedIds = runs
    .flatMap((run) => keysByRun.get(run.id + run.user_id) ?? [])
    .map(({ id }) => id);

  for (let start = 0; start < orderedIds.length; start += ROWS_PER_BATCH) {
    const ids = orderedIds.slice(start, start + ROWS_PER_BATCH);
    const rows = await getDescribedResults(database, site.id, matchAnyId(results.id, ids));
    const rowsById = indexById(rows);
    const orderedRows = ids.flatMap((id) => rowsById.get(id) ?? []);
    yield attachNotes(database, 'task_result', orderedRows);
  }
}

export async function* iterateExceptions(
  database: Queryable,
  site: SiteSettings,
  filter: ExceptionFilter,
): AsyncGenerator<ExportedResult[]> {
  const pages = iteratePages((cursor) =>
    listExceptions(database, site, { ...filter, cursor }, ROWS_PER_BATCH),
  );
  for await (const rows of pages) yield attachNotes(database, 'task_result', rows);
}

export async function* iterateWorkOrders(
  database: Queryable,
  site: SiteSettings,
  filter: WorkOrderFilter,
): AsyncGenerator<ExportedWorkOrder[]> {
  const pages = iteratePages((cursor) =>
    listWorkOrders(database, site, { ...filter, cursor }, ROWS_PER_BATCH),
  );
  for await (const rows of pages) {
    yield attachNotes(database, 'work_order', await attachPhotoIds(database, 'work_order', rows));
  }
}

export function iterateLogs(
  database: Queryable,
  site: SiteSettings,
  filter: LogFilter,
): AsyncGenerator<ReviewLog[]> {
  return iteratePages((cursor) => listLogs(database, site, { ...filter, cursor }, ROWS_PER_BATCH));
}
