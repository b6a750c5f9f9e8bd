import type { RecordType } from '../api/sync-api';
import { reviseRecord, type Photo, type WorkOrder } from '../state/records';
import { getRecord, RECORD_TABLE_NAMES, type LocalRecord } from '../state/tables';
import type { Transaction } from '../state/transaction';

const MAX_RETRY_COUNT = 5;

export type ServerFields = Partial<
  Pick<Photo, 'remote_key'> & Pick<WorkOrder, 'work_order_number'>
>;

/** Only the revision that was sent is synced: a record edited in flight stays pending. */
export function markSynced(
  transaction: Transaction,
  type: RecordType,
  sentRecord: LocalRecord,
  serverFields: ServerFields = {},
): void {
  const record = getRecord(transaction.state, type, sentRecord.id);
  if (!record) return;

  const isCurrent = record.revision === sentRecord.revision;
  transaction.put(RECORD_TABLE_NAMES[type], record.id, {
    ...record,
    ...serverFields,
    sync_state: isCurrent ? 'synced' : 'pending',
    synced_at: isCurrent ? transaction.now : null,
    retry_count: 0,
    sync_error: null,
  });
}

export function markFailure(
  transaction: Transaction,
  type: RecordType,
  id: string,
  message: string,
): void {
  const record = getRecord(transaction.state, type, id);
  if (!record) return;

  const retryCount = record.retry_count + 1;
  transaction.put(RECORD_TABLE_NAMES[type], id, {
    ...record,
    sync_state: retryCount >= MAX_RETRY_COUNT ? 'failed' : 'pending',
    retry_count: retryCount,
    sync_error: message,
  });
}

/** Reports a photo whose file is gone, and lets its parent upload without it. */
export function dropMissingPhoto(transaction: Transaction, id: string): void {
  const { state } = transaction;
  const photo = state.photos[id];
  if (!photo) return;

  const { parent_type, parent_id } = photo;
  transaction.remove('photos', id);
  transaction.put('missingPhotos', id, { id, parent_type, parent_id });

  const parent = getRecord(state, parent_type, parent_id);
  if (parent) {
    const revisedParent = reviseRecord(parent, { photo_count: parent.photo_count - 1 });
    transaction.put(RECORD_TABLE_NAMES[parent_type], parent_id, revisedParent);
  }
  const draft = state.drafts[parent_id];
  if (draft) {
    const photos = draft.photos.filter((draftPhoto) => draftPhoto.id !== id);
    transaction.put('drafts', parent_id, { ...draft, photos });
  }
}
