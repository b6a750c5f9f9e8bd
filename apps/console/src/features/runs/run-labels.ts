import { formatDuration, type UnlockMethod } from '@gaugewalk/domain';
import type { RunHeader, RunStatus } from '@gaugewalk/domain/console/runs';

export const RUN_STATUS_LABELS: Record<RunStatus, string> = {
  completed: 'Completed',
  in_progress: 'In progress',
  abandoned: 'Abandoned',
  awaited: 'Still arriving',
};

export const UNLOCK_PHRASES: Record<UnlockMethod, string> = {
  camera: 'unlocked by camera',
  peripheral: 'unlocked by handheld scanner',
  manual: 'tag typed by hand',
};

/** Null while the run is open, and when a wrong clock puts its end before its start. */
export function formatRunDuration(
  run: Pick<RunHeader, 'started_at' | 'completed_at' | 'abandoned_at'>,
): string | null {
  const endedAt = run.completed_at ?? run.abandoned_at;
  if (endedAt === null || endedAt < run.started_at) return null;
  return formatDuration(Date.parse(endedAt) - Date.parse(run.started_at));
}
