import { logPageSchema } from '@gaugewalk/domain/console/logs';
import { beforeEach, expect, it } from 'vitest';

import { buildLog } from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

async function listLogs(query = '') {
  return (await site.getJson(logPageSchema, `/logs?${query}`)).items;
}

it('links a correction and its original both ways', async () => {
  const original = buildLog({ text: 'Pump 11 stopped.', created_at: offsetTestTime(-5) });
  await site.upload(
    'logs',
    original,
    buildLog({ text: 'Pump 12 stopped.', corrected_log_id: original.id }),
  );

  expect(await listLogs()).toMatchObject([
    { original_text: 'Pump 11 stopped.', correction_text: null },
    { original_text: null, correction_text: 'Pump 12 stopped.' },
  ]);
});

it('combines the category filter with the search', async () => {
  const match = buildLog({ category: 'safety', text: 'Oil on the stairs.' });
  await site.upload(
    'logs',
    match,
    buildLog({ category: 'safety' }),
    buildLog({ text: 'Oil delivered.' }),
  );

  expect(await listLogs('category=safety&search=oil')).toMatchObject([{ id: match.id }]);
});
