import { afterAll, beforeEach } from 'vitest';

import { TEST_TIME } from './fake-clock';
import { startTestServer, type TestServer } from './start-server';

export type { TestServer };

/**
 * Await it at the top level of a test file. The file gets its own database, and each test starts
 * with the clock at `TEST_TIME`. Tests stay independent by seeding their own site.
 */
export async function setUpTestServer(
  options?: Parameters<typeof startTestServer>[0],
): Promise<TestServer> {
  const testServer = await startTestServer(options);
  beforeEach(() => testServer.clock.set(TEST_TIME));
  afterAll(testServer.close);
  return testServer;
}
