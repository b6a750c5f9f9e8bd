import type { User } from '@gaugewalk/domain';

import { type Queryable, splitIntoInsertBatches } from '../../database/database';
import { auditLog } from '../../database/schema';

/** Who makes a change. `id` is null on the command line. */
export interface Actor extends Pick<User, 'site_id'> {
  id: string | null;
}

type AuditEntry = Omit<typeof auditLog.$inferInsert, 'site_id' | 'user_id'>;

/** Call it in the transaction that makes the change. */
export async function writeAuditEntries(
  transaction: Queryable,
  actor: Actor,
  entries: readonly AuditEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, site_id: actor.site_id, user_id: actor.id }));
  for (const batch of splitIntoInsertBatches(rows)) {
    await transaction.insert(auditLog).values(batch);
  }
}

export function writeAuditEntry(
  transaction: Queryable,
  actor: Actor,
  entry: AuditEntry,
): Promise<void> {
  return writeAuditEntries(transaction, actor, [entry]);
}
