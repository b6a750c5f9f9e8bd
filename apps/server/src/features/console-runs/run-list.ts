import { indexById } from '@gaugewalk/domain';
import type { RunHeader, RunListItem } from '@gaugewalk/domain/console/runs';
import { type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { procedures, results } from '../../database/schema';
import { procedureReferenceColumns } from '../console-base/reference-columns';
import { IS_EFFECTIVE } from '../console-results/queries';

const NO_RESULTS = {
  received_count: 0,
  done_count: 0,
  out_of_limit_count: 0,
  skipped_count: 0,
  hasWrongClock: false,
};

function countEffective(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${IS_EFFECTIVE} and ${condition})`.mapWith(Number);
}

/** Adds to each run its procedure and the counts of its results. */
export async function summarizeRuns(
  database: Queryable,
  runs: readonly RunHeader[],
): Promise<RunListItem[]> {
  const runIds = runs.map((run) => run.id);
  const procedureIds = runs.map((run) => run.procedure_id);
  const [countRows, procedureRows] = await Promise.all([
    database
      .select({
        run_id: results.run_id,
        user_id: results.user_id,
        received_count: sql`count(*)`.mapWith(Number),
        done_count: countEffective(sql`not ${results.skipped}`),
        out_of_limit_count: countEffective(sql`${results.out_of_limit}`),
        skipped_count: countEffective(sql`${results.skipped}`),
        hasWrongClock: sql<boolean>`bool_or(${results.clock_wrong})`,
      })
      .from(results)
      .where(matchAnyId(results.run_id, runIds))
      .groupBy(results.run_id, results.user_id),
    database
      .select(procedureReferenceColumns)
      .from(procedures)
      .where(matchAnyId(procedures.id, procedureIds)),
  ]);
  const countsByRun = new Map(countRows.map((row) => [row.run_id + row.user_id, row]));
  const proceduresById = indexById(procedureRows);

  return runs.flatMap((run) => {
    const procedure = proceduresById.get(run.procedure_id);
    if (procedure === undefined) return [];
    const counts = countsByRun.get(run.id + run.user_id) ?? NO_RESULTS;
    return {
      ...run,
      ...counts,
      procedure,
      clock_wrong: run.clock_wrong || counts.hasWrongClock,
      manual_unlock_count: run.node_unlocks.filter(({ method }) => method === 'manual').length,
    };
  });
}
