import { expect, test } from 'vitest';

import { buildPumpRound } from '../../../test/builders';
import {
  addLog,
  createAppInRun,
  createAppWithReadings,
  startUnlockedRun,
} from '../../../test/scenarios';
import { createSignedInApp, killAndRelaunch } from '../../../test/signed-in-app';
import {
  abandonRun,
  deleteLog,
  deleteResult,
  openLogDraft,
  saveDraft,
  saveResult,
  selectDraft,
  selectIsNodeUnlocked,
  selectLatestProcedures,
  selectLogs,
  selectRunPosition,
  selectRunResults,
  selectTaskInput,
  setRunPosition,
  setTaskInput,
  updateDraft,
} from '..';

test('after a kill, a run resumes at the same task with its input and its unlocked node', async () => {
  const app = await createAppInRun();
  const { runId, taskId } = app.getTask(0);
  await app.execute(setRunPosition({ runId, taskId, nodeId: app.getNodeId(0) }));
  await app.execute(setTaskInput({ runId, taskId, text: '42.5' }));

  const state = (await killAndRelaunch(app)).getState();

  expect(selectRunPosition(state, runId)?.task_id).toBe(taskId);
  expect(selectTaskInput(state, runId, taskId)?.text).toBe('42.5');
  expect(selectIsNodeUnlocked(state, runId, app.getNodeId(0))).toBe(true);
});

test('on a full disk, a reading is reported as not saved and stays an input', async () => {
  const app = await createAppInRun();
  const task = app.getTask(0);
  await app.execute(setTaskInput({ ...task, text: '42' }));
  app.services.databaseFiles.isDiskFull = true;

  const result = await app.dispatch(saveResult({ ...task, value: '42' }));

  expect(result).toMatchObject({ error: { code: 'not_saved' } });
  expect(selectRunResults(app.getState(), app.runId)).toEqual([]);
  expect(selectTaskInput(app.getState(), app.runId, task.taskId)?.text).toBe('42');
});

test('three pending results survive a failed write and a restart', async () => {
  const app = await createAppWithReadings(3);
  app.services.databaseFiles.failNextWrite();
  await app.dispatch(saveResult({ ...app.getTask(0), value: '31' }));

  const results = selectRunResults((await killAndRelaunch(app)).getState(), app.runId);

  expect(results.map((result) => result.value)).toEqual(['30', '30', '30']);
});

test('saving a draft again after a failed write creates one record', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openLogDraft({ text: 'Floor is wet.' }));
  app.services.databaseFiles.failNextWrite();
  await app.dispatch(saveDraft(id));

  await app.execute(saveDraft(id));

  expect(selectLogs((await killAndRelaunch(app)).getState())).toMatchObject([{ id, revision: 1 }]);
});

test('text typed on a full disk stays in the draft and is reported as not saved', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openLogDraft());
  app.services.databaseFiles.isDiskFull = true;

  const result = await app.dispatch(updateDraft(id, { text: 'Steam leak' }));

  expect(result).toMatchObject({ error: { code: 'not_saved' } });
  expect(selectDraft(app.getState(), 'log', id)?.fields.text).toBe('Steam leak');
});

test('a deletion that cannot be written keeps the photo file', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app, {}, 1);
  app.services.databaseFiles.failNextWrite();

  await app.dispatch(deleteLog(id));

  expect(app.services.photoFiles.listFiles()).toHaveLength(1);
});

test('a keypad press writes one row', async () => {
  const app = await createAppWithReadings(20);
  const { databaseFiles } = app.services;
  databaseFiles.writtenRowCount = 0;

  await app.execute(setTaskInput({ ...app.getTask(0), text: '4' }));

  expect(databaseFiles.writtenRowCount).toBe(1);
});

test('saving a reading does not copy the results of another run', async () => {
  const app = await createAppInRun();
  await app.execute(saveResult({ ...app.getTask(0), value: '30' }));
  await app.execute(abandonRun({ runId: app.runId, reason: 'Called away' }));
  const nextRun = await startUnlockedRun(app, buildPumpRound());
  await app.account.sync.waitUntilIdle();
  const results = selectRunResults(app.getState(), app.runId);

  await app.execute(saveResult({ ...nextRun.getTask(0), value: '31' }));

  expect(selectRunResults(app.getState(), app.runId)).toBe(results);
});

test('deleting the only result of a run deletes it from disk', async () => {
  const app = await createAppWithReadings(1);
  await app.execute(deleteResult(app.resultIds[0] ?? ''));
  expect((await killAndRelaunch(app)).getState().results).toEqual({});
});

test('saving a reading does not recompute the procedure list', async () => {
  const app = await createAppInRun();
  const procedures = selectLatestProcedures(app.getState());

  await app.execute(saveResult({ ...app.getTask(0), value: '30' }));

  expect(selectLatestProcedures(app.getState())).toBe(procedures);
});
