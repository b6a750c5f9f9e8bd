import { HISTORY_RESULTS_PER_TASK, type HistoryItem } from '@gaugewalk/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import { matchAnyId, RESULT_TASK_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results, taskVersions } from '../../database/schema';
import { formatIsoTimestamp } from '../../database/schema/columns';
import type { PageContent, PageRequest } from '../downloads/download-route';
import { selectNotes } from '../records/attachments';

export const TASKS_PER_PAGE = 50;

/**
 * `resultRows` selects rows of `results`. This is plain SQL, because the query builder's decoding
 * of each column would be a quarter of a first download's work.
 */
async function describeResults(database: Queryable, resultRows: SQL): Promise<HistoryItem[]> {
  const { rows } = await database.execute<HistoryItem>(sql`
    select results.id, results.user_id, display_name, run_id, results.task_id,
      results.procedure_version, value, unit, out_of_limit, skipped, not_applicable,
      corrected_result_id, ${formatIsoTimestamp(results.recorded_at)} as recorded_at,
      ${selectNotes('task_result')} as notes
    from (${resultRows}) results
    join task_versions on ${RESULT_TASK_JOIN}
    join users on users.id = results.user_id
    order by results.task_id, results.recorded_at desc`);
  return rows;
}

export function getHistoryItems(database: Queryable, ids: string[]): Promise<HistoryItem[]> {
  return describeResults(database, sql`select * from results where ${matchAnyId(results.id, ids)}`);
}

/**
 * Pages by task and reads each task's latest results from the end of its index range, so the cost
 * does not grow with the number of stored results.
 */
export async function getLatestHistoryPage({
  database,
  siteId,
  position,
}: PageRequest): Promise<PageContent<HistoryItem>> {
  const tasks = await database
    .selectDistinct({ id: taskVersions.task_id })
    .from(taskVersions)
    .where(and(eq(taskVersions.site_id, siteId), position && gt(taskVersions.task_id, position.id)))
    .orderBy(taskVersions.task_id)
    .limit(TASKS_PER_PAGE);
  const taskIds = tasks.map((task) => task.id);
  const latestResults = sql`
    select latest.* from unnest(${sql.param(taskIds)}::uuid[]) task(id), lateral (
      select * from results where task_id = task.id
      order by recorded_at desc limit ${HISTORY_RESULTS_PER_TASK}
    ) latest`;
  return {
    items: await describeResults(database, latestResults),
    nextPosition: tasks[TASKS_PER_PAGE - 1],
  };
}
