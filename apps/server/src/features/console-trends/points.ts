import type { TrendPoint } from '@gaugewalk/domain/console/trends';
import { compareAsc } from 'date-fns';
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
 * A correction takes the time of the first result in its chain, as in `getCountedResults`.
 * `union` ends the recursion if the chain is circular.
 */
const OBSERVATION_TIME = sql`case when point.corrected_result_id is null then point.recorded_at else (
  with recursive chain as (
    select point.corrected_result_id, point.recorded_at
    union
    select original.corrected_result_id, original.recorded_at
    from chain join results original on original.id = chain.corrected_result_id
    where original.task_id = point.task_id and original.user_id = point.user_id
  )
  select min(recorded_at) from chain
) end`;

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
      select point.id, point.value, point.out_of_limit, ${OBSERVATION_TIME} as recorded_at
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

/** Returns the results of `result`'s task that precede it, and the first few after it. */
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
  return [...earlierPoints, ...laterPoints].sort((left, right) =>
    compareAsc(left.recorded_at, right.recorded_at),
  );
}
