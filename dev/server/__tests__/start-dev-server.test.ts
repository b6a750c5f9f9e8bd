import { createTestDatabase } from '@gaugewalk/server/test/test-database';
import { afterAll, expect, test } from 'vitest';

import { startDevServer } from '../start-dev-server';

// Dropping the database leaves a unique name that the dev server has to create.
const testDatabase = await createTestDatabase();
await testDatabase.drop();
const server = await startDevServer({
  databaseUrl: testDatabase.url,
  port: 0,
  loadDemoData: false,
});
afterAll(() => server.close().then(testDatabase.drop));

async function getAllowedOrigin(origin: string) {
  const response = await fetch(`${server.url}/procedures`, { headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

test('a missing database is created and migrated', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('a loopback origin can read a 401', async () => {
  expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
});

test('another origin cannot read responses', async () => {
  expect(await getAllowedOrigin('http://localhost.example.com')).toBeNull();
});
