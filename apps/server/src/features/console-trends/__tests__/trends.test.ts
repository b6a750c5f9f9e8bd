import type { Task } from '@gaugewalk/domain';
import { trendPageSchema } from '@gaugewalk/domain/console/trends';
import { beforeEach, expect, it } from 'vitest';

import { buildResult, buildRun } from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

async function uploadReadings(...values: string[]) {
  const results = values.map((value, index) =>
    buildResult(site.task, { value, recorded_at: offsetTestTime(index - values.length) }),
  );
  await site.upload('results', ...results);
  await site.upload('runs', buildRun(site.procedure));
  return results;
}

async function publishTaskChanges(taskChanges: Partial<Task>) {
  const nodes = site.procedure.nodes.map((node) => ({
    ...node,
    tasks: [{ ...site.task, ...taskChanges }],
  }));
  await site.publish({ ...site.procedure, nodes });
}

async function getTrendValues() {
  const { items } = await site.getJson(trendPageSchema, `/assets/${site.asset.id}/trends`);
  return items.map((trend) => trend.points.map((point) => point.value));
}

async function listDriftWarnings() {
  return (await site.getJson(trendPageSchema, '/drift-warnings')).items;
}

it('charts an asset’s readings oldest first, without skipped and corrected ones', async () => {
  const [, mistyped] = await uploadReadings('30', '310');
  await site.upload(
    'results',
    buildResult(site.task, {
      value: '31',
      run_id: mistyped!.run_id,
      corrected_result_id: mistyped!.id,
    }),
    buildResult(site.task, { value: '', skipped: true }),
  );

  expect(await getTrendValues()).toEqual([['30', '31']]);
});

it('charts a late correction at the time of the reading that it corrects', async () => {
  const [mistyped] = await uploadReadings('300', '31', '32');

  await site.upload(
    'results',
    buildResult(site.task, {
      value: '30',
      run_id: mistyped!.run_id,
      corrected_result_id: mistyped!.id,
    }),
  );

  expect(await getTrendValues()).toEqual([['30', '31', '32']]);
});

it.each([
  ['keeps earlier readings when a new version changes a limit', { max: 60 }, ['30']],
  ['drops earlier readings when a new version changes the unit', { unit: 'bar' }, []],
])('%s', async (_title, taskChanges, expectedValues) => {
  await uploadReadings('30');

  await publishTaskChanges(taskChanges);

  expect(await getTrendValues()).toEqual([expectedValues]);
});

it('warns about readings that rise steadily towards the maximum', async () => {
  await uploadReadings('38', '40', '42', '44', '46');

  expect(await listDriftWarnings()).toMatchObject([{ drift: { limit: 'max', roundsToLimit: 2 } }]);
});

it('does not warn from readings in the unit of an earlier version', async () => {
  await uploadReadings('38', '40', '42', '44', '46');

  await publishTaskChanges({ unit: 'bar' });

  expect(await listDriftWarnings()).toEqual([]);
});

it('does not warn about readings that fluctuate', async () => {
  await uploadReadings('44', '40', '45', '41', '46');

  expect(await listDriftWarnings()).toEqual([]);
});
