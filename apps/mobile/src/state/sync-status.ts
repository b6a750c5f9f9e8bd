import type { DownloadResource } from '../api/sync-api';

export type SyncTrigger = 'sync_now' | 'download_latest' | 'retry' | 'automatic';

export interface SyncProgress {
  trigger: SyncTrigger;
  phase: 'connecting' | 'upload' | 'download';
  /** Set in the download phase. */
  resource: DownloadResource | null;
  /** Counts records in the upload phase, and resources in the download phase. */
  completedCount: number;
  totalCount: number;
}

export interface SyncOutcome {
  trigger: SyncTrigger;
  status:
    | 'succeeded'
    | 'incomplete'
    | 'no_connection'
    | 'session_expired'
    | 'server_changed'
    | 'storage_failure';
  /** For the operator. Null on success. */
  message: string | null;
  uploadedCount: number;
  failedCount: number;
  updatedProcedureCount: number;
}

export interface DownloadError {
  resource: DownloadResource | 'site';
  message: string;
}

export interface SyncStatus {
  progress: SyncProgress | null;
  outcome: SyncOutcome | null;
  downloadErrors: DownloadError[];
  isConnected: boolean;
  /** Rises whenever the history cache changes. */
  historyRevision: number;
  /** Rises whenever a command asks for an automatic pass. */
  passRequestCount: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  progress: null,
  outcome: null,
  downloadErrors: [],
  isConnected: true,
  historyRevision: 0,
  passRequestCount: 0,
};
