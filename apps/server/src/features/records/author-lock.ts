import { sql } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../database/database';
import type { Author } from './upload-context';

/**
 * Runs `operation` in a transaction that holds the author's exclusive advisory lock. A record
 * relates only to records of the same author, so this one lock orders uploads and deletions across
 * processes. The SQL function `insert_new_results` takes the same lock in shared mode.
 */
export function runWithAuthorLock<Result>(
  database: Database,
  author: Author,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(get_author_lock_key(${author.id}))`);
    return operation(transaction);
  });
}
