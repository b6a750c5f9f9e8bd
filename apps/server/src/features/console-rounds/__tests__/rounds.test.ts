import { overviewSchema, scheduledProcedurePageSchema } from '@gaugewalk/domain/console/rounds';
import { beforeEach, expect, it } from 'vitest';

import { buildNode, buildProcedureContent, buildRun } from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

/** The test starts at 09:00 site time. Each round counts from 1 hour before to 1 hour after. */
function publishSchedule(...times: string[]) {
  const schedule = {
    times,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    minutes_before: 60,
    minutes_after: 60,
  };
  return site.publish(buildProcedureContent([buildNode(site.asset)], { schedule }));
}

function getOverview(period = '12h') {
  return site.getJson(overviewSchema, `/overview?period=${period}`);
}

async function listRounds(query = '') {
  return (await site.getJson(scheduledProcedurePageSchema, `/rounds?${query}`)).items;
}

it.each([
  ['due', 30],
  ['overdue', 90],
  ['missed', 150],
])('reports a round at 10:00 as %s %i minutes after 09:00', async (status, minuteCount) => {
  await publishSchedule('10:00');
  await listRounds();

  testServer.clock.advanceMinutes(minuteCount);

  expect(await listRounds()).toMatchObject([{ rounds: [{ status }] }]);
});

it('counts a run as soon as it is uploaded, although the summary was cached', async () => {
  const procedure = await publishSchedule('09:30');
  await getOverview();

  await site.upload('runs', buildRun(procedure, { completed_at: offsetTestTime(0) }));

  expect((await getOverview()).round_counts).toMatchObject({ completed: 1, due: 0 });
});

it('shows a schedule as soon as it is published, although the summary was cached', async () => {
  await getOverview();

  await publishSchedule('09:30');

  expect((await getOverview()).due_procedures).toMatchObject([{ due: { label: 'Due 09:30' } }]);
});

it('leaves an open round out of the completion rate', async () => {
  const procedure = await publishSchedule('10:00', '13:00', '16:00');
  testServer.clock.advanceMinutes(7 * 60);
  await site.upload('runs', buildRun(procedure, { completed_at: offsetTestTime(60) }));

  expect((await getOverview()).round_counts.completion_rate).toBe(0.5);
});

it('counts a run from before the period for a round whose window overlaps it', async () => {
  const procedure = await publishSchedule('10:00');
  await site.upload('runs', buildRun(procedure, { completed_at: offsetTestTime(1) }));

  testServer.clock.advanceMinutes(13 * 60 + 30);

  expect((await getOverview()).round_counts).toMatchObject({ completed: 1, missed: 0 });
});

it('lists the overdue procedure before the upcoming one', async () => {
  const upcoming = await publishSchedule('15:00');
  const overdue = await publishSchedule('09:10');
  testServer.clock.advanceMinutes(20);

  expect(await listRounds()).toMatchObject([{ id: overdue.id }, { id: upcoming.id }]);
});

it('lists only procedures with a missed round for status=missed', async () => {
  await publishSchedule('15:00');
  const missed = await publishSchedule('09:10');
  testServer.clock.advanceMinutes(120);

  expect(await listRounds('status=missed')).toMatchObject([
    { id: missed.id, missed_at: [offsetTestTime(10)] },
  ]);
});

it('counts manual unlocks separately', async () => {
  const node_unlocks = (['camera', 'peripheral', 'manual'] as const).map((method) => ({
    node_id: crypto.randomUUID(),
    method,
    unlocked_at: offsetTestTime(0),
  }));
  await site.upload('runs', buildRun(site.procedure, { node_unlocks }));

  expect(await getOverview()).toMatchObject({ unlock_count: 3, manual_unlock_count: 1 });
});
