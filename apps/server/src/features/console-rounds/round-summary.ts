import {
  compareDueStatuses,
  type DueStatus,
  getActiveRuns,
  getCompletionRate,
  getDueStatus,
  getRoundOutcomes,
  groupRunsByProcedure,
  type RemoteRun,
  type RoundOutcome,
  type RoundQuery,
  type RoundStatus,
  type Schedule,
} from '@gaugewalk/domain';
import {
  type Overview,
  type Period,
  PERIOD_HOURS,
  type RoundCounts,
} from '@gaugewalk/domain/console/rounds';
import { addMinutes, subHours, subMinutes } from 'date-fns';
import { and, eq, gte, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../database/database';
import { runs } from '../../database/schema';
import { loadScheduleSources, type ScheduleSources } from './schedule-sources';

/** A scheduled procedure, with the rounds whose window overlaps the period. */
export interface ProcedureRounds {
  procedure: ScheduleSources['procedures'][number];
  schedule: Schedule;
  due: DueStatus;
  outcomes: RoundOutcome<RemoteRun>[];
  counts: RoundCounts;
  activeRun: RemoteRun | undefined;
}

export interface RoundSummary {
  totals: Omit<Overview, 'last_sync_at' | 'due_procedures'>;
  /** Most urgent first. */
  scheduledProcedures: ProcedureRounds[];
}

export async function computeRoundSummary(
  database: Queryable,
  siteId: string,
  period: Period,
  now: Date,
): Promise<RoundSummary> {
  const since = subHours(now, PERIOD_HOURS[period]);
  const [sources, runTotals] = await Promise.all([
    loadScheduleSources(database, siteId, { since, now }),
    getRunTotals(database, siteId, since),
  ]);
  const runsByProcedureId = groupRunsByProcedure(sources.runs);

  const scheduledProcedures = sources.procedures
    .flatMap((procedure) => {
      const { schedule } = procedure;
      const procedureRuns = runsByProcedureId.get(procedure.id) ?? [];
      const query = { procedure, site: sources.site, runs: procedureRuns, now };
      const due = getDueStatus(query);
      if (schedule === null || due === null) return [];
      const outcomes = getOutcomesSince(query, schedule, since);
      const [activeRun] = getActiveRuns(procedureRuns, now);
      return { procedure, schedule, due, outcomes, counts: countRounds(outcomes), activeRun };
    })
    .sort(
      (left, right) =>
        compareDueStatuses(left.due, right.due) ||
        left.procedure.code.localeCompare(right.procedure.code),
    );

  return {
    scheduledProcedures,
    totals: {
      ...runTotals,
      has_procedures: sources.procedures.length > 0,
      active_run_count: getActiveRuns(sources.runs, now).length,
      round_counts: countRounds(scheduledProcedures.flatMap(({ outcomes }) => outcomes)),
    },
  };
}

function getOutcomesSince(
  query: RoundQuery<RemoteRun>,
  schedule: Schedule,
  since: Date,
): RoundOutcome<RemoteRun>[] {
  const from = subMinutes(since, schedule.minutes_after);
  const to = addMinutes(query.now, schedule.minutes_before + 1);
  return getRoundOutcomes({ ...query, from, to }).filter(
    ({ opensAt, closesAt }) => closesAt >= since && opensAt <= query.now,
  );
}

function countRounds(outcomes: readonly { status: RoundStatus }[]): RoundCounts {
  const counts = { completed: 0, missed: 0, overdue: 0, due: 0, upcoming: 0 };
  for (const { status } of outcomes) counts[status] += 1;
  return { ...counts, completion_rate: getCompletionRate(outcomes) };
}

async function getRunTotals(
  database: Queryable,
  siteId: string,
  since: Date,
): Promise<Pick<Overview, 'completed_run_count' | 'unlock_count' | 'manual_unlock_count'>> {
  const isInPeriod = sql`(${gte(runs.started_at, since.toISOString())} or ${gte(runs.completed_at, since.toISOString())})`;
  const manualUnlocks = sql`jsonb_path_query_array(${runs.node_unlocks}, '$[*] ? (@.method == "manual")')`;
  const rows = await database
    .select({
      completed_run_count: sql`count(${runs.completed_at})`.mapWith(Number),
      unlock_count: sql`coalesce(sum(jsonb_array_length(${runs.node_unlocks})), 0)`.mapWith(Number),
      manual_unlock_count: sql`coalesce(sum(jsonb_array_length(${manualUnlocks})), 0)`.mapWith(
        Number,
      ),
    })
    .from(runs)
    .where(and(eq(runs.site_id, siteId), isInPeriod));
  return getOnlyRow(rows);
}
