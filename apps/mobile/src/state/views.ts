import type {
  HistoryItem,
  RemoteLog,
  RemoteNote,
  RemoteRun,
  RemoteWorkOrder,
  ReviewStatus,
} from '@gaugewalk/domain';

import type { RecordType } from '../api/sync-api';
import type { Run, SyncFields } from './records';

// A view merges this phone's record with its downloaded copy. A downloaded record is `synced`.
type SyncView = Pick<SyncFields, 'sync_state' | 'sync_error'>;

export type NoteView = RemoteNote & SyncView;
export type LogView = RemoteLog & SyncView;
export type HistoryView = Omit<HistoryItem, 'notes'> & SyncView & { notes: NoteView[] };

export interface WorkOrderView
  extends Omit<RemoteWorkOrder, 'work_order_number' | 'review_status' | 'notes'>, SyncView {
  status: 'queued' | 'submitted' | 'failed';
  work_order_number: number | null;
  /** Null until the request is submitted. */
  review_status: ReviewStatus | null;
  notes: NoteView[];
  uploaded_photo_count: number;
}

export type RunStatus = 'in_progress' | 'completed' | 'uploaded' | 'abandoned';
export type RunView = Run & { status: RunStatus };

/** Any operator's run. `is_local` is true when this phone holds its results. */
export type SiteRunView = RemoteRun & { is_local: boolean };

export type QueueItemTarget =
  | { screen: 'task'; runId: string; nodeId: string; taskId: string }
  | { screen: 'run'; runId: string }
  | { screen: 'log'; logId: string }
  | { screen: 'work_order'; workOrderId: string };

export interface QueueItem extends SyncView, Pick<SyncFields, 'id' | 'retry_count'> {
  type: RecordType;
  title: string;
  subtitle: string;
  /** Where the operator can open the item. */
  target: QueueItemTarget | null;
}
