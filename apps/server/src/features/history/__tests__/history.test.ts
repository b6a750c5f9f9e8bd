import { randomUUID } from 'node:crypto';

import type { ResultBatchItem } from '@gaugewalk/domain';
import { beforeEach, expect, test } from 'vitest';

import {
  buildNode,
  buildNote,
  buildProcedureContent,
  buildResult,
  buildTask,
} from '../../../../test/builders';
import { createJpeg, seedSite, type TestSite, type TestUser } from '../../../../test/seed';
import { establishSyncBaseline, downloadItems } from '../../../../test/sync-helpers';
import { setUpTestServer } from '../../../../test/test-server';
import { TASKS_PER_PAGE } from '../queries';

const testServer = await setUpTestServer();
const jpeg = await createJpeg();
let site: TestSite;
let operator: TestUser;
let result: ResultBatchItem;

beforeEach(async () => {
  site = await seedSite(testServer);
  operator = site.operator;
  result = buildResult(site.task);
});

async function uploadNotePhoto(note: { id: string }) {
  const id = randomUUID();
  await operator.uploadPhoto({ id, parent_type: 'note', parent_id: note.id }, jpeg);
  return id;
}

test('a photo and note that arrive before their result are joined to it', async () => {
  const note = buildNote(result);
  const photoId = await uploadNotePhoto(note);
  await operator.upload('notes', note);
  await operator.upload('results', result);
  expect(await downloadItems(site.supervisor, 'history')).toMatchObject([
    {
      id: result.id,
      unit: 'psi',
      display_name: 'Test operator',
      notes: [{ text: note.text, photo_ids: [photoId] }],
    },
  ]);
});

test('another user’s note is not joined to the result', async () => {
  await operator.upload('results', result);
  await site.supervisor.upload('notes', buildNote(result));
  expect(await downloadItems(operator, 'history')).toMatchObject([{ notes: [] }]);
});

test('another user’s photo is not joined to the note', async () => {
  const note = buildNote(result);
  const photo = { id: randomUUID(), parent_type: 'note', parent_id: note.id };
  expect((await site.supervisor.uploadPhoto(photo, jpeg)).statusCode).toBe(200);
  await operator.upload('notes', note);
  await operator.upload('results', result);
  expect(await downloadItems(operator, 'history')).toMatchObject([{ notes: [{ photo_ids: [] }] }]);
});

test('a first download has the latest 20 results of a task', async () => {
  const items = Array.from({ length: 25 }, (_, day) =>
    buildResult(site.task, { recorded_at: new Date(Date.UTC(2026, 1, 25 - day)).toISOString() }),
  );
  await operator.put('/results', { items });
  expect(await downloadItems(operator, 'history')).toMatchObject(
    items.slice(0, 20).map(({ id }) => ({ id })),
  );
});

test('a first download pages through more tasks than one page holds', async () => {
  const tasks = Array.from({ length: TASKS_PER_PAGE }, () => buildTask());
  await site.publish(buildProcedureContent([buildNode(site.asset, tasks)]));
  await operator.put('/results', { items: tasks.map((task) => buildResult(task)) });
  await operator.upload('results', result);
  expect(await downloadItems(operator, 'history')).toHaveLength(TASKS_PER_PAGE + 1);
});

test.each<[string, (note: { id: string }) => Promise<unknown>]>([
  ['note', () => operator.upload('notes', buildNote(result))],
  ['photo', uploadNotePhoto],
  ['deletion of a note', (note) => operator.delete(`/notes/${note.id}`)],
  [
    'correction',
    () => operator.upload('results', buildResult(site.task, { corrected_result_id: result.id })),
  ],
])('a later %s sends the result again', async (_description, applyChange) => {
  const note = buildNote(result);
  await operator.upload('notes', note);
  await operator.upload('results', result);
  const since = await establishSyncBaseline(testServer.database, operator);
  await applyChange(note);
  expect(await downloadItems(operator, 'history', since)).toContainEqual(
    expect.objectContaining({ id: result.id }),
  );
});

test('deleting one of a task’s latest 20 results sends the 21st', async () => {
  const oldestResult = buildResult(site.task, { recorded_at: '2026-01-01T00:00:00.000Z' });
  const otherResults = Array.from({ length: 19 }, () => buildResult(site.task));
  await operator.put('/results', { items: [oldestResult, result, ...otherResults] });
  const since = await establishSyncBaseline(testServer.database, operator);

  await operator.delete(`/results/${result.id}`);

  const items = await downloadItems(operator, 'history', since);
  expect(items.map(({ id }) => id).sort()).toEqual([oldestResult.id, result.id].sort());
});
