import { formatDueLabel } from '../display/schedules';
import { iterateOccurrences, type Occurrence } from './occurrences';
import { getPendingStatus, type CompletableRun, type RoundQuery } from './round-outcomes';

export interface DueStatus {
  status: 'overdue' | 'due' | 'upcoming';
  dueAt: Date;
  /** `Overdue`, `Due 08:00` or `Due Sun 17`. */
  label: string;
  /** True while the window of a completed round is open. `dueAt` is then the next round. */
  isCurrentRoundCompleted: boolean;
}

const URGENCY_RANKS: Record<DueStatus['status'], number> = { overdue: 0, due: 1, upcoming: 2 };

/** Describes the first round that can still be completed, or returns null without a schedule. */
export function getDueStatus({
  procedure,
  site,
  runs,
  now,
}: RoundQuery<CompletableRun>): DueStatus | null {
  let isCurrentRoundCompleted = false;
  for (const occurrence of iterateOccurrences(procedure, site, now)) {
    if (runs.some((run) => isCompletedWithin(run, occurrence))) {
      isCurrentRoundCompleted ||= occurrence.opensAt <= now;
      continue;
    }
    const { dueAt } = occurrence;
    const status = getPendingStatus(occurrence, now);
    const label = status === 'overdue' ? 'Overdue' : formatDueLabel(site, dueAt, now);
    return { status, dueAt, label, isCurrentRoundCompleted };
  }
  return null;
}

/** Sorts overdue, due, upcoming and unscheduled in that order, each by ascending `dueAt`. */
export function compareDueStatuses(left: DueStatus | null, right: DueStatus | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return (
    URGENCY_RANKS[left.status] - URGENCY_RANKS[right.status] ||
    left.dueAt.getTime() - right.dueAt.getTime()
  );
}

function isCompletedWithin({ completed_at }: CompletableRun, occurrence: Occurrence): boolean {
  if (completed_at === null) return false;
  const completedMs = Date.parse(completed_at);
  return (
    completedMs >= occurrence.opensAt.getTime() && completedMs <= occurrence.closesAt.getTime()
  );
}
