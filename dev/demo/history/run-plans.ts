import { listOccurrences, type Occurrence, type Procedure, type User } from '@gaugewalk/domain';

import { defineSchedule } from '../catalogue/builders';
import {
  BOILER_LOG,
  COMPRESSOR_ROUND,
  COOLING_TOWER_ROUND,
  PUMP_ROUND,
} from '../catalogue/shift-rounds';
import { getDemoRandom } from '../demo-id';
import {
  DAY_MS,
  formatTimestamp,
  getOperatorOnShift,
  HISTORY_DAYS,
  HOUR_MS,
  MINUTE_MS,
  type HistoryContext,
} from './context';

const MISSED_ROUND_PROBABILITY = 0.04;
const MIN_RANDOM_MISS_AGE_MS = 2 * DAY_MS;
const MAX_START_DELAY_MS = 30 * MINUTE_MS;
const DURATION_PER_NODE_MS = 5 * MINUTE_MS;

/** The start times of runs of procedures that have no schedule. */
const UNSCHEDULED_RUN_TIMES = defineSchedule(['13:00'], [0, 120], [1, 3, 5]);

export interface RunPlan {
  /** The version that was current when the run started. */
  procedure: Procedure;
  operator: User;
  startedMs: number;
  /** The time of the last activity. */
  endedMs: number;
  visitedNodeCount: number;
  /** Null for a run in progress. 0 is the procedure's latest completed run. */
  runsAgo: number | null;
}

/** Plans the runs of one procedure, oldest first. `procedure` is its latest version. */
export function planRuns(context: HistoryContext, procedure: Procedure): RunPlan[] {
  const durationMs = procedure.nodes.length * DURATION_PER_NODE_MS;
  const startTimesMs = getStartTimes(context, procedure, durationMs);

  const completedRuns = startTimesMs.map((startedMs, index) => {
    const version = getVersionAt(context, procedure, startedMs);
    return {
      procedure: version,
      operator: getOperatorOnShift(context, startedMs),
      startedMs,
      endedMs: startedMs + durationMs,
      visitedNodeCount: version.nodes.length,
      runsAgo: startTimesMs.length - 1 - index,
    };
  });
  if (procedure.id !== BOILER_LOG.id) return completedRuns;

  const endedMs = context.now.getTime() - 2 * MINUTE_MS;
  const startedMs = endedMs - 2 * DURATION_PER_NODE_MS;
  const operator = context.nightOperator;
  return [
    ...completedRuns,
    { procedure, operator, startedMs, endedMs, visitedNodeCount: 2, runsAgo: null },
  ];
}

function getStartTimes(
  { site, now }: HistoryContext,
  procedure: Procedure,
  durationMs: number,
): number[] {
  const nowMs = now.getTime();
  const occurrences = listOccurrences(
    { ...procedure, schedule: procedure.schedule ?? UNSCHEDULED_RUN_TIMES },
    site,
    { from: new Date(nowMs - HISTORY_DAYS * DAY_MS), to: new Date(nowMs + DAY_MS) },
  );
  const closedRounds = occurrences.filter(({ closesAt }) => closesAt < now);
  const openRound = occurrences.find(({ opensAt, closesAt }) => opensAt <= now && now <= closesAt);

  // The latest cooling tower round is always missed, so that the handover shows one.
  const startTimesMs = (
    procedure.id === COOLING_TOWER_ROUND.id ? closedRounds.slice(0, -1) : closedRounds
  )
    .filter((round) => !isMissedAtRandom(procedure, round, nowMs))
    .map((round) => getUsualStartMs(procedure, round));

  if (!openRound || procedure.id === PUMP_ROUND.id || procedure.id === BOILER_LOG.id)
    return startTimesMs;
  const usualStartMs = getUsualStartMs(procedure, openRound);
  if (usualStartMs + durationMs <= nowMs) return [...startTimesMs, usualStartMs];
  if (procedure.id !== COMPRESSOR_ROUND.id) return startTimesMs;

  // The current compressor round is always completed, so its run starts early.
  const earlyCompletionMs = Math.max(openRound.opensAt.getTime(), nowMs - HOUR_MS);
  return [...startTimesMs, earlyCompletionMs - durationMs];
}

function isMissedAtRandom(procedure: Procedure, { dueAt }: Occurrence, nowMs: number): boolean {
  return (
    nowMs - dueAt.getTime() > MIN_RANDOM_MISS_AGE_MS &&
    getDemoRandom(procedure.id, dueAt.getTime(), 'missed') < MISSED_ROUND_PROBABILITY
  );
}

function getUsualStartMs(procedure: Procedure, { dueAt }: Occurrence): number {
  return (
    dueAt.getTime() +
    Math.round(getDemoRandom(procedure.id, dueAt.getTime(), 'delay') * MAX_START_DELAY_MS)
  );
}

function getVersionAt(context: HistoryContext, procedure: Procedure, timeMs: number): Procedure {
  const timestamp = formatTimestamp(timeMs);
  const version = context.procedureVersions.findLast(
    ({ id, published_at }) => id === procedure.id && published_at <= timestamp,
  );
  if (!version) throw new Error(`No version of ${procedure.code} was published by ${timestamp}.`);
  return version;
}
