import pg from 'pg';

import { UsageError } from '../command';
import { createPool } from './database';
import { migrateDatabase } from './migrate';

const CONNECTION_CHECK_TIMEOUT_MS = 5000;

/** Opens one connection, or throws a `UsageError` whose `cause` is the driver's error. */
export async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_CHECK_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const address = `postgres://${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new UsageError(
      `Cannot connect to PostgreSQL at ${address} (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env to its address: postgres://user:password@host:5432/database',
      { cause: error },
    );
  }
}

/** Returns a pool on a reachable database that has every migration applied. */
export async function openDatabase(
  databaseUrl: string,
  maxConnectionCount?: number,
): Promise<pg.Pool> {
  const client = await connectToDatabase(databaseUrl);
  await client.end();
  const pool = createPool(databaseUrl, maxConnectionCount);
  await migrateDatabase(pool);
  return pool;
}
