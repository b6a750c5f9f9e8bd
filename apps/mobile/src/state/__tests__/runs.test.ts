import { expect, test } from 'vitest';

import { buildProcedure, buildPumpRound } from '../../../test/builders';
import { addNote, createAppInRun, createAppWithReadings } from '../../../test/scenarios';
import { createSignedInApp } from '../../../test/signed-in-app';
import {
  abandonRun,
  completeRun,
  openNoteDraft,
  reserveResultId,
  saveResult,
  selectLatestProcedures,
  selectRun,
  selectRunProcedure,
  selectRunResults,
  selectRuns,
  setTaskInput,
  startRun,
  unlockNode,
  updateDraft,
} from '..';

const PUMP_ROUND = buildPumpRound();

test('three quick taps on Start run create one run', async () => {
  const app = await createSignedInApp({ procedures: [PUMP_ROUND] });
  await Promise.all([1, 2, 3].map(() => app.execute(startRun(PUMP_ROUND.id))));
  expect(selectRuns(app.getState())).toHaveLength(1);
});

test("another node's tag does not unlock a node", async () => {
  const app = await createAppInRun(PUMP_ROUND, 0);
  const scan = {
    runId: app.runId,
    nodeId: app.getNodeId(0),
    code: 'P-13',
    method: 'camera',
  } as const;
  expect(await app.dispatch(unlockNode(scan))).toMatchObject({ error: { code: 'tag_mismatch' } });
});

test('a node unlocked twice records its first method once', async () => {
  const app = await createAppInRun(PUMP_ROUND, 0);
  const scan = { runId: app.runId, nodeId: app.getNodeId(0), code: ' p-12 ' };
  await app.execute(unlockNode({ ...scan, method: 'manual' }));
  await app.execute(unlockNode({ ...scan, method: 'camera' }));
  expect(selectRun(app.getState(), app.runId)?.node_unlocks).toMatchObject([{ method: 'manual' }]);
});

test('a run with an open required task cannot complete', async () => {
  const app = await createAppInRun();
  expect(await app.dispatch(completeRun(app.runId))).toMatchObject({
    error: { code: 'run_incomplete' },
  });
});

test('an out-of-limit reading blocks completion until it has a note', async () => {
  const app = await createAppInRun(buildProcedure({ nodes: [{ tasks: [{ max: 50 }] }] }));
  const result = await app.execute(saveResult({ ...app.getTask(0), value: '62' }));
  expect((await app.dispatch(completeRun(app.runId))).isOk).toBe(false);

  await addNote(app, result.id);

  expect((await app.dispatch(completeRun(app.runId))).isOk).toBe(true);
});

test('completing a run keeps a note on an optional task by skipping the task', async () => {
  const app = await createAppInRun(buildProcedure({ nodes: [{ tasks: [{ required: false }] }] }));
  const resultId = await app.execute(reserveResultId(app.getTask(0)));
  await addNote(app, resultId);

  await app.execute(completeRun(app.runId));

  expect(selectRunResults(app.getState(), app.runId)).toMatchObject([
    { id: resultId, skipped: true },
  ]);
});

test('completing a run keeps the parent of a note draft by skipping its optional task', async () => {
  const app = await createAppInRun(buildProcedure({ nodes: [{ tasks: [{ required: false }] }] }));
  const resultId = await app.execute(reserveResultId(app.getTask(0)));
  const draftId = await app.execute(
    openNoteDraft({ parent_type: 'task_result', parent_id: resultId }),
  );
  await app.execute(updateDraft(draftId, { text: 'Guard is loose' }));

  await app.execute(completeRun(app.runId));

  expect(selectRunResults(app.getState(), app.runId)).toMatchObject([
    { id: resultId, skipped: true },
  ]);
});

test('a run with a typed value that is not saved cannot complete', async () => {
  const app = await createAppWithReadings(1);
  await app.execute(setTaskInput({ ...app.getTask(0), text: '31' }));
  expect(await app.dispatch(completeRun(app.runId))).toMatchObject({
    error: { code: 'run_incomplete' },
  });
});

test('an abandoned run keeps its readings', async () => {
  const app = await createAppWithReadings(2);
  await app.execute(abandonRun({ runId: app.runId, reason: 'Called away' }));
  expect(selectRun(app.getState(), app.runId)).toMatchObject({
    status: 'abandoned',
    result_count: 2,
  });
});

test('a run cannot be abandoned without a reason', async () => {
  const app = await createAppInRun();
  const result = await app.dispatch(abandonRun({ runId: app.runId, reason: ' ' }));
  expect(result).toMatchObject({ error: { fieldErrors: { reason: 'Give a reason.' } } });
});

test('a run keeps the limits of its version when a newer one is downloaded', async () => {
  const app = await createAppInRun();
  const nodes = [{ title: 'P-12 inlet', tasks: [{ prompt: 'Inlet pressure', min: 10, max: 40 }] }];
  app.services.server.publishProcedure(buildPumpRound({ version: 4, nodes }));
  await app.account.sync.downloadLatest();

  const result = await app.execute(saveResult({ ...app.getTask(0), value: '45' }));

  expect(result).toMatchObject({ procedure_version: 3, out_of_limit: false });
});

test('the next run uses the newer version', async () => {
  const app = await createAppInRun();
  app.services.server.publishProcedure(buildPumpRound({ version: 4 }));
  await app.account.sync.downloadLatest();
  await app.execute(abandonRun({ runId: app.runId, reason: 'Called away' }));

  const runId = await app.execute(startRun(PUMP_ROUND.id));

  expect(selectRunProcedure(app.getState(), runId)?.version).toBe(4);
});

test('a retired procedure is listed until its open run ends', async () => {
  const app = await createAppInRun();
  app.services.server.publishProcedure(buildPumpRound({ version: 4, retired: true }));
  await app.account.sync.downloadLatest();
  expect(selectLatestProcedures(app.getState())).toHaveLength(1);

  await app.execute(abandonRun({ runId: app.runId, reason: 'Called away' }));

  expect(selectLatestProcedures(app.getState())).toEqual([]);
});
