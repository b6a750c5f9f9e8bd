import type { TrendPoint } from '@gaugewalk/domain/console/trends';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../database/database';
import { taskVersions } from '../../database/schema';
import type { ResultRow } from '../console-results/queries';

const EARLIER_POINT_COUNT = 15;
const LATER_POINT_COUNT = 5;

interface PointRange {
  limit: number;
  /** Which end of the range `limit` counts from. */
  order: 'asc' | 'desc';
  /** May refer to the result as `point`. */
  condition?: SQLWrapper;
}

/**
 * Selects the effective results of the enclosing query's `task_versions` row, oldest first.
 * Results from a version with another asset, input type or unit are not comparable and left out.
 */
export function selectPoints({
  limit,
  order,
  condition = sql`true`,
}: PointRange): SQL<TrendPoint[]> {
  return sql`(
    select coalesce(json_agg(points order by recorded_at, id), '[]') from (
      select point.id, point.value, point.out_of_limit, point.recorded_at
      from results point
      where point.task_id = task_versions.task_id
        and not point.skipped and not point.corrected and not point.not_applicable
        and ${condition}
        and point.procedure_version = any(array(
          select procedure_version from task_versions comparable
          where comparable.task_id = task_versions.task_id
            and comparable.asset_id = task_versions.asset_id
            and comparable.input_type = task_versions.input_type
            and comparable.unit is not distinct from task_versions.unit))
      order by point.recorded_at ${sql.raw(order)}
      limit ${limit}
    ) points
  )`;
}

/** Returns the results of `result`'s task that lead up to it, and the first few after it. */
export async function getPointsAround(
  database: Queryable,
  { task_id, procedure_version, recorded_at }: ResultRow,
): Promise<TrendPoint[]> {
  const rows = await database
    .select({
      earlierPoints: selectPoints({
        limit: EARLIER_POINT_COUNT,
        order: 'desc',
        condition: sql`point.recorded_at <= ${recorded_at}`,
      }),
      laterPoints: selectPoints({
        limit: LATER_POINT_COUNT,
        order: 'asc',
        condition: sql`point.recorded_at > ${recorded_at}`,
      }),
    })
    .from(taskVersions)
    .where(sql`task_id = ${task_id} and procedure_version = ${procedure_version}`);
  const { earlierPoints, laterPoints } = getOnlyRow(rows);
  return [...earlierPoints, ...laterPoints];
}
