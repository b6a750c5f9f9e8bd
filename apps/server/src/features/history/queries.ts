import { HISTORY_RESULTS_PER_TASK, type HistoryItem } from '@gaugewalk/domain';
import { and, desc, eq, gt, sql } from 'drizzle-orm';

import { matchAnyId, RESULT_TASK_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results, taskVersions, users } from '../../database/schema';
import type { PageContent, PageRequest } from '../downloads/download-route';
import { attachNotes } from '../notes/queries';

export const TASKS_PER_PAGE = 50;

export async function getHistoryItems(database: Queryable, ids: string[]): Promise<HistoryItem[]> {
  const rows = await database
    .select({
      id: results.id,
      user_id: results.user_id,
      display_name: users.display_name,
      run_id: results.run_id,
      task_id: results.task_id,
      procedure_version: results.procedure_version,
      value: results.value,
      unit: taskVersions.unit,
      out_of_limit: results.out_of_limit,
      skipped: results.skipped,
      not_applicable: results.not_applicable,
      corrected_result_id: results.corrected_result_id,
      recorded_at: results.recorded_at,
    })
    .from(results)
    .innerJoin(taskVersions, RESULT_TASK_JOIN)
    .innerJoin(users, eq(users.id, results.user_id))
    .where(matchAnyId(results.id, ids))
    .orderBy(results.task_id, desc(results.recorded_at));
  return attachNotes(database, 'task_result', rows);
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
  const tasks = database
    .selectDistinct({ id: taskVersions.task_id })
    .from(taskVersions)
    .where(and(eq(taskVersions.site_id, siteId), position && gt(taskVersions.task_id, position.id)))
    .orderBy(taskVersions.task_id)
    .limit(TASKS_PER_PAGE)
    .as('tasks');
  const latestResults = database
    .select({ id: results.id })
    .from(results)
    .where(eq(results.task_id, tasks.id))
    .orderBy(desc(results.recorded_at))
    .limit(HISTORY_RESULTS_PER_TASK)
    .as('latest_results');
  const rows = await database
    .select({ taskId: tasks.id, resultId: latestResults.id })
    .from(tasks)
    .leftJoinLateral(latestResults, sql`true`)
    .orderBy(tasks.id);

  const taskIds = [...new Set(rows.map((row) => row.taskId))];
  const lastTaskId = taskIds[TASKS_PER_PAGE - 1];
  return {
    items: await getHistoryItems(
      database,
      rows.flatMap((row) => row.resultId ?? []),
    ),
    nextPosition: lastTaskId === undefined ? undefined : { id: lastTaskId },
  };
}
