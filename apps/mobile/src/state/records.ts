import type {
  LogUpload,
  NoteUpload,
  PhotoUpload,
  ResultUpload,
  RunUpload,
  WorkOrderUpload,
} from '@gaugewalk/domain';

import type { RecordType } from '../api/sync-api';
import type { ImageSize } from '../device/photos';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface SyncFields {
  id: string;
  revision: number;
  sync_state: SyncState;
  retry_count: number;
  /** The message of the latest failed upload. */
  sync_error: string | null;
  synced_at: string | null;
}

export type Run = RunUpload & SyncFields;
export type TaskResult = ResultUpload & SyncFields;
export type Note = NoteUpload & SyncFields;
export type LogEntry = LogUpload & SyncFields;
export type WorkOrder = WorkOrderUpload & SyncFields & { work_order_number: number | null };
export type Photo = PhotoUpload &
  SyncFields &
  ImageSize & { order: number; remote_key: string | null };

/** A queued `DELETE`. `id` is the id of the deleted record. */
export interface Deletion {
  id: string;
  type: RecordType;
}

/** A photo whose file was gone before it uploaded. Kept until the operator dismisses it. */
export interface MissingPhoto extends PhotoUpload {
  id: string;
}

/** What has been typed for a task and not yet saved as a result. */
export interface TaskInput {
  run_id: string;
  task_id: string;
  text: string;
  /** The id of the result that saving will create or change. */
  result_id: string;
  corrected_result_id: string | null;
}

export interface RunPosition {
  node_id: string;
  task_id: string;
}

export interface DraftFieldsByType {
  note: Pick<Note, 'parent_type' | 'parent_id' | 'text'>;
  log: Pick<LogEntry, 'category' | 'text' | 'asset_id' | 'corrected_log_id'>;
  work_order: Pick<WorkOrder, 'task_id' | 'result_id' | 'title' | 'description' | 'priority'> & {
    asset_id: string | null;
  };
}
export type DraftType = keyof DraftFieldsByType;

export interface DraftPhoto extends ImageSize {
  id: string;
}

/**
 * The content of an editor. It has the id of the record that saving will create or replace. Its
 * photos become `Photo` records only then, so they cannot upload earlier.
 */
export type Draft<Type extends DraftType = DraftType> = {
  [Key in Type]: {
    id: string;
    type: Key;
    fields: DraftFieldsByType[Key];
    photos: DraftPhoto[];
    /** The ids of the photos that have been copied into this draft. */
    copied_photo_ids?: string[];
    /** True once the operator has changed a field or a photo. */
    is_dirty: boolean;
    updated_at: string;
  };
}[Type];

export function createSyncFields(id: string): SyncFields {
  return {
    id,
    revision: 1,
    sync_state: 'pending',
    retry_count: 0,
    sync_error: null,
    synced_at: null,
  };
}

/** Applies `changes` as the next revision. A failed record stays failed until it is acknowledged. */
export function reviseRecord<Revised extends SyncFields>(
  record: Revised,
  changes: Partial<NoInfer<Revised>>,
): Revised {
  const sync_state = record.sync_state === 'failed' ? 'failed' : 'pending';
  return { ...record, ...changes, sync_state, synced_at: null, revision: record.revision + 1 };
}

export function isUnsynced(record: Pick<SyncFields, 'sync_state'>): boolean {
  return record.sync_state !== 'synced';
}

export function isRunOpen(run: Pick<Run, 'completed_at' | 'abandoned_at'>): boolean {
  return run.completed_at === null && run.abandoned_at === null;
}

export function isNodeUnlocked(run: Run | undefined, nodeId: string): boolean {
  return run?.node_unlocks.some((unlock) => unlock.node_id === nodeId) ?? false;
}

export function getProcedureKey(procedureId: string, version: number): string {
  return `${procedureId}:${version}`;
}

export function getTaskInputKey(runId: string, taskId: string): string {
  return `${runId}:${taskId}`;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
