import { formatCount, formatRelativeTime } from '@gaugewalk/domain';
import type { IconName } from '@gaugewalk/ui';

import { isServerMessage, type RecordType } from '../../api/sync-api';
import type { DownloadError, SyncProgress } from '../../state';

export const RECORD_TYPE_LABELS: Record<
  RecordType,
  { singular: string; plural: string; icon: IconName }
> = {
  photo: { singular: 'Photo', plural: 'Photos', icon: 'image-outline' },
  note: { singular: 'Note', plural: 'Notes', icon: 'note-text-outline' },
  result: { singular: 'Result', plural: 'Results', icon: 'gauge' },
  log: { singular: 'Log', plural: 'Logs', icon: 'notebook-outline' },
  work_order: { singular: 'Request', plural: 'Work order requests', icon: 'wrench-outline' },
  run: { singular: 'Run', plural: 'Runs', icon: 'clipboard-check-outline' },
};

export const RESOURCE_LABELS: Record<DownloadError['resource'], string> = {
  site: 'Site details',
  procedures: 'Procedures',
  assets: 'Assets',
  'work-orders': 'Requests',
  logs: 'Logs',
  runs: 'Runs',
  history: 'Task history',
};

export function formatProgress(progress: SyncProgress): string {
  const { phase, resource, completedCount, totalCount } = progress;
  if (phase === 'download') {
    return resource ? `Downloading ${RESOURCE_LABELS[resource].toLowerCase()}` : 'Downloading';
  }
  if (phase === 'upload' && totalCount > 0) {
    return `Sending ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`;
  }
  return 'Connecting to the server';
}

export function formatLastSync(lastSyncAt: string | null, now: Date): string {
  return lastSyncAt
    ? `Last synced ${formatRelativeTime(new Date(lastSyncAt), now)}`
    : 'Not synced on this phone yet';
}

/** Returns `tried once` or `tried 3 times`. */
export function formatAttempts(retryCount: number): string {
  return `tried ${retryCount === 1 ? 'once' : formatCount(retryCount, 'time')}`;
}

export function formatUploadError(message: string): string {
  return isServerMessage(message) ? `The server said: ${message}` : message;
}
