import { formatCount } from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';
import { createSelector } from '@reduxjs/toolkit';

import {
  isUnsynced,
  type RootState,
  selectDeletionCount,
  selectFailedCount,
  selectIsConnected,
  selectIsSessionExpired,
  selectQuarantinedCount,
  selectSyncProgress,
  selectSyncTimes,
  selectUnsyncedCount,
  selectWaitingCount,
} from '../../state';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** The heading of the Sync screen. */
export const selectQueueSummary = createSelector(
  [selectUnsyncedCount, selectDeletionCount, selectQuarantinedCount],
  (unsyncedCount, deletionCount, quarantinedCount): SyncSummary => {
    if (unsyncedCount === 0 && deletionCount === 0) {
      // A quarantined row may be a record that was never sent.
      if (quarantinedCount > 0)
        return { label: 'Nothing waiting', icon: 'cloud-outline', tone: 'neutral' };
      return { label: 'Everything is sent', icon: 'cloud-check-outline', tone: 'success' };
    }
    const count =
      unsyncedCount > 0
        ? formatCount(unsyncedCount, 'item')
        : formatCount(deletionCount, 'deletion');
    return { label: `${count} waiting`, icon: 'cloud-upload-outline', tone: 'primary' };
  },
);

/** The sync status with the highest precedence. */
export const selectIndicatorSummary = createSelector(
  [
    selectIsSessionExpired,
    selectFailedCount,
    (state: RootState) => selectSyncProgress(state) !== null,
    selectWaitingCount,
    selectIsConnected,
    (state: RootState) => selectSyncTimes(state).last_sync_at !== null,
  ],
  (isExpired, failedCount, isSyncing, waitingCount, isConnected, hasSynced): SyncSummary => {
    if (isExpired) return { label: 'Sign in', icon: 'account-clock-outline', tone: 'warning' };
    if (failedCount > 0) {
      return { label: `${failedCount} failed`, icon: 'alert-circle-outline', tone: 'danger' };
    }
    if (isSyncing) return { label: 'Syncing', icon: 'sync', tone: 'primary' };
    if (waitingCount > 0) {
      const icon = isConnected ? 'cloud-upload-outline' : 'cloud-off-outline';
      return { label: `${waitingCount} queued`, icon, tone: 'warning' };
    }
    if (!isConnected) return { label: 'Offline', icon: 'cloud-off-outline', tone: 'neutral' };
    if (!hasSynced) return { label: 'Not synced', icon: 'cloud-outline', tone: 'neutral' };
    return { label: 'Synced', icon: 'cloud-check-outline', tone: 'success' };
  },
);

/** Names the unsent urgent requests and safety logs. Null when there are none. */
export const selectUnsentUrgentSubject = createSelector(
  [(state: RootState) => state.workOrders, (state: RootState) => state.logs],
  (workOrders, logs): string | null => {
    const urgentRequests = Object.values(workOrders).filter(
      (workOrder) => workOrder.priority === 'urgent' && isUnsynced(workOrder),
    );
    const safetyLogs = Object.values(logs).filter(
      (log) => log.category === 'safety' && isUnsynced(log),
    );
    if (urgentRequests.length + safetyLogs.length === 1) {
      return urgentRequests.length === 1 ? 'Your urgent request' : 'Your safety log';
    }
    const counts = [
      urgentRequests.length > 0 && formatCount(urgentRequests.length, 'urgent request'),
      safetyLogs.length > 0 && formatCount(safetyLogs.length, 'safety log'),
    ].filter(Boolean);
    return counts.length === 0 ? null : `What you reported (${counts.join(', ')})`;
  },
);
