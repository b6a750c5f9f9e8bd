import type { FastifyInstance } from 'fastify';

import { createPool, type Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { buildServer, type ServerOptions } from '../src/server';
import { FakeClock } from './fake-clock';
import { createTestDatabase } from './test-database';

export interface TestServer {
  server: FastifyInstance;
  database: Database;
  databaseUrl: string;
  clock: FakeClock;
  /** Also drops the database. */
  close(): Promise<void>;
}

interface TestServerOptions extends ServerOptions {
  /** Fills the new database before it is migrated. */
  restoreDatabase?: (databaseUrl: string) => Promise<unknown>;
}

/** Builds a server on a new database, with the clock at `TEST_TIME`. */
export async function startTestServer({
  restoreDatabase,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  await restoreDatabase?.(testDatabase.url);
  const pool = createPool(testDatabase.url, 5);
  await migrateDatabase(pool);
  const clock = new FakeClock();
  const server = await buildServer({ pool, clock, options });

  async function close(): Promise<void> {
    await server.close();
    await pool.end();
    await testDatabase.drop();
  }
  return { server, database: server.database, databaseUrl: testDatabase.url, clock, close };
}
