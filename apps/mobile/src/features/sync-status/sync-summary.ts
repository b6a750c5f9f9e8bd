import { formatCount } from '@gaugewalk/domain';
import type { BadgeProps } from '@gaugewalk/ui';
import { createSelector } from '@reduxjs/toolkit';

import {
  type RootState,
  selectDeletionCount,
  selectFailedCount,
  selectIsConnected,
  selectIsSessionExpired,
  selectQuarantinedCount,
  selectSyncOutcome,
  selectSyncProgress,
  selectSyncTimes,
  selectUnsyncedCount,
} from '../../state';

type SyncSummary = Required<Pick<BadgeProps, 'label' | 'icon' | 'tone'>>;

/** False without a network, and after a pass that got no response. */
export function selectIsServerReachable(state: RootState): boolean {
  return selectIsConnected(state) && selectSyncOutcome(state)?.status !== 'no_connection';
}

/** Until the first pass after a launch has ended, any earlier success counts. */
function selectHasLastPassSucceeded(state: RootState): boolean {
  const outcome = selectSyncOutcome(state);
  return outcome ? outcome.status === 'succeeded' : selectSyncTimes(state).last_sync_at !== null;
}

/** A queued deletion is not counted as unsynced work, but the server does not have it yet. */
function selectIsUpToDate(state: RootState): boolean {
  return selectHasLastPassSucceeded(state) && selectDeletionCount(state) === 0;
}

/** The heading of the Sync screen. */
export const selectQueueSummary = createSelector(
  [selectUnsyncedCount, selectDeletionCount, selectQuarantinedCount],
  (unsyncedCount, deletionCount, quarantinedCount): SyncSummary => {
    if (unsyncedCount === 0 && deletionCount === 0) {
      // A quarantined row may be a record that was never sent.
      if (quarantinedCount > 0) {
        return { label: 'Nothing waiting', icon: 'cloud-outline', tone: 'neutral' };
      }
      return { label: 'Everything is sent', icon: 'cloud-check-outline', tone: 'success' };
    }
    const countLabel =
      unsyncedCount > 0
        ? formatCount(unsyncedCount, 'item')
        : formatCount(deletionCount, 'deletion');
    return { label: `${countLabel} waiting`, icon: 'cloud-upload-outline', tone: 'primary' };
  },
);

/** The sync status with the highest precedence. */
export const selectIndicatorSummary = createSelector(
  [
    selectIsSessionExpired,
    selectFailedCount,
    (state: RootState) => selectSyncProgress(state) !== null,
    selectUnsyncedCount,
    selectIsServerReachable,
    selectIsUpToDate,
  ],
  (isExpired, failedCount, isSyncing, unsyncedCount, isReachable, isUpToDate): SyncSummary => {
    if (isExpired) return { label: 'Sign in', icon: 'account-clock-outline', tone: 'warning' };
    if (failedCount > 0) {
      return { label: `${failedCount} failed`, icon: 'alert-circle-outline', tone: 'danger' };
    }
    if (isSyncing) return { label: 'Syncing', icon: 'sync', tone: 'primary' };
    if (unsyncedCount > 0) {
      const icon = isReachable ? 'cloud-upload-outline' : 'cloud-off-outline';
      return { label: `${unsyncedCount} queued`, icon, tone: 'warning' };
    }
    if (!isReachable) return { label: 'Offline', icon: 'cloud-off-outline', tone: 'neutral' };
    if (!isUpToDate) return { label: 'Not synced', icon: 'cloud-outline', tone: 'neutral' };
    return { label: 'Synced', icon: 'cloud-check-outline', tone: 'success' };
  },
);
