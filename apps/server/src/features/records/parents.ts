import type { NoteParentType, PhotoParentType } from '@gaugewalk/domain';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { notes } from '../../database/schema';
import { TRANSACTION_TIME } from '../../database/schema/columns';
import { RECORD_TABLES } from './tables';
import type { Author } from './upload-context';

interface Attachment {
  parent_type: NoteParentType | PhotoParentType;
  parent_id: string;
}

/** Notes and photos download inside a result, log or request, which must then be sent again. */
export async function markParentChanged(
  transaction: Queryable,
  author: Author,
  { parent_type, parent_id }: Attachment,
): Promise<void> {
  const table = RECORD_TABLES[parent_type];
  const isParent = and(eq(table.id, parent_id), eq(table.user_id, author.id));
  if (parent_type === 'note') {
    const [note] = await transaction.select().from(notes).where(isParent);
    if (note !== undefined) await markParentChanged(transaction, author, note);
  } else {
    await transaction.update(table).set({ updated_at: TRANSACTION_TIME }).where(isParent);
  }
}
