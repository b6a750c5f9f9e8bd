import { buildHandover, HANDOVER_HOURS, type Procedure } from '@gaugewalk/domain';
import type { HandoverReport, HandoverSection } from '@gaugewalk/domain/console/handover';
import { subHours } from 'date-fns';
import { and, gte, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { IS_OPEN_WORK_ORDER, logs, procedureVersions, results } from '../../database/schema';
import { getLogs } from '../console-logs/queries';
import {
  getDescribedResults,
  IS_EFFECTIVE,
  IS_EXCEPTION,
  type ResultRow,
} from '../console-results/queries';
import { loadScheduleSources } from '../console-rounds/schedule-sources';
import { getWorkOrders, IS_HIGH_OR_URGENT } from '../console-work-orders/queries';

const MAX_SECTION_ITEM_COUNT = 25;

export type HandoverContent = Omit<HandoverReport, 'last_sync_at'>;

export async function computeHandover(
  database: Queryable,
  siteId: string,
  now: Date,
): Promise<HandoverContent> {
  const since = subHours(now, HANDOVER_HOURS);

  const [sources, resultRows, workOrderRows, logRows] = await Promise.all([
    loadScheduleSources(database, siteId, { since, now }),
    getRelevantResults(database, siteId, since),
    getWorkOrders(database, siteId, and(IS_OPEN_WORK_ORDER, IS_HIGH_OR_URGENT)),
    getLogs(database, siteId, gte(logs.created_at, since.toISOString())),
  ]);
  const documents = await getUsedVersions(database, resultRows);
  // Missed and unfinished rounds need every procedure, but none of its nodes.
  const summaries = sources.procedures.map((procedure) => ({
    ...procedure,
    description: '',
    nodes: [],
    assets: [],
  }));

  const handover = buildHandover({
    site: sources.site,
    now,
    procedures: [...documents, ...summaries],
    historyItems: resultRows.map((result) => ({ ...result, unit: result.task.unit })),
    runs: sources.runs,
    workOrders: workOrderRows,
    logs: logRows,
  });
  return {
    since: since.toISOString(),
    generated_at: now.toISOString(),
    out_of_limit_readings: createSection(handover.outOfLimitReadings.map(({ result }) => result)),
    skipped_nodes: createSection(
      handover.skippedNodes.map(({ result, skippedCount, taskCount, reason }) => ({
        result,
        reason,
        skipped_count: skippedCount,
        task_count: taskCount,
      })),
    ),
    unfinished_runs: createSection(handover.unfinishedRuns),
    missed_rounds: createSection(
      handover.missedRounds.map(({ procedure, dueAt }) => ({
        procedure,
        due_at: dueAt.toISOString(),
      })),
    ),
    work_orders: createSection(handover.workOrders),
    logs: createSection(handover.logs),
  };
}

function createSection<Item>(items: readonly Item[]): HandoverSection<Item> {
  return { items: items.slice(0, MAX_SECTION_ITEM_COUNT), total_count: items.length };
}

/** The exceptions since `since`, and the answers that decide which tasks of a skipped node apply. */
async function getRelevantResults(
  database: Queryable,
  siteId: string,
  since: Date,
): Promise<ResultRow[]> {
  const isRecent = gte(results.recorded_at, since.toISOString());
  const exceptions = await getDescribedResults(database, siteId, and(isRecent, IS_EXCEPTION));
  const runIds = exceptions.filter((result) => result.skipped).map((result) => result.run_id);
  const answers = await getDescribedResults(
    database,
    siteId,
    and(
      matchAnyId(results.run_id, runIds),
      sql`task_versions.node_has_conditions and ${IS_EFFECTIVE} and not (${IS_EXCEPTION})`,
    ),
  );
  return [...exceptions, ...answers];
}

async function getUsedVersions(
  database: Queryable,
  resultRows: readonly ResultRow[],
): Promise<Procedure[]> {
  const procedureIds = resultRows.map((result) => result.procedure.id);
  const versions = resultRows.map((result) => result.procedure_version);
  const rows = await database
    .select({ document: procedureVersions.document })
    .from(procedureVersions)
    .where(
      sql`(procedure_id, version) in (
        select * from unnest(${sql.param(procedureIds)}::uuid[], ${sql.param(versions)}::integer[]))`,
    );
  return rows.map((row) => row.document);
}
