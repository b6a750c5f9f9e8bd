import { isOutOfLimit, isValidResultValue, type ResultBatchItem } from '@gaugewalk/domain';
import { type SQL, sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';

import type { Queryable } from '../../database/database';
import { taskVersions } from '../../database/schema';
import { type ApiError, createApiError } from '../../errors';

const MAX_CACHED_TASK_COUNT = 60_000;

type TaskReference = Pick<ResultBatchItem, 'task_id' | 'procedure_version'>;

const taskRuleColumns = {
  site_id: taskVersions.site_id,
  task_id: taskVersions.task_id,
  procedure_version: taskVersions.procedure_version,
  input_type: taskVersions.input_type,
  min: taskVersions.min,
  max: taskVersions.max,
  choices: taskVersions.choices,
  abnormal_values: taskVersions.abnormal_values,
  node_has_conditions: taskVersions.node_has_conditions,
};
type TaskRules = Pick<typeof taskVersions.$inferSelect, keyof typeof taskRuleColumns>;

function getTaskKey({ task_id, procedure_version }: TaskReference): string {
  return `${task_id}:${procedure_version}`;
}

export function matchTaskVersions(references: readonly TaskReference[]): SQL {
  const taskIds = references.map((reference) => reference.task_id);
  const versions = references.map((reference) => reference.procedure_version);
  return sql`(${taskVersions.task_id}, ${taskVersions.procedure_version}) in (
    select * from unnest(${sql.param(taskIds)}::uuid[], ${sql.param(versions)}::integer[])
  )`;
}

/** Published versions never change, so each process can keep their rules without invalidation. */
export class TaskRulesCache {
  private readonly rulesByKey = new LruMap<TaskRules>(MAX_CACHED_TASK_COUNT);

  constructor(private readonly database: Queryable) {}

  /** Returns the rules for each of `references`, or undefined where the site has no such task. */
  async load(
    siteId: string,
    references: readonly TaskReference[],
  ): Promise<(TaskRules | undefined)[]> {
    const keys = references.map(getTaskKey);
    const cachedRules = keys.map((key) => this.rulesByKey.get(key));
    const loadedRules = await this.fetchRules(references.filter((_, index) => !cachedRules[index]));
    return keys.map((key, index) => {
      const rules = cachedRules[index] ?? loadedRules.get(key);
      return rules?.site_id === siteId ? rules : undefined;
    });
  }

  private async fetchRules(references: readonly TaskReference[]): Promise<Map<string, TaskRules>> {
    if (references.length === 0) return new Map();
    const rows = await this.database
      .select(taskRuleColumns)
      .from(taskVersions)
      .where(matchTaskVersions(references));
    const loadedRules = new Map(rows.map((row) => [getTaskKey(row), row]));
    for (const [key, rules] of loadedRules) this.rulesByKey.set(key, rules);
    return loadedRules;
  }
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
