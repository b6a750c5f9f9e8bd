import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { OPERATOR, PASSWORD, SECOND_OPERATOR } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { queueLog } from '../../../../test/scenarios';
import { selectUnsyncedCount } from '../../../state';

async function openFromSettings(url = '/sign-in-again'): Promise<RenderedApp> {
  const app = await renderSignedInApp({ seed: queueLog, url: '/settings' });
  await runAndSettle(() => router.push(url));
  return app;
}

test('the form opens with the signed-in user’s email', async () => {
  await openFromSettings();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OPERATOR.email);
});

test('Back returns to the previous screen, still signed in', async () => {
  const app = await openFromSettings();

  await app.tap('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('signing in as the same user returns to the previous screen with the queue', async () => {
  const app = await openFromSettings();
  await app.fill('Password', PASSWORD);

  await app.tap('Sign in');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(selectUnsyncedCount(app.store.getState())).toBe(1);
});

test('signing in as another user opens their Procedures without the first user’s queue', async () => {
  const app = await openFromSettings();
  await app.fill('Email', SECOND_OPERATOR.email);
  await app.fill('Password', PASSWORD);

  await app.tap('Sign in');

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
  expect(selectUnsyncedCount(app.store.getState())).toBe(0);
});

test('a failed sign-in leaves the session open', async () => {
  const app = await openFromSettings();
  await app.fill('Password', 'wrong');

  await app.tap('Sign in');

  expect(app.session.getSnapshot().account?.user.id).toBe(OPERATOR.id);
});

test('opened to change the address, the screen says so', async () => {
  await openFromSettings('/sign-in-again?reason=address');

  expect(screen.getByRole('heading', { name: 'Change server address' })).toBeOnTheScreen();
});
