import { screen } from '@testing-library/react-native';

import { buildProcedure, buildPumpRound } from '../builders';
import { renderSignedInApp, runAndSettle } from '../render-app';
import { seedRun } from '../run-seeds';

const PUMP_ROUND = buildPumpRound();

test('acceptance 1: a fresh install shows the empty message and the Download button', async () => {
  await renderSignedInApp();

  expect(screen.getByText('No procedures yet — tap Download latest')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download latest' })).toBeOnTheScreen();
});

test('acceptance 2: Download latest lists PR-101 v3, which then opens offline', async () => {
  const app = await renderSignedInApp();
  app.services.server.publishProcedure(PUMP_ROUND);

  await app.tap('Download latest');
  expect(await screen.findByText('PR-101 · v3 · 2 assets')).toBeOnTheScreen();

  await runAndSettle(() => app.services.setOnline(false));
  await app.restart();
  await app.tap(/^Pump round/);
  expect(screen.getByText(/^Version 3/)).toBeOnTheScreen();
  expect(screen.getByText('P-12 inlet')).toBeOnTheScreen();
});

test('acceptance 3: a run keeps the v3 tasks after v4 downloads, and a new run uses v4', async () => {
  const app = await renderSignedInApp({
    procedures: [PUMP_ROUND],
    seed: async (seededApp) => void (await seedRun(seededApp, PUMP_ROUND)),
  });
  const nodes = [{ title: 'P-12 inlet', tag_code: 'P-12', tasks: [{ prompt: 'Seal pressure' }] }];
  app.services.server.publishProcedure(buildPumpRound({ version: 4, nodes }));

  await app.tap('Download latest');
  await app.tap(/^Pump round/);
  expect(screen.getByText('Newer version available')).toBeOnTheScreen();
  await app.tap('Unlock node');
  await app.scanWithCamera('P-12');
  expect(await screen.findByText('Inlet pressure')).toBeOnTheScreen();

  await app.tap('Back');
  await app.tap('More');
  await app.tap(/^Abandon run/);
  await app.tap('Called away');
  await app.tap('Abandon run');
  await app.tap('Start run');
  expect(screen.getByText(/^Version 4/)).toBeOnTheScreen();
  await app.tap('Unlock node');
  await app.scanWithCamera('P-12');
  expect(await screen.findByText('Seal pressure')).toBeOnTheScreen();
});

test('acceptance 4: "pump" lists only procedures with it in the title, code or an asset name', async () => {
  const matchingProcedures = [
    buildProcedure({ code: 'PR-101', title: 'Pump round' }),
    buildProcedure({ code: 'PUMP-2', title: 'Weekly test' }),
    buildProcedure({
      code: 'PR-103',
      title: 'Fire system',
      nodes: [{ asset: { name: 'Jockey pump' } }],
    }),
  ];
  const otherProcedures = Array.from({ length: 7 }, (_, index) =>
    buildProcedure({ code: `PR-20${index}`, title: `Boiler ${index}`, description: 'Not a pump.' }),
  );
  const app = await renderSignedInApp({ procedures: [...matchingProcedures, ...otherProcedures] });
  expect(screen.getAllByText(/ · v1 · /)).toHaveLength(10);

  await app.fill('Search procedures', 'pump');

  const listedLines = screen.getAllByText(/ · v1 · /).map((line) => String(line.props.children));
  expect(listedLines.map((line) => line.split(' ')[0]).sort()).toEqual([
    'PR-101',
    'PR-103',
    'PUMP-2',
  ]);
});

test('acceptance 5: the camera unlocks "P-12 inlet" with P-12, and shows the mismatch for P-13', async () => {
  const app = await renderSignedInApp({ procedures: [PUMP_ROUND] });
  await app.tap(/^Pump round/);
  await app.tap('Start run');
  await app.tap(/^P-12 inlet.*, locked/);

  await app.scanWithCamera('P-13');
  expect(screen.getByText('Tag belongs to Feed pump P-13, not this node')).toBeOnTheScreen();

  await app.scanWithCamera('P-12');
  expect(await screen.findByText('Inlet pressure')).toBeOnTheScreen();
  await app.tap('Back');
  expect(screen.getByRole('button', { name: /^P-12 inlet.*, unlocked/ })).toBeOnTheScreen();
});
