import { handoverReportSchema } from '@gaugewalk/domain/console/handover';
import { beforeEach, expect, it } from 'vitest';

import {
  buildLog,
  buildNode,
  buildNote,
  buildProcedureContent,
  buildResult,
  buildRun,
  buildTask,
  buildWorkOrder,
} from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

function getHandover() {
  return site.getJson(handoverReportSchema, '/handover');
}

it('holds the out-of-limit readings of the last 12 hours only', async () => {
  const recent = buildResult(site.task, { value: '62', recorded_at: offsetTestTime(-11 * 60) });
  const old = buildResult(site.task, { value: '62', recorded_at: offsetTestTime(-13 * 60) });
  await site.upload('results', recent, old);

  expect((await getHandover()).out_of_limit_readings.items).toMatchObject([{ id: recent.id }]);
});

it('counts a skipped node’s tasks by the answers of its run', async () => {
  const isRunning = buildTask({ input_type: 'boolean', unit: null, min: null, max: null });
  const pressure = buildTask({
    visibility_condition: { type: 'answer', task_id: isRunning.id, values: ['true'] },
  });
  await site.publish(buildProcedureContent([buildNode(site.asset, [isRunning, pressure])]));
  const answer = buildResult(isRunning, { value: 'true' });
  const skip = buildResult(pressure, { run_id: answer.run_id, value: '', skipped: true });
  await site.upload('results', answer, skip);
  await site.upload('notes', buildNote(skip, { text: 'Gauge removed.' }));

  expect((await getHandover()).skipped_nodes.items).toMatchObject([
    { skipped_count: 1, task_count: 2, reason: 'Gauge removed.' },
  ]);
});

it('holds a run that was left open days ago', async () => {
  const run = buildRun(site.procedure, { started_at: offsetTestTime(-3 * 24 * 60) });
  await site.upload('runs', run);

  expect((await getHandover()).unfinished_runs.items).toMatchObject([{ run: { id: run.id } }]);
});

it('holds a round that was missed', async () => {
  const schedule = { times: ['09:01'], weekdays: [2], minutes_before: 0, minutes_after: 1 };
  await site.publish(buildProcedureContent([buildNode(site.asset)], { schedule }));

  testServer.clock.advanceMinutes(5);

  expect((await getHandover()).missed_rounds.items).toMatchObject([{ due_at: offsetTestTime(1) }]);
});

it('holds open high and urgent requests only', async () => {
  const urgent = buildWorkOrder(site.asset, { priority: 'urgent' });
  await site.upload('work-orders', urgent, buildWorkOrder(site.asset, { priority: 'medium' }));

  expect((await getHandover()).work_orders.items).toMatchObject([{ id: urgent.id }]);
});

it('drops a log as soon as it is deleted, although the report was cached', async () => {
  const deleted = buildLog();
  await site.upload('logs', deleted, buildLog());
  await getHandover();

  await site.operator.delete(`/logs/${deleted.id}`);

  expect((await getHandover()).logs.total_count).toBe(1);
});
