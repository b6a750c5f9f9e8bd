import { exceptionDetailSchema, exceptionPageSchema } from '@gaugewalk/domain/console/exceptions';
import { openCountsSchema } from '@gaugewalk/domain/console/rounds';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildNode,
  buildNote,
  buildProcedureContent,
  buildResult,
  buildRun,
  buildTask,
} from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

async function listIds(query = '') {
  const page = await site.getJson(exceptionPageSchema, `/exceptions?${query}`);
  return page.items.map((item) => item.id);
}

function getDetail({ id }: { id: string }) {
  return site.getJson(exceptionDetailSchema, `/exceptions/${id}`);
}

function acknowledgeResults(results: { id: string; revision: number }[], comment = '') {
  return site.client.post('/acknowledgements', { results, comment });
}

async function uploadException() {
  const result = buildResult(site.task, { value: '62' });
  await site.upload('results', result);
  return result;
}

describe('the list', () => {
  it('holds out-of-limit and skipped results, newest first, and no normal one', async () => {
    const high = buildResult(site.task, { value: '62', recorded_at: offsetTestTime(-2) });
    const skipped = buildResult(site.task, { value: '', skipped: true });
    await site.upload('results', high, skipped, buildResult(site.task));

    expect(await listIds()).toEqual([skipped.id, high.id]);
  });

  it('drops a result once it is corrected', async () => {
    const { id, run_id } = await uploadException();

    await site.upload('results', buildResult(site.task, { run_id, corrected_result_id: id }));

    expect(await listIds('status=all')).toEqual([]);
  });

  it('filters by calendar day in the site’s time zone', async () => {
    const lastOfDay = buildResult(site.task, { value: '62', recorded_at: '2026-03-08T22:59:59Z' });
    const firstOfNextDay = buildResult(site.task, {
      value: '62',
      recorded_at: '2026-03-08T23:00:00Z',
    });
    await site.upload('results', lastOfDay, firstOfNextDay);

    expect(await listIds('from=2026-03-08&to=2026-03-08')).toEqual([lastOfDay.id]);
  });

  it('answers 400 to a date that PostgreSQL cannot hold', async () => {
    const response = await site.client.get('/exceptions?from=0000-01-01');

    expect(response.statusCode).toBe(400);
  });
});

describe('the open count', () => {
  it('stops at 100', async () => {
    const items = Array.from({ length: 101 }, () => buildResult(site.task, { value: '62' }));
    await site.operator.put('/results', { items });

    expect(await site.getJson(openCountsSchema, '/open-counts')).toMatchObject({
      exception_count: 100,
    });
  });
});

describe('the detail', () => {
  it('shows a note whose photos are still to arrive', async () => {
    const result = await uploadException();
    await site.upload('notes', buildNote(result, { photo_count: 2 }));

    expect((await getDetail(result)).notes).toMatchObject([{ photo_count: 2, photo_ids: [] }]);
  });

  it('shows how the node was unlocked', async () => {
    const result = await uploadException();
    const node_id = site.procedure.nodes[0]!.id;
    const unlock = { node_id, method: 'manual', unlocked_at: offsetTestTime(-1) } as const;
    await site.upload(
      'runs',
      buildRun(site.procedure, { id: result.run_id, node_unlocks: [unlock] }),
    );

    expect((await getDetail(result)).unlock).toEqual(unlock);
  });

  it('shows the readings before and after the result', async () => {
    const result = await uploadException();
    await site.upload(
      'results',
      buildResult(site.task, { value: '31', recorded_at: offsetTestTime(1) }),
      buildResult(site.task, { value: '30', recorded_at: offsetTestTime(-1) }),
    );

    expect((await getDetail(result)).points.map((point) => point.value)).toEqual([
      '30',
      '62',
      '31',
    ]);
  });

  it('lists the other skips of the same node only', async () => {
    const [first, second, otherNodeTask] = [buildTask(), buildTask(), buildTask()];
    await site.publish(
      buildProcedureContent([
        buildNode(site.asset, [first, second]),
        buildNode(site.asset, [otherNodeTask]),
      ]),
    );
    const skip = { value: '', skipped: true, run_id: crypto.randomUUID() };
    const [firstSkip, secondSkip] = [buildResult(first, skip), buildResult(second, skip)];
    await site.upload('results', firstSkip, secondSkip, buildResult(otherNodeTask, skip));

    expect((await getDetail(firstSkip)).other_skips).toMatchObject([{ id: secondSkip.id }]);
  });
});

describe('an acknowledgement', () => {
  it('records who gave it and the comment', async () => {
    const result = await uploadException();

    await acknowledgeResults([result], 'Fitter called.');

    expect(await getDetail(result)).toMatchObject({
      acknowledger_name: site.supervisor.display_name,
      acknowledgement_comment: 'Fitter called.',
    });
  });

  it('moves the result from the open list to the acknowledged one', async () => {
    const result = await uploadException();

    await acknowledgeResults([result]);

    expect([await listIds(), await listIds('status=acknowledged')]).toEqual([[], [result.id]]);
  });

  it('is refused when the operator has edited the result since', async () => {
    const result = await uploadException();
    await site.upload('results', buildResult(site.task, { ...result, revision: 2, value: '92' }));

    const response = await acknowledgeResults([result]);

    expect(response.json()).toMatchObject({ code: 'review_conflict' });
  });

  it('does not overwrite an earlier one', async () => {
    const result = await uploadException();
    await acknowledgeResults([result], 'First');

    await acknowledgeResults([result], 'Second');

    expect((await getDetail(result)).acknowledgement_comment).toBe('First');
  });

  it('applies to none of several results when one is outdated', async () => {
    const [current, outdated] = [await uploadException(), await uploadException()];

    await acknowledgeResults([current, { ...outdated, revision: 5 }]);

    expect(await listIds()).toHaveLength(2);
  });
});
