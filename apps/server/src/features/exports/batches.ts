import type { ExceptionFilter } from '@gaugewalk/domain/console/exceptions';
import type { LogFilter, ReviewLog } from '@gaugewalk/domain/console/logs';
import type { RunFilter, RunHeader } from '@gaugewalk/domain/console/runs';
import type { WorkOrderFilter } from '@gaugewalk/domain/console/work-orders';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { pMapIterable } from 'p-map';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results } from '../../database/schema';
import { iteratePages } from '../console-base/paging';
import { listExceptionIds } from '../console-exceptions/queries';
import { listLogs } from '../console-logs/queries';
import { listRunHeaders } from '../console-runs/run-headers';
import { listWorkOrders, type WorkOrderRow } from '../console-work-orders/queries';
import type { SiteSettings } from '../sites/queries';
import { type ExportedResult, getExportedResults } from './result-rows';

/** Small enough for a batch to be collected from the young generation, which keeps memory flat. */
const ROWS_PER_BATCH = 500;
const RUNS_PER_BATCH = 50;
/** PostgreSQL reads the next batches while this process encodes one. */
const CONCURRENT_BATCH_COUNT = 2;

/** Yields the results of the matching runs, newest run first, then those of awaited runs. */
export function iterateFilteredRunResults(
  database: Queryable,
  site: SiteSettings,
  filter: RunFilter,
): AsyncIterable<ExportedResult[]> {
  const filters: RunFilter[] = filter.status
    ? [filter]
    : [filter, { ...filter, status: 'awaited' }];

  async function* iterateIds(): AsyncGenerator<string[]> {
    for (const runFilter of filters) {
      const pages = iteratePages((cursor) =>
        listRunHeaders(database, site, { ...runFilter, cursor }, RUNS_PER_BATCH),
      );
      for await (const runs of pages) yield* iterateRunResultIds(database, runs);
    }
  }
  return iterateResults(database, site, iterateIds());
}

export function iterateRunResults(
  database: Queryable,
  site: SiteSettings,
  run: RunHeader,
): AsyncIterable<ExportedResult[]> {
  return iterateResults(database, site, iterateRunResultIds(database, [run]));
}

export function iterateExceptions(
  database: Queryable,
  site: SiteSettings,
  filter: ExceptionFilter,
): AsyncIterable<ExportedResult[]> {
  const idBatches = iteratePages((cursor) =>
    listExceptionIds(database, site, { ...filter, cursor }, ROWS_PER_BATCH),
  );
  return iterateResults(database, site, idBatches);
}

export function iterateWorkOrders(
  database: Queryable,
  site: SiteSettings,
  filter: WorkOrderFilter,
): AsyncIterable<WorkOrderRow[]> {
  return iteratePages((cursor) =>
    listWorkOrders(database, site, { ...filter, cursor }, ROWS_PER_BATCH),
  );
}

export function iterateLogs(
  database: Queryable,
  site: SiteSettings,
  filter: LogFilter,
): AsyncIterable<ReviewLog[]> {
  return iteratePages((cursor) => listLogs(database, site, { ...filter, cursor }, ROWS_PER_BATCH));
}

function iterateResults(
  database: Queryable,
  site: SiteSettings,
  idBatches: AsyncIterable<string[]>,
): AsyncIterable<ExportedResult[]> {
  return pMapIterable(idBatches, (ids) => getExportedResults(database, site.id, ids), {
    concurrency: CONCURRENT_BATCH_COUNT,
  });
}

/** Yields the ids of each run's results in the order in which they were recorded. */
async function* iterateRunResultIds(
  database: Queryable,
  runs: readonly RunHeader[],
): AsyncGenerator<string[]> {
  const runIds = runs.map((run) => run.id);
  const groups = await database
    .select({
      run_id: results.run_id,
      user_id: results.user_id,
      ids: sql<string[]>`json_agg(${results.id} order by ${results.recorded_at}, ${results.id})`,
    })
    .from(results)
    .where(matchAnyId(results.run_id, runIds))
    .groupBy(results.run_id, results.user_id);
  const idsByRun = new Map(groups.map((group) => [group.run_id + group.user_id, group.ids]));
  yield* chunk(
    runs.flatMap((run) => idsByRun.get(run.id + run.user_id) ?? []),
    ROWS_PER_BATCH,
  );
}
