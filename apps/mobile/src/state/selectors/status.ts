import type { Site, User } from '@gaugewalk/domain';

import type { RootState } from '../reducer';
import type { DownloadError, SyncOutcome, SyncProgress } from '../sync-status';
import type { SyncMetadata } from '../tables';

const INITIAL_SYNC_METADATA: SyncMetadata = {
  last_sync_at: null,
  last_upload_at: null,
  last_download_at: null,
  has_requested_download: false,
  is_session_expired: false,
  handled_quarantined_count: 0,
};

export function selectUser(state: RootState): User {
  return state.user;
}

export function selectSite(state: RootState): Site | null {
  return state.sites[state.user.site_id] ?? null;
}

export function selectQuarantinedCount(state: RootState): number {
  return state.quarantinedCount;
}

export function selectSyncMetadata(state: RootState): SyncMetadata {
  return state.metadata.sync ?? INITIAL_SYNC_METADATA;
}

export function selectSyncTimes(
  state: RootState,
): Pick<SyncMetadata, 'last_sync_at' | 'last_upload_at' | 'last_download_at'> {
  return selectSyncMetadata(state);
}

export function selectIsSessionExpired(state: RootState): boolean {
  return selectSyncMetadata(state).is_session_expired;
}

export function selectSyncProgress(state: RootState): SyncProgress | null {
  return state.syncStatus.progress;
}

export function selectSyncOutcome(state: RootState): SyncOutcome | null {
  return state.syncStatus.outcome;
}

export function selectDownloadErrors(state: RootState): DownloadError[] {
  return state.syncStatus.downloadErrors;
}

export function selectIsConnected(state: RootState): boolean {
  return state.syncStatus.isConnected;
}
