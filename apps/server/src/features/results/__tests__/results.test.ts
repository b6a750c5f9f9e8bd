import type { ResultBatchItem } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import {
  buildNode,
  buildProcedureContent,
  buildResult,
  buildTask,
} from '../../../../test/builders';
import { TEST_TIME } from '../../../../test/fake-clock';
import { seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { createPool } from '../../../database/database';
import { results } from '../../../database/schema';
import { buildServer } from '../../../server';

const testServer = await setUpTestServer();
const { database, clock } = testServer;
const { operator, supervisor, asset, task, publish } = await seedSite(testServer);

async function findResult({ id }: { id: string }) {
  const [row] = await database.select().from(results).where(eq(results.id, id));
  return row;
}

async function uploadBatch(items: object[]) {
  return (await operator.put('/results', { items })).json().items;
}

test.each([
  ['10', false],
  ['50', false],
  ['9.9', true],
  ['62', true],
])(
  'with limits 10 to 50, the server stores %s with out_of_limit %s whatever the phone says',
  async (value, isOutOfLimit) => {
    const result = buildResult(task, { value, out_of_limit: !isOutOfLimit });
    await operator.upload('results', result);
    expect(await findResult(result)).toMatchObject({ out_of_limit: isOutOfLimit });
  },
);

test.each(['1.2.3', '--5', '12 3', '-', '', 'P-12', '2,5', '1e3'])(
  '"%s" is refused as a reading',
  async (value) => {
    const response = await operator.upload('results', buildResult(task, { value }));
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_value']);
  },
);

test('a skipped result has no value and is not out of limit', async () => {
  const result = buildResult(task, { value: '', skipped: true, out_of_limit: true });
  await operator.upload('results', result);
  expect(await findResult(result)).toMatchObject({ skipped: true, out_of_limit: false });
});

test('after a later version lowers the maximum and retires the procedure, a result is judged by its own version', async () => {
  const versionedTask = buildTask();
  const content = buildProcedureContent([buildNode(asset, [versionedTask])]);
  await publish(content);
  await publish({
    ...content,
    retired: true,
    nodes: [buildNode(asset, [{ ...versionedTask, max: 40 }])],
  });
  const result = buildResult(versionedTask, { value: '45' });
  await operator.upload('results', result);
  expect(await findResult(result)).toMatchObject({ procedure_version: 1, out_of_limit: false });
});

test('a task of another site answers 404', async () => {
  const otherSite = await seedSite(testServer);
  expect((await operator.upload('results', buildResult(otherSite.task))).statusCode).toBe(404);
});

test('a result recorded in the future is kept and flagged', async () => {
  const result = buildResult(task, { recorded_at: '2031-01-01T00:00:00.000Z' });
  await operator.upload('results', result);
  expect(await findResult(result)).toMatchObject({ clock_wrong: true, received_at: TEST_TIME });
});

test('a higher revision clears the supervisor’s acknowledgement', async () => {
  const result = buildResult(task, { value: '62' });
  await operator.upload('results', result);
  await database
    .update(results)
    .set({ acknowledged_at: TEST_TIME, acknowledged_by: supervisor.id })
    .where(eq(results.id, result.id));
  await uploadBatch([{ ...result, revision: 2, value: '70' }]);
  expect(await findResult(result)).toMatchObject({ value: '70', acknowledged_at: null });
});

test('each bad item of a batch fails alone', async () => {
  const foreignResult = buildResult(task);
  await supervisor.upload('results', foreignResult);
  const validResult = buildResult(task);
  const items = await uploadBatch([
    { ...buildResult(task), recorded_at: 'yesterday' },
    buildResult(buildTask()),
    buildResult(task, { value: 'high' }),
    foreignResult,
    validResult,
  ]);
  expect(items).toMatchObject([
    { error: { code: 'invalid_request' } },
    { error: { code: 'unknown_task' } },
    { error: { code: 'invalid_value' } },
    { id: foreignResult.id, error: { code: 'not_author' } },
    { id: validResult.id, revision: 1 },
  ]);
});

test('an id repeated in one batch ends at its highest revision', async () => {
  const result = buildResult(task);
  await uploadBatch([
    result,
    { ...result, revision: 3, value: '33' },
    { ...result, revision: 2, value: '22' },
  ]);
  expect(await findResult(result)).toMatchObject({ revision: 3, value: '33' });
});

test('an empty batch is acknowledged', async () => {
  expect(await uploadBatch([])).toEqual([]);
});

test('a batch of 201 is refused whole', async () => {
  const items = Array.from({ length: 201 }, () => buildResult(task));
  expect((await operator.put('/results', { items })).statusCode).toBe(400);
});

test('the same batch sent in opposite orders to two servers is acknowledged every time', async () => {
  const pool = createPool(testServer.databaseUrl, 3);
  const secondServer = await buildServer({ pool, clock });
  onTestFinished(() => pool.end());
  const items = Array.from({ length: 200 }, () => buildResult(task));
  const sendToSecondServer = async (batch: ResultBatchItem[]) => {
    const response = await secondServer.inject({
      method: 'PUT',
      url: '/results',
      headers: { authorization: `Bearer ${operator.token}` },
      payload: { items: batch },
    });
    return response.json().items.toReversed();
  };

  const answers = await Promise.all(
    [1, 2, 3].flatMap(() => [uploadBatch(items), sendToSecondServer(items.toReversed())]),
  );

  expect(answers).toEqual(Array(6).fill(items.map(({ id }) => ({ id, revision: 1 }))));
});
