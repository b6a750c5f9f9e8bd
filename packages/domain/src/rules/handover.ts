import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  OPEN_REVIEW_STATUSES,
  type HistoryItem,
  type RemoteLog,
  type RemoteRun,
  type RemoteWorkOrder,
} from '../schemas/downloads';
import type { Procedure } from '../schemas/procedure';
import { groupRunsByProcedure } from './active-runs';
import { indexById, sortNewestFirst } from './collections';
import {
  getHandoverResults,
  summarizeProcedure,
  type HandoverResults,
  type ProcedureSummary,
} from './handover-results';
import { getRoundOutcomes } from './round-outcomes';
import type { SiteTimeZone } from './site-time';

export const HANDOVER_HOURS = 12;

interface HandoverSources<Result, Run, WorkOrder, Log> {
  site: SiteTimeZone;
  now: Date;
  /** May hold several versions of a procedure. */
  procedures: readonly Procedure[];
  historyItems: readonly Result[];
  runs: readonly Run[];
  workOrders: readonly WorkOrder[];
  logs: readonly Log[];
}

interface MissedRound {
  procedure: ProcedureSummary;
  dueAt: Date;
}

/** Each section is sorted newest first. */
export interface Handover<
  Result = HistoryItem,
  Run = RemoteRun,
  WorkOrder = RemoteWorkOrder,
  Log = RemoteLog,
> extends HandoverResults<Result> {
  since: Date;
  /** Runs that are still open, whatever their age, or were abandoned in the period. */
  unfinishedRuns: { procedure: ProcedureSummary; run: Run }[];
  /** Rounds whose window closed in the period. */
  missedRounds: MissedRound[];
  /** Open urgent requests, then open high ones, whatever their age. */
  workOrders: WorkOrder[];
  logs: Log[];
}

type HandoverRun = Pick<RemoteRun, 'procedure_id' | 'started_at' | 'completed_at' | 'abandoned_at'>;
type HandoverWorkOrder = Pick<RemoteWorkOrder, 'priority' | 'review_status' | 'created_at'>;
type HandoverLog = Pick<RemoteLog, 'id' | 'category' | 'corrected_log_id' | 'created_at'>;

/** Collects what the next shift needs to know from the last `HANDOVER_HOURS`. */
export function buildHandover<
  Result extends HistoryItem,
  Run extends HandoverRun,
  WorkOrder extends HandoverWorkOrder,
  Log extends HandoverLog,
>(sources: HandoverSources<Result, Run, WorkOrder, Log>): Handover<Result, Run, WorkOrder, Log> {
  const since = new Date(sources.now.getTime() - HANDOVER_HOURS * millisecondsInHour);
  const ascendingVersions = [...sources.procedures].sort(
    (left, right) => left.version - right.version,
  );
  const latestProcedures = indexById(ascendingVersions);

  return {
    since,
    ...getHandoverResults(ascendingVersions, sources.historyItems, since),
    unfinishedRuns: getUnfinishedRuns(sources.runs, since).flatMap((run) => {
      const procedure = latestProcedures.get(run.procedure_id);
      return procedure ? { procedure: summarizeProcedure(procedure), run } : [];
    }),
    missedRounds: getMissedRounds([...latestProcedures.values()], sources, since),
    workOrders: getPriorityWorkOrders(sources.workOrders),
    logs: getShiftAndSafetyLogs(sources.logs, since),
  };
}

function getUnfinishedRuns<Run extends HandoverRun>(runs: readonly Run[], since: Date): Run[] {
  const unfinishedRuns = runs.filter(
    (run) =>
      run.completed_at === null &&
      (run.abandoned_at === null || new Date(run.abandoned_at) >= since),
  );
  return sortNewestFirst(unfinishedRuns, (run) => run.started_at);
}

function getMissedRounds(
  procedures: readonly Procedure[],
  { site, now, runs }: { site: SiteTimeZone; now: Date; runs: readonly HandoverRun[] },
  since: Date,
): MissedRound[] {
  const runsByProcedureId = groupRunsByProcedure(runs);
  return procedures
    .flatMap((procedure) => {
      const afterMs = (procedure.schedule?.minutes_after ?? 0) * millisecondsInMinute;
      const from = new Date(since.getTime() - afterMs);
      const procedureRuns = runsByProcedureId.get(procedure.id) ?? [];
      return getRoundOutcomes({ procedure, site, runs: procedureRuns, now, from, to: now })
        .filter(({ status, closesAt }) => status === 'missed' && closesAt >= since)
        .map(({ dueAt }) => ({ procedure: summarizeProcedure(procedure), dueAt }));
    })
    .sort((left, right) => right.dueAt.getTime() - left.dueAt.getTime());
}

function getPriorityWorkOrders<WorkOrder extends HandoverWorkOrder>(
  workOrders: readonly WorkOrder[],
): WorkOrder[] {
  const openWorkOrders = sortNewestFirst(
    workOrders.filter((workOrder) => OPEN_REVIEW_STATUSES.includes(workOrder.review_status)),
    (workOrder) => workOrder.created_at,
  );
  return ['urgent', 'high'].flatMap((priority) =>
    openWorkOrders.filter((workOrder) => workOrder.priority === priority),
  );
}

function getShiftAndSafetyLogs<Log extends HandoverLog>(logs: readonly Log[], since: Date): Log[] {
  const correctedIds = new Set(logs.map((log) => log.corrected_log_id));
  const currentLogs = logs.filter(
    (log) =>
      (log.category === 'shift' || log.category === 'safety') &&
      !correctedIds.has(log.id) &&
      new Date(log.created_at) >= since,
  );
  return sortNewestFirst(currentLogs, (log) => log.created_at);
}
