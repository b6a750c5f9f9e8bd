import { fireEvent, screen } from '@testing-library/react-native';

import { buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { findNode, findTask, PUMP_ROUND_VALUES, seedRun } from '../../../../test/run-seeds';
import type { SignedInApp } from '../../../../test/signed-in-app';
import { selectRuns, setTaskInput, skipNode } from '../../../state';

const PUMP_ROUND = buildPumpRound();

function renderSummary(
  valuesByPrompt: Record<string, string>,
  prepareRun?: (app: SignedInApp, runId: string) => Promise<unknown>,
): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [PUMP_ROUND],
    async seed(app) {
      const runId = await seedRun(app, PUMP_ROUND, valuesByPrompt);
      await prepareRun?.(app, runId);
      return `/runs/${runId}/summary`;
    },
  });
}

function skipSecondNode({ execute }: SignedInApp, runId: string): Promise<void> {
  const nodeId = findNode(PUMP_ROUND, 'P-13 inlet').id;
  return execute(skipNode({ runId, nodeId, reason: 'Out of service' }));
}

function getRunStatus(app: RenderedApp): string | undefined {
  return selectRuns(app.store.getState())[0]?.status;
}

test('the counts show done, skipped and out-of-limit tasks', async () => {
  await renderSummary(
    { 'Inlet pressure': '62', 'Any leaks?': 'false', 'Scan the isolation valve': 'VLV-7' },
    skipSecondNode,
  );

  for (const label of ['Done: 3', 'Skipped: 2', 'Out of limit: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a node that was skipped whole is one row with its reason', async () => {
  await renderSummary({}, skipSecondNode);

  expect(screen.getByText('2 tasks · Out of service')).toBeOnTheScreen();
});

test('Complete with required tasks open says why and leaves the run open', async () => {
  const app = await renderSummary({ 'Inlet pressure': '42' });

  await app.tap('Complete');

  expect(screen.getByText('This run isn’t finished')).toBeOnTheScreen();
  expect(getRunStatus(app)).toBe('in_progress');
});

test('a blocking locked node opens its Scan', async () => {
  const app = await renderSummary({ 'Inlet pressure': '42' });

  await app.tap(/^P-13 inlet/);

  expect(screen.getByText('Scan this node’s tag to unlock it')).toBeOnTheScreen();
});

test('finishing a node opened from the summary returns to that summary', async () => {
  const app = await renderSummary({}, skipSecondNode);
  await app.tap('P-12 inlet');

  await app.tap('Can’t reach it');
  await app.tap('Out of service');
  await app.tap('Skip node');

  expect(screen.getAllByText('Run summary', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByLabelText('Skipped: 5')).toBeOnTheScreen();
});

test('an out-of-limit reading without a note is listed as blocking', async () => {
  await renderSummary({ ...PUMP_ROUND_VALUES, 'Inlet pressure': '62' });

  expect(screen.getByText('P-12 inlet · needs a note')).toBeOnTheScreen();
});

test('text typed for an optional task and not saved blocks Complete', async () => {
  const taskId = findTask(PUMP_ROUND, 'Remarks').id;
  const app = await renderSummary(PUMP_ROUND_VALUES, ({ execute }, runId) =>
    execute(setTaskInput({ runId, taskId, text: 'Rattles' })),
  );

  await app.tap('Complete');

  expect(screen.getByText('P-13 inlet · typed, not saved')).toBeOnTheScreen();
  expect(getRunStatus(app)).toBe('in_progress');
});

test('a yes/no answer that is not saved is listed in words', async () => {
  const taskId = findTask(PUMP_ROUND, 'Any leaks?').id;

  await renderSummary(PUMP_ROUND_VALUES, ({ execute }, runId) =>
    execute(setTaskInput({ runId, taskId, text: 'true' })),
  );

  expect(screen.getByText('Yes')).toBeOnTheScreen();
});

test('Complete tapped three times completes once and stays on the summary', async () => {
  const app = await renderSummary(PUMP_ROUND_VALUES);
  const completeButton = screen.getByRole('button', { name: 'Complete' });

  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(completeButton)));

  expect(await screen.findByText('Run completed and uploaded')).toBeOnTheScreen();
  expect(app.services.haptics.played).toEqual(['success']);
});

test('a run completed offline says that it is on this phone', async () => {
  const app = await renderSummary(PUMP_ROUND_VALUES);
  await runAndSettle(() => app.services.setOnline(false));

  await app.tap('Complete');

  expect(screen.getByText('Run completed and saved on this phone')).toBeOnTheScreen();
});

test('a run completed offline says that it is uploaded after a reconnection', async () => {
  const app = await renderSummary(PUMP_ROUND_VALUES);
  await runAndSettle(() => app.services.setOnline(false));
  await app.tap('Complete');

  await runAndSettle(() => app.services.setOnline(true));

  expect(await screen.findByText('Run completed and uploaded')).toBeOnTheScreen();
});

test('Complete on a full disk says that it was not saved and leaves the run open', async () => {
  const app = await renderSummary(PUMP_ROUND_VALUES);
  app.services.databaseFiles.isDiskFull = true;

  await app.tap('Complete');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(getRunStatus(app)).toBe('in_progress');
});
