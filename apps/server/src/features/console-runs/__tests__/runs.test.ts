import { runDetailSchema, runPageSchema } from '@gaugewalk/domain/console/runs';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildNode,
  buildNote,
  buildProcedureContent,
  buildResult,
  buildRun,
} from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

async function listRuns(query = '') {
  return (await site.getJson(runPageSchema, `/runs?${query}`)).items;
}

function getRun(id: string) {
  return site.getJson(runDetailSchema, `/runs/${id}`);
}

async function uploadRunWithResult(value = '42') {
  const run = buildRun(site.procedure, { result_count: 1 });
  const result = buildResult(site.task, { run_id: run.id, value });
  await site.upload('results', result);
  await site.upload('runs', run);
  return { run, result };
}

describe('the list', () => {
  it('counts a corrected reading as received but not as out of limit', async () => {
    const { run, result } = await uploadRunWithResult('62');
    await site.upload(
      'results',
      buildResult(site.task, { run_id: run.id, corrected_result_id: result.id }),
    );

    expect(await listRuns()).toMatchObject([
      { received_count: 2, done_count: 1, out_of_limit_count: 0 },
    ]);
  });

  it.each(['completed', 'abandoned', 'in_progress'])('filters by the status %s', async (status) => {
    await site.upload(
      'runs',
      buildRun(site.procedure),
      buildRun(site.procedure, { completed_at: offsetTestTime(1) }),
      buildRun(site.procedure, { abandoned_at: offsetTestTime(1), abandon_reason: 'Alarm' }),
    );

    expect(await listRuns(`status=${status}`)).toMatchObject([{ status }]);
  });

  it('searches the procedure’s title', async () => {
    const boilerLog = await site.publish(
      buildProcedureContent([buildNode(site.asset)], { title: 'Boiler log' }),
    );
    const run = buildRun(boilerLog);
    await site.upload('runs', run, buildRun(site.procedure));

    expect(await listRuns('search=boiler')).toMatchObject([{ id: run.id }]);
  });
});

describe('a run of which only results have arrived', () => {
  it('is listed as awaited', async () => {
    const result = buildResult(site.task);

    await site.upload('results', result);

    expect(await listRuns('status=awaited')).toMatchObject([{ id: result.run_id, done_count: 1 }]);
  });

  it('opens with its results', async () => {
    const result = buildResult(site.task);

    await site.upload('results', result);

    expect(await getRun(result.run_id)).toMatchObject({
      status: 'awaited',
      results: [{ id: result.id }],
    });
  });

  it('is no longer awaited once the run arrives, whatever arrives after it', async () => {
    const { run } = await uploadRunWithResult();

    await site.upload('results', buildResult(site.task, { run_id: run.id }));

    expect(await listRuns('status=awaited')).toEqual([]);
  });

  it('is awaited again once the run is deleted, so that its results stay visible', async () => {
    const { run } = await uploadRunWithResult();

    await site.operator.delete(`/runs/${run.id}`);

    expect(await listRuns('status=awaited')).toMatchObject([{ id: run.id }]);
  });

  it('is no longer listed once its results are deleted', async () => {
    const result = buildResult(site.task);
    await site.upload('results', result);

    await site.operator.delete(`/results/${result.id}`);

    expect(await listRuns('status=awaited')).toEqual([]);
  });
});

describe('the detail', () => {
  it('uses the procedure version of the run', async () => {
    const { run } = await uploadRunWithResult();

    await site.publish({ ...site.procedure, title: 'Renamed' });

    expect((await getRun(run.id)).procedure).toMatchObject({ version: 1, title: 'Pump round' });
  });

  it('shows the value from before an edit', async () => {
    const { run, result } = await uploadRunWithResult('42');

    await site.upload('results', buildResult(site.task, { ...result, revision: 2, value: '24' }));

    expect((await getRun(run.id)).changes).toMatchObject([
      { action: 'replaced', old_content: { value: '42' } },
    ]);
  });

  it('shows a deleted result and its note', async () => {
    const { run, result } = await uploadRunWithResult('62');
    await site.upload('notes', buildNote(result, { text: 'Gauge sticks.' }));

    await site.operator.delete(`/results/${result.id}`);

    expect((await getRun(run.id)).changes).toMatchObject([
      { action: 'deleted', old_content: { value: '62' } },
      { action: 'deleted', old_content: { text: 'Gauge sticks.' } },
    ]);
  });

  it('excludes a result that another user uploaded with the run’s id', async () => {
    const { run, result } = await uploadRunWithResult();

    await site.supervisor.upload('results', buildResult(site.task, { run_id: run.id }));

    expect((await getRun(run.id)).results).toMatchObject([{ id: result.id }]);
  });
});
