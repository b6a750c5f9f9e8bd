import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import pg from 'pg';

import { createApiError } from '../errors';

export const TRANSACTION_TIMEOUT_MS = 30_000;
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 15_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const COMMIT_MARGIN_MS = 15_000;
const ROWS_PER_INSERT = 1000;

/** The longest time between a row's `updated_at` and the moment that it becomes visible. */
export const MAX_COMMIT_DELAY_MS =
  TRANSACTION_TIMEOUT_MS + IDLE_IN_TRANSACTION_TIMEOUT_MS + COMMIT_MARGIN_MS;

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queryable & { $client: pg.Pool };

export function createPool(databaseUrl: string, maxConnectionCount = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: TRANSACTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    // The default random_page_cost assumes a spinning disk, and makes the planner read a whole
    // table to join one page of rows.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool discards a broken connection,
  // and a query that was using it rejects, so nothing is left to handle here.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle({ client: pool });
}

/**
 * Runs `operation` in a transaction, and rolls back if it exceeds `TRANSACTION_TIMEOUT_MS`, which
 * PostgreSQL cannot enforce before version 17. Downloads rely on that limit to miss no commit.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  // Given a pool, drizzle does not release the connection when BEGIN fails.
  const client = await database.$client.connect();
  const startTimeMs = performance.now();
  try {
    return await drizzle({ client }).transaction(async (transaction) => {
      const result = await operation(transaction);
      if (performance.now() - startTimeMs > TRANSACTION_TIMEOUT_MS) {
        throw createApiError('unavailable', `Transaction exceeded ${TRANSACTION_TIMEOUT_MS} ms`);
      }
      return result;
    });
  } finally {
    client.release();
  }
}

/** For a statement that returns a row by construction, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}

/** Splits `rows` so that a multi-row INSERT stays under PostgreSQL's 65,535 parameters. */
export function splitIntoInsertBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_PER_INSERT);
}
