import { fireEvent, screen } from '@testing-library/react-native';

import { buildPumpRound, PASSWORD } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { addLog, addWaitingDeletion } from '../../../../test/scenarios';
import { sendScannerInput } from '../../../../test/send-scanner-input';
import { selectUnsyncedCount, startRun } from '../../../state';

const PUMP_ROUND = buildPumpRound();

function renderSettings(): Promise<RenderedApp> {
  return renderSignedInApp({ url: '/settings', procedures: [PUMP_ROUND] });
}

/** The queue holds a log and its photo. */
function renderSettingsWithQueue(): Promise<RenderedApp> {
  return renderSignedInApp({
    url: '/settings',
    seed: async (app) => void (await addLog(app, {}, 1)),
  });
}

function countStoredData({ services }: RenderedApp): Record<string, number> {
  return {
    databaseCount: services.databaseFiles.listFileNames().length,
    photoCount: services.photoFiles.listFiles().length,
    tokenCount: services.secureStorage.items.size,
  };
}

async function selectOption(name: string): Promise<void> {
  await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

test('Settings shows the account, its site and the server address', async () => {
  await renderSettings();

  expect(screen.getByText('Day Operator')).toBeOnTheScreen();
  expect(screen.getByText(/operator@example.test\s+Test plant/)).toBeOnTheScreen();
  expect(screen.getByText('rounds.example.test')).toBeOnTheScreen();
});

test('after the session expires, Settings offers sign-in', async () => {
  await renderSignedInApp({
    url: '/settings',
    seed: async (app) => app.services.server.expireSessions(),
  });

  expect(screen.getByRole('button', { name: /Your session has expired/ })).toBeOnTheScreen();
});

test('a change of address asks for sign-in and keeps the queue', async () => {
  const app = await renderSettingsWithQueue();

  await app.tap(/Server address/);
  await app.fill('Server address', 'new.example.test');
  await app.fill('Password', PASSWORD);
  await app.tap('Sign in');

  expect(screen.getByText('new.example.test')).toBeOnTheScreen();
  expect(selectUnsyncedCount(app.store.getState())).toBe(2);
});

test('the chosen appearance survives a restart', async () => {
  const app = await renderSettings();

  await selectOption('Dark');
  await app.restart('/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('Personal information says what is collected', async () => {
  const app = await renderSettings();

  await app.tap(/Personal information/);

  expect(screen.getByText(/^Your name, email, role and site/)).toBeOnTheScreen();
});

describe('Sign out', () => {
  test('it counts the unsynced items', async () => {
    const app = await renderSettingsWithQueue();

    await app.tap(/Sign out/);

    expect(screen.getByText('2 items have not been sent')).toBeOnTheScreen();
  });

  test('it warns about a deletion that has not been sent', async () => {
    const app = await renderSignedInApp({ url: '/settings', seed: addWaitingDeletion });

    await app.tap(/Sign out/);

    expect(screen.getByText('1 deletion has not been sent')).toBeOnTheScreen();
  });

  test('it warns about an unfinished run, even after the run has synced', async () => {
    const app = await renderSignedInApp({
      url: '/settings',
      procedures: [PUMP_ROUND],
      seed: async (seeded) => void (await seeded.execute(startRun(PUMP_ROUND.id))),
    });

    await app.tap(/Sign out/);

    expect(screen.getByText('You will lose 1 unfinished run')).toBeOnTheScreen();
  });

  test('Cancel clears nothing', async () => {
    const app = await renderSettingsWithQueue();

    await app.tap(/Sign out/);
    await app.tap('Cancel');

    expect(countStoredData(app)).toEqual({ databaseCount: 2, photoCount: 1, tokenCount: 1 });
  });

  test('confirming clears the account’s database, photos and token', async () => {
    const app = await renderSettingsWithQueue();

    await app.tap(/Sign out/);
    await app.tap('Delete and sign out');

    expect(countStoredData(app)).toEqual({ databaseCount: 1, photoCount: 0, tokenCount: 0 });
  });

  test('Sync first sends the queue and still waits for confirmation', async () => {
    const app = await renderSettingsWithQueue();

    await app.tap(/Sign out/);
    await app.tap('Sync first');

    expect(app.services.server.getRecords('log')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Sign out and clear' })).toBeOnTheScreen();
  });

  test('Sync first without signal keeps the warning and says why', async () => {
    const app = await renderSettingsWithQueue();
    app.services.server.isReachable = false;

    await app.tap(/Sign out/);
    await app.tap('Sync first');

    expect(screen.getByText('2 items have not been sent')).toBeOnTheScreen();
    expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
  });
});

test('Switch user keeps the queue, and Sign-in says that it is waiting', async () => {
  const app = await renderSettingsWithQueue();

  await app.tap(/Switch user/);
  await app.tap('Go to sign-in');

  expect(screen.getByText('Day Operator has 2 items waiting')).toBeOnTheScreen();
});

describe('Handheld scanner', () => {
  async function renderScannerPage(): Promise<void> {
    const app = await renderSettings();
    await app.tap(/Handheld scanner/);
  }

  test.each([
    ['iPhone', 'Get the on-screen keyboard back'],
    ['Android', 'Keep the on-screen keyboard'],
  ])('the steps for %s cover the hidden keyboard', async (system, stepTitle) => {
    await renderScannerPage();

    await selectOption(system);

    expect(screen.getByText(stepTitle)).toBeOnTheScreen();
  });

  test('a test scan shows the code and its asset', async () => {
    await renderScannerPage();

    await sendScannerInput('P-12');

    expect(screen.getByText('The scanner works. It read P-12')).toBeOnTheScreen();
    expect(screen.getByText('That is the tag of Feed pump P-12.')).toBeOnTheScreen();
  });
});
