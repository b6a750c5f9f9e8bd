import { beforeEach, expect, test } from 'vitest';

import { buildRun } from '../../../../test/builders';
import { TEST_TIME } from '../../../../test/fake-clock';
import { seedSite, type TestSite } from '../../../../test/seed';
import { downloadItems } from '../../../../test/sync-helpers';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: TestSite;

beforeEach(async () => {
  site = await seedSite(testServer);
});

async function uploadRun(overrides: Parameters<typeof buildRun>[1] = {}) {
  return (await site.operator.upload('runs', buildRun(site.procedure, overrides))).json();
}

test('a run of a procedure that was retired meanwhile is accepted', async () => {
  await site.publish({ ...site.procedure, retired: true });
  expect(await uploadRun()).toMatchObject({ revision: 1 });
});

test('a run of an unpublished version is refused', async () => {
  expect(await uploadRun({ procedure_version: 2 })).toMatchObject({ code: 'unknown_procedure' });
});

test('a run cannot be both completed and abandoned', async () => {
  expect(await uploadRun({ completed_at: TEST_TIME, abandoned_at: TEST_TIME })).toMatchObject({
    code: 'invalid_request',
  });
});

test('a completed run cannot be reopened', async () => {
  const { id } = await uploadRun({ completed_at: TEST_TIME });
  expect(await uploadRun({ id, revision: 2 })).toMatchObject({ code: 'run_ended' });
});

test('a completed run takes the result count of a later correction', async () => {
  const { id } = await uploadRun({ completed_at: TEST_TIME });
  expect(await uploadRun({ id, revision: 2, completed_at: TEST_TIME, result_count: 1 })).toEqual({
    id,
    revision: 2,
  });
});

test('a first download has the last 7 days and the latest completed run', async () => {
  await uploadRun({ started_at: '2026-01-01T08:00:00Z', completed_at: '2026-01-01T09:00:00Z' });
  const latestCompleted = await uploadRun({
    started_at: '2026-02-01T08:00:00Z',
    completed_at: '2026-02-01T09:00:00Z',
  });
  const recent = await uploadRun();
  const ids = (await downloadItems(site.operator, 'runs')).map((run) => run.id);
  expect(ids.sort()).toEqual([latestCompleted.id, recent.id].sort());
});
