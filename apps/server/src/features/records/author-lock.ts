import { sql } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../database/database';
import type { Author } from './upload-context';

/**
 * Runs `operation` in a transaction that holds the author's advisory lock. A record relates only
 * to records of the same author, so this one lock orders uploads and deletions across processes,
 * and there is no second lock to deadlock with. `shared` suits inserts that affect no other row.
 */
export function runWithAuthorLock<Result>(
  database: Database,
  author: Author,
  mode: 'exclusive' | 'shared',
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const lockKey = sql`hashtextextended(${`author:${author.id}`}, 0)`;
  return runTransaction(database, async (transaction) => {
    await transaction.execute(
      mode === 'shared'
        ? sql`select pg_advisory_xact_lock_shared(${lockKey})`
        : sql`select pg_advisory_xact_lock(${lockKey})`,
    );
    return operation(transaction);
  });
}
