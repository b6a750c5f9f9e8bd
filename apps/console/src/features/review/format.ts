import { formatDuration } from '@gaugewalk/domain';
import { MAX_OPEN_COUNT } from '@gaugewalk/domain/console/review';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export function formatOpenCount(count: number): string {
  return count >= MAX_OPEN_COUNT ? `${MAX_OPEN_COUNT - 1}+` : String(count);
}

/** Rounds down, so that 100% means all of them. */
export function formatPercentage(ratio: number): string {
  return `${Math.floor(Number((ratio * 100).toFixed(6)))}%`;
}

export function formatLastSync(lastSyncAt: string | null, nowMs: number): string {
  if (lastSyncAt === null) return 'no phone has synced yet';
  const ageMs = nowMs - Date.parse(lastSyncAt);
  if (ageMs < millisecondsInMinute) return 'last phone sync just now';
  const age =
    ageMs < millisecondsInDay ? formatDuration(ageMs) : formatDistanceStrict(lastSyncAt, nowMs);
  return `last phone sync ${age} ago`;
}
