import {
  listOccurrences,
  type Occurrence,
  type ScheduledProcedure,
  type TimeRange,
} from './occurrences';
import type { SiteTimeZone } from './site-time';

export type RoundStatus = 'upcoming' | 'due' | 'overdue' | 'missed' | 'completed';

export interface CompletableRun {
  completed_at: string | null;
}

export interface RoundOutcome<Run> extends Occurrence {
  status: RoundStatus;
  /** The first run that was completed within the window. */
  run: Run | null;
}

export interface RoundQuery<Run> {
  procedure: ScheduledProcedure;
  site: SiteTimeZone;
  /** The runs of `procedure` by any user, in any order. */
  runs: readonly Run[];
  now: Date;
}

/** Returns the outcome of each occurrence with `from <= dueAt < to`, in ascending order. */
export function getRoundOutcomes<Run extends CompletableRun>({
  procedure,
  site,
  runs,
  now,
  from,
  to,
}: RoundQuery<Run> & TimeRange): RoundOutcome<Run>[] {
  const completions = runs
    .flatMap((run) =>
      run.completed_at === null ? [] : { run, completedMs: Date.parse(run.completed_at) },
    )
    .sort((left, right) => left.completedMs - right.completedMs);
  let completionIndex = 0;

  return listOccurrences(procedure, site, { from, to }).map((occurrence) => {
    let completion = completions[completionIndex];
    while (completion && completion.completedMs < occurrence.opensAt.getTime()) {
      completionIndex += 1;
      completion = completions[completionIndex];
    }
    if (completion && completion.completedMs <= occurrence.closesAt.getTime()) {
      return { ...occurrence, status: 'completed', run: completion.run };
    }
    const status = now > occurrence.closesAt ? 'missed' : getPendingStatus(occurrence, now);
    return { ...occurrence, status, run: null };
  });
}

/** The status of an occurrence that has no run and whose window has not closed. */
export function getPendingStatus(
  { opensAt, dueAt }: Occurrence,
  now: Date,
): 'upcoming' | 'due' | 'overdue' {
  if (now < opensAt) return 'upcoming';
  return now > dueAt ? 'overdue' : 'due';
}

/** Returns completed / (completed + missed), or null when no round has either status. */
export function getCompletionRate(outcomes: readonly { status: RoundStatus }[]): number | null {
  const completedCount = outcomes.filter(({ status }) => status === 'completed').length;
  const missedCount = outcomes.filter(({ status }) => status === 'missed').length;
  const totalCount = completedCount + missedCount;
  return totalCount === 0 ? null : completedCount / totalCount;
}
