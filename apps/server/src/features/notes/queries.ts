import type { Acknowledgement, NoteUpload } from '@gaugewalk/domain';

import type { Queryable } from '../../database/database';
import { deleteRecord } from '../records/delete-record';
import { markParentChanged } from '../records/parents';
import { storeRecord } from '../records/store-record';
import { isDeleted } from '../records/tombstones';
import type { UploadContext } from '../records/upload-context';

export async function storeNote(
  transaction: Queryable,
  context: UploadContext,
  upload: NoteUpload & { id: string },
): Promise<Acknowledgement> {
  const { author } = context;
  const { acknowledgement, row, replacedRow } = await storeRecord(transaction, context, {
    type: 'note',
    upload,
    deviceTime: upload.created_at,
  });
  if (row === undefined) return acknowledgement;

  if (await isDeleted(transaction, author, row.parent_type, row.parent_id)) {
    await deleteRecord(transaction, author, 'note', row.id);
  } else {
    await markParentChanged(transaction, author, row);
  }
  if (replacedRow !== undefined) await markParentChanged(transaction, author, replacedRow);
  return acknowledgement;
}
