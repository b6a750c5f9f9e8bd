import { screen } from '@testing-library/react-native';

import { buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp } from '../../../../test/render-app';
import { addLog, addWaitingDeletion } from '../../../../test/scenarios';
import { startRun } from '../../../state';

const PUMP_ROUND = buildPumpRound();

/** The queue holds a log and its photo. */
async function openDialogWithQueue(): Promise<RenderedApp> {
  const app = await renderSignedInApp({
    url: '/settings',
    seed: async (seededApp) => void (await addLog(seededApp, {}, 1)),
  });
  await app.tap(/Sign out/);
  return app;
}

function countStoredData({ services }: RenderedApp): Record<string, number> {
  return {
    databaseCount: services.databaseFiles.listFileNames().length,
    photoCount: services.photoFiles.listFiles().length,
    tokenCount: services.secureStorage.items.size,
  };
}

test('Sign out counts the unsynced items', async () => {
  await openDialogWithQueue();

  expect(screen.getByText('2 items have not been sent')).toBeOnTheScreen();
});

test('Sign out warns about a deletion that has not been sent', async () => {
  const app = await renderSignedInApp({ url: '/settings', seed: addWaitingDeletion });

  await app.tap(/Sign out/);

  expect(screen.getByText('1 deletion has not been sent')).toBeOnTheScreen();
});

test('Sign out warns about an unfinished run, even after the run has synced', async () => {
  const app = await renderSignedInApp({
    url: '/settings',
    procedures: [PUMP_ROUND],
    seed: async (seededApp) => void (await seededApp.execute(startRun(PUMP_ROUND.id))),
  });

  await app.tap(/Sign out/);

  expect(screen.getByText('You will lose 1 unfinished run')).toBeOnTheScreen();
});

test('Cancel clears nothing', async () => {
  const app = await openDialogWithQueue();

  await app.tap('Cancel');

  expect(countStoredData(app)).toEqual({ databaseCount: 2, photoCount: 1, tokenCount: 1 });
});

test('confirming clears the account’s database, photos and token', async () => {
  const app = await openDialogWithQueue();

  await app.tap('Delete and sign out');

  expect(countStoredData(app)).toEqual({ databaseCount: 1, photoCount: 0, tokenCount: 0 });
});

test('Sync first sends the queue and still waits for confirmation', async () => {
  const app = await openDialogWithQueue();

  await app.tap('Sync first');

  expect(app.services.server.getRecords('log')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Sign out and clear' })).toBeOnTheScreen();
});

test('Sync first without signal keeps the warning and says why', async () => {
  const app = await openDialogWithQueue();
  app.services.server.isReachable = false;

  await app.tap('Sync first');

  expect(screen.getByText('2 items have not been sent')).toBeOnTheScreen();
  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
});
