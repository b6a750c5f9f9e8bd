import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { tombstones, type UploadedRecordType } from '../../database/schema';
import type { Author } from './upload-context';

export async function findDeletedIds(
  transaction: Queryable,
  author: Author,
  type: UploadedRecordType,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(
      and(
        matchAnyId(tombstones.id, ids),
        eq(tombstones.record_type, type),
        eq(tombstones.user_id, author.id),
      ),
    );
  return new Set(rows.map((row) => row.id));
}

export async function isDeleted(
  transaction: Queryable,
  author: Author,
  type: UploadedRecordType,
  id: string,
): Promise<boolean> {
  return (await findDeletedIds(transaction, author, type, [id])).has(id);
}
