import { randomUUID } from 'node:crypto';

import type { ResultBatchItem } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import {
  buildNode,
  buildProcedureContent,
  buildResult,
  buildTask,
} from '../../../../test/builders';
import { seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { results } from '../../../database/schema';

const testServer = await setUpTestServer();
const { operator, supervisor, asset, task, publish } = await seedSite(testServer);

const runningTask = buildTask({ input_type: 'boolean', min: null, max: null });
const pressureTask = buildTask({
  visibility_condition: { type: 'answer', task_id: runningTask.id, values: ['true'] },
});
await publish(buildProcedureContent([buildNode(asset, [runningTask, pressureTask])]));

async function findResult({ id }: { id: string }) {
  const [row] = await testServer.database.select().from(results).where(eq(results.id, id));
  return row;
}

async function uploadInOrder(...uploads: ResultBatchItem[]) {
  for (const upload of uploads)
    expect((await operator.upload('results', upload)).statusCode).toBe(200);
}

function buildCorrection(original: ResultBatchItem, value: string): ResultBatchItem {
  return { ...original, id: randomUUID(), corrected_result_id: original.id, value };
}

function buildPumpResults(runningValue: string) {
  const running = buildResult(runningTask, { value: runningValue });
  return { running, pressure: buildResult(pressureTask, { run_id: running.run_id }) };
}

test('a correction marks the result that arrived before it', async () => {
  const original = buildResult(task);
  await uploadInOrder(original, buildCorrection(original, '24'));
  expect(await findResult(original)).toMatchObject({ corrected: true });
});

test('a correction marks the result that arrives after it', async () => {
  const original = buildResult(task);
  await uploadInOrder(buildCorrection(original, '24'), original);
  expect(await findResult(original)).toMatchObject({ corrected: true });
});

test('deleting the correction restores the original', async () => {
  const original = buildResult(task);
  const correction = buildCorrection(original, '24');
  await uploadInOrder(original, correction);
  await operator.delete(`/results/${correction.id}`);
  expect(await findResult(original)).toMatchObject({ corrected: false });
});

test('another user’s correction marks nothing', async () => {
  const original = buildResult(task);
  await uploadInOrder(original);
  await supervisor.upload('results', buildCorrection(original, '24'));
  expect(await findResult(original)).toMatchObject({ corrected: false });
});

test.each([
  ['running', 'pressure', 'correction'],
  ['running', 'correction', 'pressure'],
  ['pressure', 'running', 'correction'],
  ['pressure', 'correction', 'running'],
  ['correction', 'running', 'pressure'],
  ['correction', 'pressure', 'running'],
] as const)(
  'arriving as %s, %s, %s, a pump corrected to stopped hides its pressure',
  async (...order) => {
    const { running, pressure } = buildPumpResults('true');
    const uploads = { running, pressure, correction: buildCorrection(running, 'false') };
    await uploadInOrder(...order.map((name) => uploads[name]));
    expect(await findResult(pressure)).toMatchObject({ not_applicable: true });
  },
);

test('a reading that arrives before the answer that shows it applies', async () => {
  const { running, pressure } = buildPumpResults('true');
  await uploadInOrder(pressure, running);
  expect(await findResult(pressure)).toMatchObject({ not_applicable: false });
});

test('a reading that races the answer that shows it applies', async () => {
  const { running, pressure } = buildPumpResults('true');
  await Promise.all([uploadInOrder(pressure), uploadInOrder(running)]);
  expect(await findResult(pressure)).toMatchObject({ not_applicable: false });
});

test('editing the answer makes a hidden reading apply', async () => {
  const { running, pressure } = buildPumpResults('false');
  await uploadInOrder(running, pressure, { ...running, revision: 2, value: 'true' });
  expect(await findResult(pressure)).toMatchObject({ not_applicable: false });
});

test('deleting the answer hides the reading', async () => {
  const { running, pressure } = buildPumpResults('true');
  await uploadInOrder(running, pressure);
  await operator.delete(`/results/${running.id}`);
  expect(await findResult(pressure)).toMatchObject({ not_applicable: true });
});

test('two runs in one batch are evaluated separately', async () => {
  const stopped = buildPumpResults('false');
  const started = buildPumpResults('true');
  await operator.put('/results', { items: [...Object.values(stopped), ...Object.values(started)] });
  expect([await findResult(stopped.pressure), await findResult(started.pressure)]).toMatchObject([
    { not_applicable: true },
    { not_applicable: false },
  ]);
});
