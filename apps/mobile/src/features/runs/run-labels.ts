import {
  formatCount,
  formatDuration,
  formatRelativeTime,
  formatTimeOfDay,
  type ProgressCounts,
} from '@gaugewalk/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';

import type { Run, UnsavedInput } from '../../state';

export function countRecordedTasks({ doneCount, skippedCount }: ProgressCounts): number {
  return doneCount + skippedCount;
}

/** Returns `10 of 24 tasks`. */
export function formatTaskProgress(counts: ProgressCounts): string {
  return `${countRecordedTasks(counts)} of ${formatCount(counts.taskCount, 'task')}`;
}

/** Returns `06:21` for a run that started today, and otherwise `yesterday 22:10`. */
export function formatStartTime({ started_at }: Pick<Run, 'started_at'>, now: Date): string {
  const startedAt = new Date(started_at);
  return isSameDay(startedAt, now)
    ? formatTimeOfDay(startedAt)
    : formatRelativeTime(startedAt, now);
}

/** Returns `06:21–07:02 · 41 min`, or `started 06:21` for an open run. */
export function formatRunPeriod(
  run: Pick<Run, 'started_at' | 'completed_at' | 'abandoned_at'>,
  now: Date,
): string {
  const endedAt = run.completed_at ?? run.abandoned_at;
  if (endedAt === null) return `started ${formatStartTime(run, now)}`;
  const duration = formatDuration(Date.parse(endedAt) - Date.parse(run.started_at));
  const endTime = isSameMinute(endedAt, run.started_at)
    ? ''
    : `–${formatTimeOfDay(new Date(endedAt))}`;
  return `${formatStartTime(run, now)}${endTime} · ${duration}`;
}

/** Returns undefined when `unsavedInputs` is empty. */
export function describeDiscardedInputs(
  unsavedInputs: readonly UnsavedInput[],
): { title: string; message: string } | undefined {
  if (unsavedInputs.length === 0) return undefined;
  const prompts = unsavedInputs.map(({ task }) => `“${task.prompt}”`).join(' and ');
  return {
    title: `What you typed for ${prompts} will be lost`,
    message: `To keep it, tap Next on ${unsavedInputs.length === 1 ? 'that' : 'each'} task first.`,
  };
}
