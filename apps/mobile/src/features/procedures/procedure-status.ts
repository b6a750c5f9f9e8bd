import {
  compareDueStatuses,
  type DueStatus,
  formatTimeOfDay,
  getActiveRuns,
  getDueStatus,
  groupRunsByProcedure,
  type Procedure,
  type Site,
  sortNewestFirst,
} from '@gaugewalk/domain';
import type { BadgeProps } from '@gaugewalk/ui';
import { startOfDay } from 'date-fns/startOfDay';

import { isRunOpen, type SiteRunView } from '../../state';

export type ProcedureFilter = 'all' | 'in_progress' | 'completed_today';

export interface ProcedureStatus {
  procedure: Procedure;
  /** The run that is open on this phone. */
  openRunId: string | undefined;
  /** The name of someone else who has the round in progress. */
  otherOperatorName: string | undefined;
  dueStatus: DueStatus | null;
  /** The latest completion today, by anyone. `operatorName` is undefined for the user's own. */
  todaysCompletion: { completedAt: Date; operatorName: string | undefined } | undefined;
}

interface StatusContext {
  site: Site | null;
  userId: string;
  now: Date;
}

/** `runs` are the procedure's runs, by anyone at the site. */
export function getProcedureStatus(
  procedure: Procedure,
  runs: readonly SiteRunView[],
  { site, userId, now }: StatusContext,
): ProcedureStatus {
  const dayStartMs = startOfDay(now).getTime();
  const [completedRun] = sortNewestFirst(
    runs.filter(
      ({ completed_at }) => completed_at !== null && Date.parse(completed_at) >= dayStartMs,
    ),
    (run) => run.completed_at ?? '',
  );
  return {
    procedure,
    openRunId: runs.find((run) => run.is_local && isRunOpen(run))?.id,
    otherOperatorName: getActiveRuns(runs, now).find((run) => run.user_id !== userId)?.display_name,
    dueStatus: site && getDueStatus({ procedure, site, runs, now }),
    todaysCompletion: completedRun?.completed_at
      ? {
          completedAt: new Date(completedRun.completed_at),
          operatorName: completedRun.user_id === userId ? undefined : completedRun.display_name,
        }
      : undefined,
  };
}

/** Sorts open runs first, then by urgency, and otherwise keeps the order of `procedures`. */
export function listProcedureStatuses(
  procedures: readonly Procedure[],
  siteRuns: readonly SiteRunView[],
  context: StatusContext,
): ProcedureStatus[] {
  const runsByProcedureId = groupRunsByProcedure(siteRuns);
  return procedures
    .map((procedure) =>
      getProcedureStatus(procedure, runsByProcedureId.get(procedure.id) ?? [], context),
    )
    .sort(
      (left, right) =>
        Number(right.openRunId !== undefined) - Number(left.openRunId !== undefined) ||
        compareDueStatuses(left.dueStatus, right.dueStatus),
    );
}

export function matchesFilter(status: ProcedureStatus, filter: ProcedureFilter): boolean {
  if (filter === 'completed_today') return status.todaysCompletion !== undefined;
  if (filter === 'in_progress') return (status.openRunId ?? status.otherOperatorName) !== undefined;
  return true;
}

export function getStatusBadge(
  { openRunId, otherOperatorName, dueStatus, todaysCompletion }: ProcedureStatus,
  filter: ProcedureFilter = 'all',
): BadgeProps {
  const completionBadge: BadgeProps | undefined = todaysCompletion && {
    label: `Done ${formatTimeOfDay(todaysCompletion.completedAt)}`,
    tone: 'success',
    icon: 'check',
  };
  if (completionBadge && filter === 'completed_today') return completionBadge;
  if (openRunId) return { label: 'In progress', tone: 'primary' };
  if (dueStatus?.status === 'overdue') return { label: dueStatus.label, tone: 'warning' };
  if (dueStatus?.status === 'due') return { label: dueStatus.label, icon: 'clock-outline' };
  if (completionBadge) return completionBadge;
  return { label: dueStatus?.label ?? (otherOperatorName ? 'Started' : 'Not started') };
}

export function formatOtherOperator(operatorName: string): string {
  return `${operatorName} has this in progress`;
}
