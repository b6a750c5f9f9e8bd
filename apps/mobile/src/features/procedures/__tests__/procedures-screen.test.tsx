import { fireEvent, screen } from '@testing-library/react-native';

import { buildProcedure, buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { seedRun } from '../../../../test/run-seeds';
import { abandonRun, selectRuns } from '../../../state';

const PUMP_ROUND = buildPumpRound();
const BOILER_LOG = buildProcedure({ code: 'PR-204', title: 'Boiler log' });

function renderWithOpenRun(valuesByPrompt: Record<string, string> = {}): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [PUMP_ROUND, BOILER_LOG],
    seed: async (app) => void (await seedRun(app, PUMP_ROUND, valuesByPrompt)),
  });
}

test('an open run shows its progress and next node', async () => {
  await renderWithOpenRun({ 'Inlet pressure': '42' });

  expect(screen.getByText('1 of 5 tasks · next: P-12 inlet')).toBeOnTheScreen();
});

test('the In progress filter lists only procedures with an open run', async () => {
  await renderWithOpenRun();

  await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: 'In progress' })));

  expect(screen.getByText('Pump round')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler log')).toBeNull();
});

test('Resume tapped three times opens one Scan, which closes to Procedure detail', async () => {
  const app = await renderWithOpenRun();
  const resumeButton = screen.getByRole('button', { name: 'Resume Pump round' });

  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(resumeButton)));
  await app.tap('Close');
  await app.tap('Back');

  expect(screen.getByLabelText('Search procedures')).toBeOnTheScreen();
});

test('a search that matches an asset names it', async () => {
  const app = await renderSignedInApp({ procedures: [PUMP_ROUND] });

  await app.fill('Search procedures', 'p-13');

  expect(screen.getByText('Asset: Feed pump P-13')).toBeOnTheScreen();
});

test('Show all procedures clears a search without matches', async () => {
  const app = await renderSignedInApp({ procedures: [PUMP_ROUND] });
  await app.fill('Search procedures', 'turbine');

  await app.tap('Show all procedures');

  expect(screen.getByText('Pump round')).toBeOnTheScreen();
});

test('a download says how many procedures it brought', async () => {
  const app = await renderSignedInApp({ procedures: [PUMP_ROUND] });
  app.services.server.publishProcedure(BOILER_LOG);

  await app.tap('Download latest');

  expect(await screen.findByText('1 procedure downloaded')).toBeOnTheScreen();
});

test('during the first download, the empty list does not ask for a download', async () => {
  const app = await renderSignedInApp();
  app.services.server.intercept = () => new Promise(() => undefined);

  await app.tap('Download latest');

  expect(screen.getByText('Downloading procedures…')).toBeOnTheScreen();
  expect(screen.queryByText(/tap Download latest/)).toBeNull();
});

test('a download offline says so and keeps the list', async () => {
  const app = await renderSignedInApp({ procedures: [PUMP_ROUND] });
  await runAndSettle(() => app.services.setOnline(false));

  await app.tap('Download latest');

  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
  expect(screen.getByText('Pump round')).toBeOnTheScreen();
});

describe('a procedure that is retired during a run', () => {
  async function renderRetiredProcedure(): Promise<RenderedApp> {
    const app = await renderWithOpenRun();
    app.services.server.publishProcedure(buildPumpRound({ version: 4, retired: true }));
    await app.tap('Download latest');
    return app;
  }

  test('stays in the list while the run is open', async () => {
    await renderRetiredProcedure();

    expect(screen.getByText('Pump round')).toBeOnTheScreen();
  });

  test('leaves the list when the run ends', async () => {
    const app = await renderRetiredProcedure();
    const runId = selectRuns(app.store.getState())[0]?.id ?? '';

    await runAndSettle(() => app.store.dispatch(abandonRun({ runId, reason: 'Retired' })));

    expect(screen.queryByText('Pump round')).toBeNull();
  });
});
