import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestDatabase } from '../../../test/test-database';
import { setUpTestServer } from '../../../test/test-server';
import { createSite } from '../../features/sites/queries';
import { createDatabase, createPool, runTransaction, TRANSACTION_TIMEOUT_MS } from '../database';
import { migrateDatabase } from '../migrate';
import { serverIdentity, sites } from '../schema';

const { database } = await setUpTestServer();

test('a transaction that exceeds the timeout is rolled back', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const slowTransaction = runTransaction(database, async (transaction) => {
    await createSite(transaction, { name: 'Late', time_zone: 'UTC' });
    vi.advanceTimersByTime(TRANSACTION_TIMEOUT_MS + 1);
  });
  await expect(slowTransaction).rejects.toMatchObject({ statusCode: 503 });
  expect(await database.$count(sites)).toBe(0);
});

test('after more terminated connections than the pool holds, queries work again', async () => {
  for (let terminationCount = 0; terminationCount < 7; terminationCount += 1) {
    const terminatedTransaction = runTransaction(database, (transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(terminatedTransaction).rejects.toThrow();
  }
  expect(await database.$count(serverIdentity)).toBe(1);
});

test('three processes that migrate at once create one server identity', async () => {
  const emptyDatabase = await createTestDatabase();
  const pool = createPool(emptyDatabase.url);
  onTestFinished(() => pool.end().then(emptyDatabase.drop));
  await Promise.all([migrateDatabase(pool), migrateDatabase(pool), migrateDatabase(pool)]);
  expect(await createDatabase(pool).$count(serverIdentity)).toBe(1);
});
