import type { Acknowledgement } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { createApiError } from '../../errors';
import { writeAuditEntry } from '../audit/queries';
import { isNewerRevision } from './revisions';
import { type JsonRecordType, RECORD_TABLES, type RecordTable, type StoredRecord } from './tables';
import { isDeleted } from './tombstones';
import { isClockWrong, type UploadContext } from './upload-context';

interface RecordUpload<Type extends JsonRecordType> {
  type: Type;
  upload: Acknowledgement & Partial<StoredRecord<Type>>;
  /** The record's own time on the device. */
  deviceTime: string;
  /** Runs only if the upload is to be written. It may refuse it, or return further columns. */
  prepareWrite?: (
    stored: StoredRecord<Type> | undefined,
  ) => Promise<Partial<StoredRecord<Type>> | void>;
}

interface StoreOutcome<Type extends JsonRecordType> {
  acknowledgement: Acknowledgement;
  /** The row as it is now. Undefined if the record was deleted. */
  row?: StoredRecord<Type>;
  /** The row as it was before a higher revision replaced it. */
  replacedRow?: StoredRecord<Type>;
}

/** Applies the revision rules to one upload. The caller holds the author's exclusive lock. */
export async function storeRecord<Type extends JsonRecordType>(
  transaction: Queryable,
  context: UploadContext,
  { type, upload, deviceTime, prepareWrite }: RecordUpload<Type>,
): Promise<StoreOutcome<Type>> {
  const { author } = context;
  const { id, revision } = upload;
  if (await isDeleted(transaction, author, type, id)) return { acknowledgement: { id, revision } };

  // Drizzle cannot infer rows from a table that `Type` selects, hence the type assertions.
  const table: RecordTable = RECORD_TABLES[type];
  const [stored] = (await transaction
    .select()
    .from(table)
    .where(eq(table.id, id))
    .for('update')) as StoredRecord<Type>[];
  if (stored !== undefined && !isNewerRevision(upload, stored, author)) {
    return { acknowledgement: { id, revision: stored.revision }, row: stored };
  }

  const values = {
    ...upload,
    ...(await prepareWrite?.(stored)),
    site_id: author.site_id,
    user_id: author.id,
    received_at: context.receivedAt.toISOString(),
    clock_wrong: stored?.clock_wrong || isClockWrong(context, deviceTime),
  } as RecordTable['$inferInsert'];
  const write =
    stored === undefined
      ? transaction
          .insert(table)
          .values(values)
          .onConflictDoNothing({ target: table.id })
          .returning()
      : transaction.update(table).set(values).where(eq(table.id, id)).returning();
  const [row] = (await write) as StoredRecord<Type>[];
  if (row === undefined) throw createApiError('not_author', `Another user stored id ${id} first`);

  if (stored !== undefined) {
    await writeAuditEntry(transaction, author, {
      action: 'replaced',
      record_type: type,
      record_id: id,
      old_content: stored,
      new_content: upload,
    });
  }
  return { acknowledgement: { id, revision }, row, replacedRow: stored };
}
