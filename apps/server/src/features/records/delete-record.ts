import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { notes, photos, tombstones, type UploadedRecordType } from '../../database/schema';
import { writeAuditEntry } from '../audit/queries';
import { markOldestHistoryItemChanged } from '../history/oldest-item';
import { photoMetadataColumns } from '../photos/columns';
import { refreshDerivedColumns } from '../results/derived-columns';
import { markParentChanged } from './parents';
import { assertAuthorship } from './revisions';
import { RECORD_TABLES } from './tables';
import type { Author } from './upload-context';

/**
 * Replaces a record, its notes and its photos with tombstones, whether or not it has arrived.
 * The caller holds the author's exclusive lock, and must roll back if this throws.
 */
export async function deleteRecord(
  transaction: Queryable,
  author: Author,
  type: UploadedRecordType,
  id: string,
): Promise<void> {
  const [row] =
    type === 'photo'
      ? await transaction.delete(photos).where(eq(photos.id, id)).returning(photoMetadataColumns)
      : await transaction
          .delete(RECORD_TABLES[type])
          .where(eq(RECORD_TABLES[type].id, id))
          .returning();

  if (row !== undefined) {
    assertAuthorship(row, author);
    await writeAuditEntry(transaction, author, {
      action: 'deleted',
      record_type: type,
      record_id: id,
      old_content: row,
    });
    if ('parent_id' in row) await markParentChanged(transaction, author, row);
    if ('run_id' in row) {
      await refreshDerivedColumns(transaction, author, [row]);
      await markOldestHistoryItemChanged(transaction, row.task_id);
    }
  }

  await transaction
    .insert(tombstones)
    .values({
      id,
      record_type: type,
      site_id: author.site_id,
      user_id: author.id,
      was_stored: row !== undefined,
    })
    .onConflictDoNothing();
  await deleteAttachments(transaction, author, type, id);
}

const ATTACHMENT_TABLES = [
  ['note', notes],
  ['photo', photos],
] as const;

async function deleteAttachments(
  transaction: Queryable,
  author: Author,
  parentType: UploadedRecordType,
  parentId: string,
): Promise<void> {
  for (const [type, table] of ATTACHMENT_TABLES) {
    const attachments = await transaction
      .select({ id: table.id, parent_type: table.parent_type })
      .from(table)
      .where(and(eq(table.parent_id, parentId), eq(table.user_id, author.id)));
    for (const attachment of attachments) {
      if (attachment.parent_type !== parentType) continue;
      await deleteRecord(transaction, author, type, attachment.id);
    }
  }
}
