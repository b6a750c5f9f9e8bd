import { expect, test } from 'vitest';

import { buildPumpRound } from '../../../test/builders';
import { addNote, createAppInRun, createAppWithReadings } from '../../../test/scenarios';
import {
  completeRun,
  correctResult,
  deleteNote,
  deleteResult,
  discardTaskInput,
  openNoteDraft,
  reserveResultId,
  saveResult,
  selectDraft,
  selectIsNodeUnlocked,
  selectNotes,
  selectRun,
  selectRunProgress,
  selectRunResults,
  selectTaskInput,
  setTaskInput,
  skipNode,
  skipTask,
  startCorrection,
} from '..';

async function createAppWithSyncedReading() {
  const app = await createAppWithReadings(1);
  await app.account.sync.syncNow();
  return app;
}

test('a task of a locked node takes no value', async () => {
  const app = await createAppInRun(buildPumpRound(), 0);
  const result = await app.dispatch(saveResult({ ...app.getTask(0), value: '30' }));
  expect(result).toMatchObject({ error: { code: 'node_locked' } });
});

test('a decimal comma is stored as a point', async () => {
  const app = await createAppInRun();
  expect((await app.execute(saveResult({ ...app.getTask(0), value: '2,5' }))).value).toBe('2.5');
});

test.each(['1.2.3', '--5', '-', '', 'P-12'])('%j is never saved as a number', async (value) => {
  const app = await createAppInRun();
  await app.dispatch(saveResult({ ...app.getTask(0), value }));
  expect(selectRunResults(app.getState(), app.runId)).toEqual([]);
});

test('text is saved without the characters that the server cannot store', async () => {
  const app = await createAppInRun();
  const result = await app.execute(saveResult({ ...app.getTask(4), value: 'Hot\0 \uD83Dpipe' }));
  expect(result.value).toBe('Hot pipe');
});

test('three quick saves of one value create one result with one revision', async () => {
  const app = await createAppInRun();
  await Promise.all(
    [1, 2, 3].map(() => app.execute(saveResult({ ...app.getTask(0), value: '30' }))),
  );
  expect(selectRunResults(app.getState(), app.runId)).toMatchObject([{ revision: 1 }]);
});

test('changing a pending result raises its revision', async () => {
  const app = await createAppWithReadings(1);
  const result = await app.execute(saveResult({ ...app.getTask(0), value: '31' }));
  expect(result).toMatchObject({ id: app.resultIds[0], value: '31', revision: 2 });
});

test('a synced result is read-only', async () => {
  const app = await createAppWithSyncedReading();
  const result = await app.dispatch(saveResult({ ...app.getTask(0), value: '31' }));
  expect(result).toMatchObject({ error: { code: 'read_only' } });
});

test('a value entered after a deletion gets a new id', async () => {
  const app = await createAppInRun();
  const deleted = await app.execute(saveResult({ ...app.getTask(0), value: '30' }));
  await app.execute(setTaskInput({ ...app.getTask(0), text: '3' }));
  await app.execute(deleteResult(deleted.id));

  const result = await app.execute(saveResult({ ...app.getTask(0), value: '31' }));

  expect(result.id).not.toBe(deleted.id);
});

test('a note written before the value belongs to the result, also after clearing the input', async () => {
  const app = await createAppInRun();
  await addNote(app, await app.execute(reserveResultId(app.getTask(0))));
  await app.execute(discardTaskInput(app.getTask(0)));

  const result = await app.execute(saveResult({ ...app.getTask(0), value: '30' }));

  expect(selectNotes(app.getState(), result.id)).toHaveLength(1);
});

test('discarding a correction moves its note draft to the original result', async () => {
  const app = await createAppWithSyncedReading();
  const originalId = await app.execute(reserveResultId(app.getTask(0)));
  await app.execute(startCorrection(app.getTask(0)));
  const correctionId = await app.execute(reserveResultId(app.getTask(0)));
  const draftId = await app.execute(
    openNoteDraft({ parent_type: 'task_result', parent_id: correctionId }),
  );

  await app.execute(discardTaskInput(app.getTask(0)));

  expect(selectDraft(app.getState(), 'note', draftId)?.fields.parent_id).toBe(originalId);
});

test('a required task is not skipped without a reason', async () => {
  const app = await createAppInRun();
  const result = await app.dispatch(skipTask({ ...app.getTask(0), reason: '' }));
  expect(result).toMatchObject({ error: { code: 'note_required' } });
});

test('repeated skips add the reason as one note', async () => {
  const app = await createAppInRun();
  const skip = skipTask({ ...app.getTask(0), reason: 'Gauge is broken' });
  const [result] = await Promise.all([app.execute(skip), app.execute(skip)]);
  expect(selectNotes(app.getState(), result.id)).toMatchObject([{ text: 'Gauge is broken' }]);
});

test('skipping a locked node finishes its tasks and unlocks nothing', async () => {
  const app = await createAppInRun(buildPumpRound(), 0);
  const nodeId = app.getNodeId(0);

  await app.execute(skipNode({ runId: app.runId, nodeId, reason: 'Out of service' }));

  const [node] = selectRunProgress(app.getState(), app.runId)?.nodes ?? [];
  expect(node).toMatchObject({ skippedCount: 3, blockingCount: 0 });
  expect(selectIsNodeUnlocked(app.getState(), app.runId, nodeId)).toBe(false);
});

test('skipping a node keeps the readings that it has', async () => {
  const app = await createAppInRun();
  await app.execute(saveResult({ ...app.getTask(0), value: '30' }));
  await app.execute(skipNode({ runId: app.runId, nodeId: app.getNodeId(0), reason: 'Stopped' }));
  expect(selectRunProgress(app.getState(), app.runId)).toMatchObject({
    doneCount: 1,
    skippedCount: 2,
  });
});

test('the last note of an out-of-limit result cannot be deleted', async () => {
  const app = await createAppInRun();
  const result = await app.execute(saveResult({ ...app.getTask(0), value: '62' }));
  const noteId = await addNote(app, result.id);
  expect(await app.dispatch(deleteNote(noteId))).toMatchObject({
    error: { code: 'note_required' },
  });
});

test('a correction is a new result that links to the old one and has the reason as a note', async () => {
  const app = await createAppWithSyncedReading();
  const result = await app.execute(
    correctResult({ ...app.getTask(0), value: '31', reason: 'Misread' }),
  );
  expect(result.corrected_result_id).toBe(app.resultIds[0]);
  expect(selectNotes(app.getState(), result.id)).toMatchObject([{ text: 'Misread' }]);
});

test('a correction without a reason is refused and keeps its input', async () => {
  const app = await createAppWithSyncedReading();
  const task = app.getTask(0);
  await app.execute(startCorrection(task));
  await app.execute(setTaskInput({ ...task, text: '31' }));

  const result = await app.dispatch(correctResult({ ...task, value: '31', reason: '' }));

  expect(result).toMatchObject({ error: { code: 'note_required' } });
  expect(selectTaskInput(app.getState(), app.runId, task.taskId)?.text).toBe('31');
});

test('a correction after completion does not revise the run', async () => {
  const app = await createAppWithReadings(1);
  await app.execute(completeRun(app.runId));
  await app.account.sync.syncNow();

  await app.execute(correctResult({ ...app.getTask(0), value: '31', reason: 'Misread' }));

  expect(selectRun(app.getState(), app.runId)?.sync_state).toBe('synced');
});

test('a result that is still pending after completion takes a linked correction', async () => {
  const app = await createAppWithReadings(1);
  app.services.setOnline(false);
  await app.execute(completeRun(app.runId));

  const result = await app.execute(
    correctResult({ ...app.getTask(0), value: '31', reason: 'Misread' }),
  );

  expect(result.corrected_result_id).toBe(app.resultIds[0]);
});
