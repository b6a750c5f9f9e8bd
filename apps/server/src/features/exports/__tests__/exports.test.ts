import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';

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
import { createJpeg } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

async function downloadRows(path: string): Promise<Record<string, string>[]> {
  const response = await site.client.get(`/exports${path}`);
  return parse(response.rawPayload, { bom: true, columns: true });
}

async function publishTask(overrides: Parameters<typeof buildTask>[0]) {
  const task = buildTask(overrides);
  await site.publish(buildProcedureContent([buildNode(site.asset, [task])]));
  return task;
}

describe('a spreadsheet program', () => {
  it('finds a byte order mark, also in an export without rows', async () => {
    const response = await site.client.get('/exports/results');

    expect([...response.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('reads a negative reading and its limits as numbers, with the unit intact', async () => {
    const task = await publishTask({ unit: '°C', min: -0.9, max: -0.6 });
    await site.upload('results', buildResult(task, { value: '-0.8' }));

    expect(await downloadRows('/results')).toMatchObject([
      { Value: '-0.8', Unit: '°C', Minimum: '-0.9', Maximum: '-0.6' },
    ]);
  });

  it('reads a note with a comma, quotes and a newline as one cell', async () => {
    const text = 'Bypass "B" shut,\nseal weeping';
    const result = buildResult(site.task);
    await site.upload('results', result);
    await site.upload('notes', buildNote(result, { text }));

    expect(await downloadRows('/results')).toMatchObject([{ Notes: text }]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('reads the note %s as text', async (text) => {
    const result = buildResult(site.task);
    await site.upload('results', result);
    await site.upload('notes', buildNote(result, { text }));

    expect(await downloadRows('/results')).toMatchObject([{ Notes: `'${text}` }]);
  });

  it('reads a formula in the answer to a text task as text', async () => {
    const task = await publishTask({ input_type: 'text', unit: null, min: null, max: null });
    await site.upload('results', buildResult(task, { value: '-2+3' }));

    expect(await downloadRows('/results')).toMatchObject([{ Value: "'-2+3" }]);
  });

  it('reads times in the site’s time zone, in summer and in winter', async () => {
    await site.upload(
      'logs',
      buildLog({ created_at: '2026-01-15T23:30:00Z' }),
      buildLog({ created_at: '2025-07-15T23:30:00Z' }),
    );

    expect(await downloadRows('/logs')).toMatchObject([
      { Written: '2026-01-16 00:30:00', 'Time zone': 'Europe/Berlin' },
      { Written: '2025-07-16 01:30:00', 'Time zone': 'Europe/Berlin' },
    ]);
  });
});

describe('the results export', () => {
  it('holds every result once, in order, when a run spans several batches', async () => {
    const run = buildRun(site.procedure);
    const results = Array.from({ length: 600 }, (_, index) =>
      buildResult(site.task, {
        run_id: run.id,
        value: String(index),
        recorded_at: offsetTestTime(index - 600),
      }),
    );
    for (const start of [0, 200, 400]) {
      await site.operator.put('/results', { items: results.slice(start, start + 200) });
    }
    await site.upload('runs', run);

    const rows = await downloadRows('/results');

    expect(rows.map((row) => row.Value)).toEqual(results.map((result) => result.value));
  });

  it('holds the results of more runs than fit in one batch', async () => {
    const items = Array.from({ length: 120 }, () => buildResult(site.task));
    await site.operator.put('/results', { items });

    expect(await downloadRows('/results')).toHaveLength(items.length);
  });

  it('follows the filter of the runs list', async () => {
    const completed = buildRun(site.procedure, { completed_at: offsetTestTime(1) });
    const open = buildRun(site.procedure);
    await site.upload('runs', completed, open);
    await site.upload(
      'results',
      buildResult(site.task, { run_id: completed.id, value: '11' }),
      buildResult(site.task, { run_id: open.id, value: '22' }),
    );

    expect(await downloadRows('/results?status=completed')).toMatchObject([{ Value: '11' }]);
  });

  it('joins a result’s notes oldest first and counts their photos', async () => {
    const result = buildResult(site.task);
    const laterNote = buildNote(result, { text: 'Second', created_at: offsetTestTime(1) });
    const photo = { id: crypto.randomUUID(), parent_type: 'note', parent_id: laterNote.id };
    await site.upload('results', result);
    await site.upload('notes', laterNote, buildNote(result, { text: 'First' }));
    await site.operator.uploadPhoto(photo, await createJpeg());

    expect(await downloadRows('/results')).toMatchObject([{ Notes: 'First\nSecond', Photos: '1' }]);
  });

  it('marks a corrected value and its correction', async () => {
    const mistyped = buildResult(site.task, { value: '465', recorded_at: offsetTestTime(-1) });
    const { id, run_id } = mistyped;
    await site.upload(
      'results',
      mistyped,
      buildResult(site.task, { run_id, value: '46.5', corrected_result_id: id }),
    );

    expect(await downloadRows(`/runs/${run_id}`)).toMatchObject([
      { Value: '465', Status: 'Corrected', Correction: 'No' },
      { Value: '46.5', Status: 'OK', Correction: 'Yes' },
    ]);
  });
});

it('exports the requests of the filter in the user’s words', async () => {
  await site.upload(
    'work-orders',
    buildWorkOrder(site.asset, { priority: 'urgent' }),
    buildWorkOrder(site.asset, { priority: 'low' }),
  );

  expect(await downloadRows('/work-orders?priority=urgent')).toMatchObject([
    { Number: 'WR-1', Priority: 'Urgent', Status: 'New', Asset: 'Feed pump' },
  ]);
});
