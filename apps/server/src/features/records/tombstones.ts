import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { tombstones, type UploadedRecordType } from '../../database/schema';
import type { Author } from './upload-context';

export async function isDeleted(
  transaction: Queryable,
  author: Author,
  type: UploadedRecordType,
  id: string,
): Promise<boolean> {
  const count = await transaction.$count(
    tombstones,
    and(eq(tombstones.id, id), eq(tombstones.record_type, type), eq(tombstones.user_id, author.id)),
  );
  return count > 0;
}
