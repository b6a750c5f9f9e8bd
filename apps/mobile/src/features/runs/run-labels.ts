import {
  formatCount,
  formatDuration,
  formatRelativeTime,
  formatTimeOfDay,
  type ProgressCounts,
} from '@gaugewalk/domain';
import { isSameDay } from 'date-fns/isSameDay';

import type { Run, UnsavedInput } from '../../state';

export function countRecordedTasks({ doneCount, skippedCount }: ProgressCounts): number {
  return doneCount + skippedCount;
}

/** Returns `10 of 24 tasks`. */
export function formatTaskProgress(counts: ProgressCounts): string {
  return `${countRecordedTasks(counts)} of ${formatCount(counts.taskCount, 'task')}`;
}

/** Returns `06:21` for a run that started today, and otherwise `yesterday 22:10`. */
export function formatStartTime({ started_at }: Run, now: Date): string {
  const startedAt = new Date(started_at);
  return isSameDay(startedAt, now)
    ? formatTimeOfDay(startedAt)
    : formatRelativeTime(startedAt, now);
}

/** Returns `06:21–07:02 · 41 min`, or `started 06:21` for an open run. */
export function formatRunPeriod(run: Run, now: Date): string {
  const endedAt = run.completed_at ?? run.abandoned_at;
  if (endedAt === null) return `started ${formatStartTime(run, now)}`;
  const duration = formatDuration(Date.parse(endedAt) - Date.parse(run.started_at));
  return `${formatStartTime(run, now)}–${formatTimeOfDay(new Date(endedAt))} · ${duration}`;
}

export function formatDiscardWarning({ task }: UnsavedInput): string {
  return `What you typed for “${task.prompt}” will be lost. To keep it, tap Next on that task first.`;
}
