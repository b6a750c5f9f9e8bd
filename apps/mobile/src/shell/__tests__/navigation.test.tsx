import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { renderApp, renderSignedInApp, runAndSettle } from '../../../test/render-app';
import { addWaitingDeletion, queueLog } from '../../../test/scenarios';

afterEach(() => jest.restoreAllMocks());

test('signed out, a link to a signed-in screen opens Sign-in', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out opens Sign-in', async () => {
  const app = await renderSignedInApp({ url: '/settings' });

  await runAndSettle(() => app.session.signOut());

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('with an unsent item, the Sync tab shows the count', async () => {
  await renderSignedInApp({ seed: queueLog });

  expect(screen.getByLabelText('Sync, 1 not sent')).toBeOnTheScreen();
});

test('with only a deletion waiting, the Sync tab shows no count', async () => {
  await renderSignedInApp({ seed: addWaitingDeletion });

  expect(screen.queryByLabelText(/^Sync, .* not sent/)).not.toBeOnTheScreen();
});

test('on an unknown route, the button leads to Procedures', async () => {
  const app = await renderSignedInApp({ url: '/no/such/screen' });

  await app.tap('Go to Procedures');

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});

test('when storage cannot be read at launch, Try again opens the saved work', async () => {
  const app = await renderSignedInApp({ seed: queueLog });
  app.services.databaseFiles.failNextRead();
  await app.restart();

  await app.tap('Try again');

  expect(screen.getByLabelText('Sync, 1 not sent')).toBeOnTheScreen();
});

test('after a screen crashes, Reopen Gaugewalk leads to Procedures', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function CrashingScreen(): ReactNode {
    throw new Error('Render failure');
  }
  const app = await renderSignedInApp({
    url: '/crashing',
    extraRoutes: { '(signed-in)/crashing': CrashingScreen },
  });

  await app.tap('Reopen Gaugewalk');

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});
