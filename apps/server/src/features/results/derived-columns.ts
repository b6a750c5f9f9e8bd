import {
  getVisibleTasks,
  groupByKey,
  indexEffectiveResults,
  type ResultBatchItem,
} from '@gaugewalk/domain';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import { matchAnyId, RESULT_TASK_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results, taskVersions } from '../../database/schema';
import type { Author } from '../records/upload-context';
import { matchTaskVersions } from './task-rules';

type ChangedResult = Pick<
  ResultBatchItem,
  'id' | 'run_id' | 'task_id' | 'procedure_version' | 'corrected_result_id'
>;

/**
 * Recomputes `corrected` and `not_applicable` around results that were stored, replaced or
 * deleted. It reads only what is stored now, so the order of arrival does not matter. The caller
 * holds the author's exclusive lock.
 */
export async function refreshDerivedColumns(
  transaction: Queryable,
  author: Author,
  changedResults: readonly ChangedResult[],
): Promise<void> {
  await refreshCorrected(transaction, author, changedResults);
  await refreshNotApplicable(transaction, author, changedResults);
}

async function refreshCorrected(
  transaction: Queryable,
  author: Author,
  changedResults: readonly ChangedResult[],
): Promise<void> {
  const ids = changedResults
    .flatMap((result) => [result.id, result.corrected_result_id ?? []])
    .flat();
  const isCorrected = sql`exists (
    select from results correction
    where correction.corrected_result_id = results.id
      and correction.task_id = results.task_id
      and correction.user_id = ${author.id}
  )`;
  await transaction
    .update(results)
    .set({ corrected: isCorrected })
    .where(
      and(
        matchAnyId(results.id, ids),
        eq(results.user_id, author.id),
        sql`${results.corrected} <> ${isCorrected}`,
      ),
    );
}

function getNodeKey(task: {
  node_id: string;
  procedure_id: string;
  procedure_version: number;
}): string {
  return `${task.procedure_id}:${task.procedure_version}:${task.node_id}`;
}

/** All tasks, in order, of the nodes with conditions that `changedResults` belong to. */
function loadConditionalNodeTasks(
  transaction: Queryable,
  changedResults: readonly ChangedResult[],
): Promise<(typeof taskVersions.$inferSelect)[]> {
  const { procedure_id, procedure_version, node_id } = taskVersions;
  const changedNodes = transaction
    .select({ procedure_id, procedure_version, node_id })
    .from(taskVersions)
    .where(and(eq(taskVersions.node_has_conditions, true), matchTaskVersions(changedResults)));
  return transaction
    .select()
    .from(taskVersions)
    .where(sql`(${procedure_id}, ${procedure_version}, ${node_id}) in ${changedNodes}`)
    .orderBy(taskVersions.order);
}

async function refreshNotApplicable(
  transaction: Queryable,
  author: Author,
  changedResults: readonly ChangedResult[],
): Promise<void> {
  const tasks = await loadConditionalNodeTasks(transaction, changedResults);
  if (tasks.length === 0) return;
  const tasksByNode = groupByKey(
    tasks.map((task) => ({ ...task, id: task.task_id })),
    getNodeKey,
  );

  const runIds = changedResults.map((result) => result.run_id);
  const rows = await transaction
    .select({
      ...getTableColumns(results),
      procedure_id: taskVersions.procedure_id,
      node_id: taskVersions.node_id,
    })
    .from(results)
    .innerJoin(taskVersions, RESULT_TASK_JOIN)
    .where(
      and(
        matchAnyId(results.run_id, runIds),
        eq(results.user_id, author.id),
        matchTaskVersions(tasks),
      ),
    )
    .orderBy(results.recorded_at, results.id);

  const outdatedIds: string[] = [];
  for (const runResults of groupByKey(rows, (row) => row.run_id).values()) {
    for (const [nodeKey, nodeResults] of groupByKey(runResults, getNodeKey)) {
      const visibleTasks = getVisibleTasks(
        tasksByNode.get(nodeKey) ?? [],
        indexEffectiveResults(nodeResults),
      );
      const visibleTaskIds = new Set(visibleTasks.map((task) => task.id));
      for (const result of nodeResults) {
        const isHidden = !visibleTaskIds.has(result.task_id);
        if (result.not_applicable !== isHidden) outdatedIds.push(result.id);
      }
    }
  }
  if (outdatedIds.length === 0) return;
  await transaction
    .update(results)
    .set({ not_applicable: not(results.not_applicable) })
    .where(matchAnyId(results.id, outdatedIds));
}
