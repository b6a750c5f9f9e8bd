import {
  type Acknowledgement,
  groupByKey,
  type NoteParentType,
  type NoteUpload,
  type RemoteNote,
} from '@gaugewalk/domain';
import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { notes } from '../../database/schema';
import { attachPhotoIds } from '../photos/queries';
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

/** Adds to each parent its author's notes, oldest first. */
export async function attachNotes<Parent extends { id: string; user_id: string }>(
  database: Queryable,
  parentType: NoteParentType,
  parents: readonly Parent[],
): Promise<(Parent & { notes: (RemoteNote & { photo_count: number })[] })[]> {
  const parentIds = parents.map((parent) => parent.id);
  const rows = await database
    .select()
    .from(notes)
    .where(and(matchAnyId(notes.parent_id, parentIds), eq(notes.parent_type, parentType)))
    .orderBy(notes.created_at, notes.id);
  const notesByParent = groupByKey(
    await attachPhotoIds(database, 'note', rows),
    (note) => note.parent_id + note.user_id,
  );
  return parents.map((parent) => ({
    ...parent,
    notes: notesByParent.get(parent.id + parent.user_id) ?? [],
  }));
}
