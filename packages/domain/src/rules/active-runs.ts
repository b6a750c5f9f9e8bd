import { millisecondsInHour } from 'date-fns/constants';

import type { RemoteRun } from '../schemas/downloads';
import { groupByKey, sortNewestFirst } from './collections';

/** A run that has been open for longer than a shift is stale. */
const MAX_ACTIVE_RUN_AGE_MS = 12 * millisecondsInHour;

/** Returns the runs that have not ended and are not stale, newest first. */
export function getActiveRuns<
  Run extends Pick<RemoteRun, 'started_at' | 'completed_at' | 'abandoned_at'>,
>(runs: readonly Run[], now: Date): Run[] {
  const activeRuns = runs.filter(
    (run) =>
      run.completed_at === null &&
      run.abandoned_at === null &&
      now.getTime() - Date.parse(run.started_at) <= MAX_ACTIVE_RUN_AGE_MS,
  );
  return sortNewestFirst(activeRuns, (run) => run.started_at);
}

export function groupRunsByProcedure<Run extends Pick<RemoteRun, 'procedure_id'>>(
  runs: readonly Run[],
): Map<string, Run[]> {
  return groupByKey(runs, (run) => run.procedure_id);
}
