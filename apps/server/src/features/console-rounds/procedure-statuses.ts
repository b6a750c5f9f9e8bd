import { indexById } from '@gaugewalk/domain';
import type { ScheduledProcedureStatus } from '@gaugewalk/domain/console/rounds';
import { sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { procedures, runs } from '../../database/schema';
import type { ProcedureRounds } from './round-summary';

const MAX_LISTED_ROUND_COUNT = 24;
const MAX_LISTED_MISSED_COUNT = 3;

/** Adds what only the listed procedures need, and shortens their lists of rounds. */
export async function describeScheduledProcedures(
  database: Queryable,
  entries: readonly ProcedureRounds[],
): Promise<ScheduledProcedureStatus[]> {
  const ids = entries.map(({ procedure }) => procedure.id);
  const rows = await database
    .select({
      id: procedures.id,
      last_completed_at: sql`(
        select max(completed_at) from runs where procedure_id = procedures.id
      )`.mapWith(runs.completed_at),
      asset_type: sql<string | null>`(
        select type from assets where id = (
          select asset_id from task_versions
          where procedure_id = procedures.id and procedure_version = procedures.version
          order by node_order limit 1))`,
    })
    .from(procedures)
    .where(matchAnyId(procedures.id, ids));
  const rowsById = indexById(rows);

  return entries.map(({ procedure, schedule, due, outcomes, counts, activeRun }) => ({
    ...procedure,
    schedule,
    due,
    counts,
    asset_type: rowsById.get(procedure.id)?.asset_type ?? '',
    last_completed_at: rowsById.get(procedure.id)?.last_completed_at ?? null,
    active_operator_name: activeRun?.display_name ?? null,
    rounds: outcomes.slice(-MAX_LISTED_ROUND_COUNT).map(({ dueAt, status, run }) => ({
      due_at: dueAt.toISOString(),
      status,
      run_id: run?.id ?? null,
    })),
    missed_at: outcomes
      .filter(({ status }) => status === 'missed')
      .slice(-MAX_LISTED_MISSED_COUNT)
      .map(({ dueAt }) => dueAt.toISOString())
      .reverse(),
  }));
}
