import type { AuditEntry } from '@gaugewalk/domain/console/audit-log';
import { expect, it } from 'vitest';

import { buildResult } from '../../../../test/builders';
import { seedConsoleSite } from '../../../../test/console-site';
import { TEST_PASSWORD } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { writeAuditEntries } from '../../audit/queries';
import { PAGE_SIZE } from '../../console-base/paging';

const testServer = await setUpTestServer();

async function setUpSite() {
  const site = await seedConsoleSite(testServer);
  const record_id = crypto.randomUUID();
  return {
    ...site,
    listEntries: async (query = '') =>
      (await site.client.get(`/audit-log?${query}`)).json<{ items: AuditEntry[] }>().items,
    writeLogEntries: (times: string[]) =>
      writeAuditEntries(
        testServer.database,
        site.operator,
        times.map((created_at) => ({
          action: 'deleted',
          record_type: 'log',
          record_id,
          created_at,
        })),
      ),
  };
}

it('lists an edit first, with its author and the content before and after', async () => {
  const { client, asset, listEntries } = await setUpSite();
  await client.put(`/assets/${asset.id}`, { ...asset, location: 'Yard', previous: asset });

  const [entry] = await listEntries();

  expect(entry).toMatchObject({
    display_name: 'Test supervisor',
    record_name: 'Feed pump',
    old_content: { location: 'Pump house' },
    new_content: { location: 'Yard' },
  });
});

it('names a deleted result after its task and node', async () => {
  const { operator, task, listEntries } = await setUpSite();
  const result = buildResult(task);
  await operator.upload('results', result);
  await operator.delete(`/results/${result.id}`);

  expect(await listEntries('record_type=task_result')).toMatchObject([
    { action: 'deleted', record_name: 'Inlet pressure at P-12 inlet' },
  ]);
});

it('contains neither a password nor its hash after a reset', async () => {
  const { client, operator } = await setUpSite();
  await client.put(`/users/${operator.id}/password`, { password: TEST_PASSWORD });

  const { body } = await client.get('/audit-log');

  expect(body).toContain('password_reset');
  expect(body).not.toMatch(new RegExp(`${TEST_PASSWORD}|argon2`));
});

it('filters by the user who made the change', async () => {
  const { operator, writeLogEntries, listEntries } = await setUpSite();
  await writeLogEntries(['2020-01-01T00:00:00.000Z']);

  expect(await listEntries(`user_id=${operator.id}`)).toMatchObject([{ record_type: 'log' }]);
});

it('filters by record', async () => {
  const { asset, listEntries } = await setUpSite();

  expect(await listEntries(`record_id=${asset.id}`)).toMatchObject([{ action: 'created' }]);
});

it('ends the day of `to` at midnight in the site’s time zone', async () => {
  const { writeLogEntries, listEntries } = await setUpSite();
  const beforeBerlinMidnight = '2020-07-01T21:59:59.000Z';
  await writeLogEntries([beforeBerlinMidnight, '2020-07-01T22:00:00.000Z']);

  expect(await listEntries('record_type=log&to=2020-07-01')).toMatchObject([
    { created_at: beforeBerlinMidnight },
  ]);
});

it('pages through entries that share one timestamp without repeating any', async () => {
  const { client, writeLogEntries, listEntries } = await setUpSite();
  await writeLogEntries(Array(PAGE_SIZE + 2).fill('2020-01-01T00:00:00.000Z'));

  const { next_cursor } = (await client.get('/audit-log?record_type=log')).json();

  expect(await listEntries(`record_type=log&cursor=${next_cursor}`)).toHaveLength(2);
});
