import { sql } from 'drizzle-orm';

import type { Queryable } from './database';

/** Waits for the exclusive advisory lock on `key`, and holds it until `transaction` ends. */
export async function acquireLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
