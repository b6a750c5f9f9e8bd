import type { FastifyInstance } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

import { createPool, type Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { buildServer, type ServerOptions } from '../src/server';
import { FakeClock, TEST_TIME } from './fake-clock';
import { createTestDatabase } from './test-database';

export interface TestServer {
  server: FastifyInstance;
  database: Database;
  databaseUrl: string;
  clock: FakeClock;
}

/**
 * Await it at the top level of a test file. The file gets its own database, and each test starts
 * with the clock at `TEST_TIME`. Tests stay independent by seeding their own site.
 */
export async function setUpTestServer(options?: ServerOptions): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const pool = createPool(testDatabase.url, 5);
  await migrateDatabase(pool);
  const clock = new FakeClock();
  const server = await buildServer({ pool, clock, options });

  beforeEach(() => clock.set(TEST_TIME));
  afterAll(async () => {
    await server.close();
    await pool.end();
    await testDatabase.drop();
  });
  return { server, database: server.database, databaseUrl: testDatabase.url, clock };
}
