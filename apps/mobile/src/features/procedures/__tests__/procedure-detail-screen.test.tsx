import type { Procedure } from '@gaugewalk/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildProcedure, buildPumpRound, createStableId } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { findTask, PUMP_ROUND_VALUES, seedRun } from '../../../../test/run-seeds';
import { selectRuns, setTaskInput } from '../../../state';

const PUMP_ROUND = buildPumpRound();

/** Without `valuesByPrompt` no run is started. */
function renderDetail(
  procedure: Procedure,
  valuesByPrompt?: Record<string, string>,
): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [procedure],
    url: `/procedures/${procedure.id}`,
    seed: async (app) => void (valuesByPrompt && (await seedRun(app, procedure, valuesByPrompt))),
  });
}

async function submitAbandonment(app: RenderedApp): Promise<void> {
  await app.tap('More');
  await app.tap(/^Abandon run/);
  await app.fill('Reason', 'Fire alarm');
  await app.tap('Abandon run');
}

test('Start run tapped three times creates one run', async () => {
  const app = await renderDetail(PUMP_ROUND);
  const startButton = screen.getByRole('button', { name: 'Start run' });

  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(startButton)));

  expect(selectRuns(app.store.getState())).toHaveLength(1);
});

test('a repeated tap does not press the button that replaces Start run', async () => {
  const app = await renderDetail(PUMP_ROUND);
  await app.tap('Start run');

  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Unlock node' })));

  expect(screen.queryByLabelText('Handheld scanner')).toBeNull();
});

test('Start run on a full disk says that it was not saved', async () => {
  const app = await renderDetail(PUMP_ROUND);
  app.services.databaseFiles.failNextWrite();

  await app.tap('Start run');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
});

test('before a run, a node lists its tasks and limits', async () => {
  const app = await renderDetail(PUMP_ROUND);

  await app.tap(/^P-12 inlet/);

  expect(screen.getByText('Inlet pressure')).toBeOnTheScreen();
  expect(screen.getByText('Number · 10–50 psi')).toBeOnTheScreen();
});

test('an out-of-limit reading without a note is flagged on its node', async () => {
  await renderDetail(PUMP_ROUND, { 'Inlet pressure': '62' });

  expect(screen.getByText('1 of 3 tasks · 1 needs a note')).toBeOnTheScreen();
});

test.each([
  ['false', '1 of 2 tasks'],
  ['true', '1 of 3 tasks'],
])('answering %s to a condition gives the progress %s', async (answer, expectedProgress) => {
  const task_id = createStableId('running');
  const tasks = [
    { id: task_id, prompt: 'Running?', input_type: 'boolean' as const },
    {
      prompt: 'Flow',
      visibility_condition: { type: 'answer' as const, task_id, values: ['true'] },
    },
  ];

  await renderDetail(buildProcedure({ nodes: [{ tasks }, {}] }), { 'Running?': answer });

  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
});

test('with every required task recorded, the main action opens the summary', async () => {
  const app = await renderDetail(PUMP_ROUND, PUMP_ROUND_VALUES);

  await app.tap('Review and complete');

  expect(screen.getByRole('heading', { name: 'Run summary' })).toBeOnTheScreen();
});

test('an abandoned run can be reopened, with its reason and readings', async () => {
  const app = await renderDetail(PUMP_ROUND, { 'Inlet pressure': '42' });
  await submitAbandonment(app);

  await app.tap(/^Started today/);

  expect(screen.getByText('Fire alarm')).toBeOnTheScreen();
  expect(screen.getByText('42 psi')).toBeOnTheScreen();
});

test('with a value that is typed and not saved, Abandon run warns that it will be lost', async () => {
  const taskId = findTask(PUMP_ROUND, 'Remarks').id;
  const app = await renderSignedInApp({
    procedures: [PUMP_ROUND],
    url: `/procedures/${PUMP_ROUND.id}`,
    async seed(signedInApp) {
      const runId = await seedRun(signedInApp, PUMP_ROUND, PUMP_ROUND_VALUES);
      await signedInApp.execute(setTaskInput({ runId, taskId, text: 'Rattles' }));
    },
  });

  await app.tap('More');
  await app.tap(/^Abandon run/);

  expect(screen.getByText(/What you typed for “Remarks” will be lost/)).toBeOnTheScreen();
});

test('abandoning on a full disk keeps the typed reason', async () => {
  const app = await renderDetail(PUMP_ROUND, {});
  app.services.databaseFiles.isDiskFull = true;

  await submitAbandonment(app);

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Fire alarm');
});

test('a link to a procedure that is not downloaded says so', async () => {
  await renderSignedInApp({ url: `/procedures/${PUMP_ROUND.id}` });

  expect(screen.getByText('This procedure isn’t on this phone')).toBeOnTheScreen();
});
