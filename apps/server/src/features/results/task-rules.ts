import { isOutOfLimit, isValidResultValue, type ResultBatchItem } from '@gaugewalk/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { taskVersions } from '../../database/schema';
import { type ApiError, createApiError } from '../../errors';

type TaskReference = Pick<ResultBatchItem, 'task_id' | 'procedure_version'>;

const taskRuleColumns = {
  task_id: taskVersions.task_id,
  procedure_version: taskVersions.procedure_version,
  input_type: taskVersions.input_type,
  min: taskVersions.min,
  max: taskVersions.max,
  choices: taskVersions.choices,
  abnormal_values: taskVersions.abnormal_values,
  node_has_conditions: taskVersions.node_has_conditions,
};
export type TaskRules = Pick<typeof taskVersions.$inferSelect, keyof typeof taskRuleColumns>;

export function getTaskKey({ task_id, procedure_version }: TaskReference): string {
  return `${task_id}:${procedure_version}`;
}

export function matchTaskVersions(references: readonly TaskReference[]): SQL {
  const taskIds = references.map((reference) => reference.task_id);
  const versions = references.map((reference) => reference.procedure_version);
  return sql`(${taskVersions.task_id}, ${taskVersions.procedure_version}) in (
    select * from unnest(${sql.param(taskIds)}::uuid[], ${sql.param(versions)}::integer[])
  )`;
}

/** Returns the rules of the site's tasks that `references` name, keyed by `getTaskKey`. */
export async function loadTaskRules(
  database: Queryable,
  siteId: string,
  references: readonly TaskReference[],
): Promise<Map<string, TaskRules>> {
  const rows = await database
    .select(taskRuleColumns)
    .from(taskVersions)
    .where(and(eq(taskVersions.site_id, siteId), matchTaskVersions(references)));
  return new Map(rows.map((row) => [getTaskKey(row), row]));
}

/** Returns `result` with the server's own `out_of_limit`, or the reason to refuse it. */
export function evaluateResult(
  result: ResultBatchItem,
  task: TaskRules | undefined,
): ResultBatchItem | ApiError {
  const { value, skipped } = result;
  if (task === undefined) {
    return createApiError(
      'unknown_task',
      `No task ${result.task_id} in procedure_version ${result.procedure_version}`,
    );
  }
  if (result.corrected_result_id === result.id) {
    return createApiError('invalid_request', 'corrected_result_id must differ from id');
  }
  if (skipped && value !== '') {
    return createApiError('invalid_value', 'value must be empty when skipped is true');
  }
  if (!skipped && !isValidResultValue(task, value)) {
    return createApiError(
      'invalid_value',
      `value ${JSON.stringify(value)} is not valid for input_type ${task.input_type}`,
    );
  }
  return { ...result, out_of_limit: !skipped && isOutOfLimit(task, value) };
}
