import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../../test/builders';
import { selectOption } from '../../../../test/form-actions';
import { type RenderedApp, renderSignedInApp } from '../../../../test/render-app';
import { addLog } from '../../../../test/scenarios';
import { selectUnsyncedCount } from '../../../state';

function renderSettings(): Promise<RenderedApp> {
  return renderSignedInApp({ url: '/settings' });
}

/** The queue holds a log and its photo. */
function renderSettingsWithQueue(): Promise<RenderedApp> {
  return renderSignedInApp({
    url: '/settings',
    seed: async (app) => void (await addLog(app, {}, 1)),
  });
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

test('Switch user keeps the queue, and Sign-in says that it is waiting', async () => {
  const app = await renderSettingsWithQueue();

  await app.tap(/Switch user/);
  await app.tap('Go to sign-in');

  expect(screen.getByText('Day Operator has 2 items waiting')).toBeOnTheScreen();
});
