import type { Schedule } from '@gaugewalk/domain';
import { expect, test } from 'vitest';

import { buildNode, buildProcedureContent } from '../../../../test/builders';
import { TEST_TIME } from '../../../../test/fake-clock';
import { seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
const { asset, procedure, task, publish } = await seedSite(testServer);
const otherSite = await seedSite(testServer);

const schedule: Schedule = {
  times: ['08:00'],
  weekdays: [1],
  minutes_before: 30,
  minutes_after: 60,
};

function buildContent(overrides: Parameters<typeof buildProcedureContent>[1] = {}) {
  return buildProcedureContent([buildNode(asset)], overrides);
}

test('concurrent publications get consecutive versions', async () => {
  const content = buildContent();
  const published = await Promise.all([publish(content), publish(content), publish(content)]);
  expect(published.map(({ version }) => version).sort()).toEqual([1, 2, 3]);
});

test('an unchanged schedule keeps its start', async () => {
  const first = await publish(buildContent({ schedule }));
  testServer.clock.advanceMinutes(60);
  expect(await publish({ ...first, title: 'Renamed' })).toMatchObject({
    schedule_starts_at: TEST_TIME,
  });
});

test.each([
  ['a changed schedule', { schedule: { ...schedule, times: ['09:00'] } }],
  ['the schedule of a restored procedure', { schedule, retired: true }],
])('%s starts at publishing', async (_description, previousContent) => {
  const first = await publish(buildContent(previousContent));
  testServer.clock.advanceMinutes(60);
  expect(await publish({ ...first, schedule, retired: false })).toMatchObject({
    schedule_starts_at: '2026-03-10T09:00:00.000Z',
  });
});

test.each([
  [
    'a code that is in use',
    buildContent({ code: procedure.code.toLowerCase() }),
    'procedure_code_taken',
  ],
  [
    'another procedure’s task',
    buildContent({ nodes: [buildNode(asset, [task])] }),
    'task_id_taken',
  ],
  ['another site’s asset', buildContent({ nodes: [buildNode(otherSite.asset)] }), 'unknown_asset'],
  ['another site’s procedure id', buildContent({ id: otherSite.procedure.id }), 'not_found'],
])('content with %s is refused', async (_description, content, code) => {
  await expect(publish(content)).rejects.toMatchObject({ body: { code } });
});
