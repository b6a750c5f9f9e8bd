import { buildProcedure } from '../../../../test/builders';
import { findNode, findTask, seedRun } from '../../../../test/run-seeds';
import { createSignedInApp, type SignedInApp } from '../../../../test/signed-in-app';
import { abandonRun, setRunPosition, setTaskInput } from '../../../state';
import { selectNextNodeId, selectRunRoute } from '../run-route';

const PROCEDURE = buildProcedure({
  nodes: [
    { title: 'First', tasks: [{ prompt: 'Level' }] },
    { title: 'Second', tasks: [{ prompt: 'Flow' }, { prompt: 'Remarks', required: false }] },
    { title: 'Third', tasks: [{ prompt: 'Noise', required: false }] },
  ],
});
const FIRST_ID = findNode(PROCEDURE, 'First').id;
const SECOND_ID = findNode(PROCEDURE, 'Second').id;
const THIRD_ID = findNode(PROCEDURE, 'Third').id;

let app: SignedInApp;
beforeEach(async () => {
  app = await createSignedInApp({ procedures: [PROCEDURE] });
});
afterEach(() => app.session.close());

test('a new run opens Scan for its first node', async () => {
  const runId = await seedRun(app, PROCEDURE);

  expect(selectRunRoute(app.getState(), { runId })).toEqual({
    pathname: '/runs/[runId]/scan',
    params: { runId, nodeId: FIRST_ID },
  });
});

test('a locked node with only optional tasks is still visited', async () => {
  const runId = await seedRun(app, PROCEDURE, { Flow: '1' });

  expect(selectNextNodeId(app.getState(), runId, SECOND_ID)).toBe(THIRD_ID);
});

test('after the last node the route returns to an earlier unfinished one', async () => {
  const runId = await seedRun(app, PROCEDURE, { Noise: '1' });

  expect(selectNextNodeId(app.getState(), runId, THIRD_ID)).toBe(FIRST_ID);
});

test('with only a passed optional task left the route leads to the summary', async () => {
  const runId = await seedRun(app, PROCEDURE, { Level: '1', Flow: '1', Noise: '1' });

  expect(selectRunRoute(app.getState(), { runId }).pathname).toBe('/runs/[runId]/summary');
});

test('resuming returns to a task with typed input, also in a finished node', async () => {
  const runId = await seedRun(app, PROCEDURE, { Flow: '1' });
  const position = { runId, nodeId: SECOND_ID, taskId: findTask(PROCEDURE, 'Remarks').id };
  await app.execute(setRunPosition(position));
  await app.execute(setTaskInput({ ...position, text: '42.5' }));

  expect(selectRunRoute(app.getState(), { runId }).params).toEqual(position);
});

test('a locked node of an ended run opens Task entry', async () => {
  const runId = await seedRun(app, PROCEDURE);
  await app.execute(abandonRun({ runId, reason: 'Called away' }));

  const { pathname } = selectRunRoute(app.getState(), { runId, nodeId: FIRST_ID });

  expect(pathname).toBe('/runs/[runId]/nodes/[nodeId]');
});
