import { countSchema, detectDrift, HISTORY_RESULTS_PER_TASK, idSchema } from '@gaugewalk/domain';
import type { Page } from '@gaugewalk/domain/console/paging';
import { DRIFT_PROCEDURES_PER_PAGE, type Trend } from '@gaugewalk/domain/console/trends';
import { subDays } from 'date-fns';
import { and, eq, gte, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { assets, procedures, runs, taskVersions } from '../../database/schema';
import { createNewestFirstKeyset } from '../console-base/keysets';
import { fetchPage } from '../console-base/paging';
import {
  assetReferenceColumns,
  procedureReferenceColumns,
  taskDescriptionColumns,
} from '../console-base/reference-columns';
import { selectPoints } from './points';

const ASSET_TRENDS_PER_PAGE = 12;
const ASSET_TREND_POINT_COUNT = 60;
/** A procedure whose latest run is older than this is not checked for drift. */
const MAX_DRIFT_AGE_DAYS = 31;

const TASK_KEYSET = {
  direction: 'asc',
  keys: [
    { column: taskVersions.procedure_id, field: 'procedure_id', schema: idSchema },
    { column: taskVersions.node_order, field: 'node_order', schema: countSchema },
    { column: taskVersions.order, field: 'order', schema: countSchema },
  ],
} as const;

const RUN_KEYSET = createNewestFirstKeyset(runs, 'started_at');

const CURRENT_TASK_JOIN = and(
  eq(procedures.id, taskVersions.procedure_id),
  eq(procedures.version, taskVersions.procedure_version),
);

/** Pages through the number tasks of the asset in the current version of each procedure. */
export async function listAssetTrends(
  database: Queryable,
  assetId: string,
  cursor: string | undefined,
): Promise<Page<Trend>> {
  const { task_id, procedure_id, node_order, order } = taskVersions;
  const page = await fetchPage(
    TASK_KEYSET,
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({ task_id, procedure_id, node_order, order })
        .from(taskVersions)
        .innerJoin(procedures, CURRENT_TASK_JOIN)
        .where(
          and(
            eq(taskVersions.asset_id, assetId),
            eq(taskVersions.input_type, 'number'),
            afterCursor,
          ),
        )
        .orderBy(...orderBy)
        .limit(limit),
    ASSET_TRENDS_PER_PAGE,
  );
  const taskIds = page.items.map((task) => task.task_id);
  const items = await getTrends(database, matchAnyId(task_id, taskIds), ASSET_TREND_POINT_COUNT);
  return { ...page, items };
}

/**
 * Pages through the procedures, by descending start of their latest run, and returns their
 * drifting readings. A page can therefore be empty and still have a `next_cursor`.
 */
export async function listDriftWarnings(
  database: Queryable,
  siteId: string,
  cursor: string | undefined,
  now: Date,
): Promise<Page<Trend>> {
  const isLatestRun = sql`${runs.id} = (
    select id from runs latest where latest.procedure_id = runs.procedure_id
    order by started_at desc, id desc limit 1)`;
  const isRecent = gte(runs.started_at, subDays(now, MAX_DRIFT_AGE_DAYS).toISOString());
  const page = await fetchPage(
    RUN_KEYSET,
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({ id: runs.id, started_at: runs.started_at, procedure_id: runs.procedure_id })
        .from(runs)
        .where(and(eq(runs.site_id, siteId), isRecent, isLatestRun, afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
    DRIFT_PROCEDURES_PER_PAGE,
  );
  const procedureIds = page.items.map((run) => run.procedure_id);
  const trends = await getTrends(
    database,
    and(
      matchAnyId(procedures.id, procedureIds),
      eq(procedures.retired, false),
      or(isNotNull(taskVersions.min), isNotNull(taskVersions.max)),
    ),
    HISTORY_RESULTS_PER_TASK,
  );
  return { ...page, items: trends.filter((trend) => trend.drift !== null) };
}

async function getTrends(
  database: Queryable,
  condition: SQL | undefined,
  pointCount: number,
): Promise<Trend[]> {
  const rows = await database
    .select({
      task_id: taskVersions.task_id,
      task: taskDescriptionColumns,
      node_title: taskVersions.node_title,
      asset: assetReferenceColumns,
      procedure: procedureReferenceColumns,
      points: selectPoints({ limit: pointCount, order: 'desc' }),
    })
    .from(taskVersions)
    .innerJoin(procedures, CURRENT_TASK_JOIN)
    .innerJoin(assets, eq(assets.id, taskVersions.asset_id))
    .where(and(eq(taskVersions.input_type, 'number'), condition))
    .orderBy(...TASK_KEYSET.keys.map((key) => key.column));

  return rows.map((row) => {
    const readings = row.points.slice(-HISTORY_RESULTS_PER_TASK).map((point) => point.value);
    return { ...row, drift: detectDrift(row.task, readings) };
  });
}
