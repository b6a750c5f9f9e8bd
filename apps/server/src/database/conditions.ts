import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';

import { procedures, procedureVersions, results, taskVersions } from './schema';

/** Like `inArray`, with one array parameter however many ids there are. */
export function matchAnyId(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Joins a result to its task as the run's procedure version defined it. */
export const RESULT_TASK_JOIN = and(
  eq(taskVersions.task_id, results.task_id),
  eq(taskVersions.procedure_version, results.procedure_version),
);

/** Joins a procedure to its current version. */
export const CURRENT_VERSION_JOIN = and(
  eq(procedureVersions.procedure_id, procedures.id),
  eq(procedureVersions.version, procedures.version),
);
