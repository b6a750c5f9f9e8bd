import type {
  DescribedResult,
  LinkedWorkOrder,
  ReviewNote,
} from '@gaugewalk/domain/console/review';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { matchAnyId, RESULT_TASK_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import {
  assets,
  procedures,
  results,
  taskVersions,
  users,
  workOrders,
} from '../../database/schema';
import {
  assetReferenceColumns,
  procedureReferenceColumns,
  selectDisplayName,
  taskDescriptionColumns,
} from '../console-base/reference-columns';
import { selectNotes } from '../records/attachments';

export type ResultRow = typeof results.$inferSelect & DescribedResult & { notes: ReviewNote[] };

/** False for a result that was corrected, or whose task another answer hides. */
export const IS_EFFECTIVE = sql`not ${results.corrected} and not ${results.not_applicable}`;

/** The predicates of the partial indexes `results_exceptions` and `results_open_exceptions`. */
export const IS_EXCEPTION = sql`(${results.out_of_limit} or ${results.skipped}) and ${IS_EFFECTIVE}`;
export const IS_OPEN_EXCEPTION = sql`${IS_EXCEPTION} and ${results.acknowledged_at} is null`;

/** Returns the site's results that match `condition`, oldest first. */
export function getDescribedResults(
  database: Queryable,
  siteId: string,
  condition: SQL | undefined,
): Promise<ResultRow[]> {
  return database
    .select({
      ...getTableColumns(results),
      display_name: users.display_name,
      acknowledger_name: selectDisplayName(results.acknowledged_by),
      task: taskDescriptionColumns,
      node: { id: taskVersions.node_id, title: taskVersions.node_title },
      asset: assetReferenceColumns,
      procedure: procedureReferenceColumns,
      notes: selectNotes('task_result'),
    })
    .from(results)
    .innerJoin(taskVersions, RESULT_TASK_JOIN)
    .innerJoin(assets, eq(assets.id, taskVersions.asset_id))
    .innerJoin(procedures, eq(procedures.id, taskVersions.procedure_id))
    .innerJoin(users, eq(users.id, results.user_id))
    .where(and(eq(results.site_id, siteId), condition))
    .orderBy(results.recorded_at, results.id);
}

export function matchRunResults(run: { id: string; user_id: string }): SQL | undefined {
  return and(eq(results.run_id, run.id), eq(results.user_id, run.user_id));
}

/** Returns the requests that the user raised from any of `resultIds`. */
export function getLinkedWorkOrders(
  database: Queryable,
  userId: string,
  resultIds: readonly string[],
): Promise<LinkedWorkOrder[]> {
  const { id, work_order_number, result_id } = workOrders;
  return database
    .select({ id, work_order_number, result_id })
    .from(workOrders)
    .where(and(matchAnyId(result_id, resultIds), eq(workOrders.user_id, userId)))
    .orderBy(work_order_number);
}
