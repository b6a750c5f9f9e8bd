import { fireEvent, screen } from '@testing-library/react-native';

import { OPERATOR, PASSWORD, SERVER_URL } from '../../../../test/builders';
import {
  createTestServices,
  renderApp,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from '../../../../test/render-app';
import { queueLog } from '../../../../test/scenarios';

const SERVER_HOST = new URL(SERVER_URL).host;

async function fillSignIn(
  app: RenderedApp,
  { serverAddress = SERVER_URL, password = PASSWORD } = {},
): Promise<void> {
  await app.fill('Server address', serverAddress);
  await app.fill('Email', OPERATOR.email);
  await app.fill('Password', password);
}

async function renderAfterSwitchingUser(seed?: typeof queueLog): Promise<RenderedApp> {
  const services = createTestServices();
  const app = await renderSignedInApp({ services, seed });
  await runAndSettle(() => services.setOnline(false));
  await runAndSettle(() => app.session.switchUser());
  return app;
}

test('with the right password, Sign in opens Procedures', async () => {
  const app = await renderApp();
  await fillSignIn(app);

  await app.tap('Sign in');

  expect(await screen.findByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});

test('an address typed without https:// signs in over HTTPS', async () => {
  const app = await renderApp();
  await fillSignIn(app, { serverAddress: SERVER_HOST });

  await app.tap('Sign in');

  expect(app.session.getSnapshot().account?.serverUrl).toBe(SERVER_URL);
});

test('with a wrong password, Sign in shows an alert and keeps the input', async () => {
  const app = await renderApp();
  await fillSignIn(app, { password: 'wrong' });

  await app.tap('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/password/i);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OPERATOR.email);
});

test('after a failure, editing a field removes the alert', async () => {
  const app = await renderApp();
  await fillSignIn(app, { password: 'wrong' });
  await app.tap('Sign in');

  await app.fill('Password', PASSWORD);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('offline on a fresh install, Sign in says that a connection is needed', async () => {
  const app = await renderApp();
  await runAndSettle(() => app.services.setOnline(false));
  await fillSignIn(app);

  await app.tap('Sign in');

  expect(screen.getByText('Connection needed for first sign-in')).toBeOnTheScreen();
});

test('with a network and an unreachable server, Sign in says to check the address', async () => {
  const app = await renderApp();
  app.services.server.isReachable = false;
  await fillSignIn(app);

  await app.tap('Sign in');

  expect(screen.getByText('The server did not answer. Check its address.')).toBeOnTheScreen();
});

test('with a plain HTTP address, Sign in sends no request', async () => {
  const app = await renderApp();
  await fillSignIn(app, { serverAddress: `http://${SERVER_HOST}` });

  await app.tap('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/https/i);
  expect(app.services.server.requests).toEqual([]);
});

test('without an email and a password, Sign in shows an error beside each', async () => {
  const app = await renderApp();
  await app.fill('Server address', SERVER_URL);

  await app.tap('Sign in');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test('three quick presses on Sign in sign in once', async () => {
  const app = await renderApp();
  await fillSignIn(app);
  const signIn = jest.spyOn(app.session, 'signIn');
  const button = screen.getByRole('button', { name: 'Sign in' });

  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

  expect(signIn).toHaveBeenCalledTimes(1);
});

test('Show password reveals the password', async () => {
  const app = await renderApp();

  await app.tap('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('with a cached session and no connection, a launch goes straight to Procedures', async () => {
  const app = await renderSignedInApp();
  await runAndSettle(() => app.services.setOnline(false));

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});

test('on a fresh install, Sign-in says that the phone has not synced', async () => {
  await renderApp();

  expect(screen.getByText('Not synced on this phone yet')).toBeOnTheScreen();
});

test('after Switch user, Sign-in shows the last sync time', async () => {
  await renderAfterSwitchingUser();

  expect(screen.getByText(/^Last synced today \d\d:\d\d$/)).toBeOnTheScreen();
});

test('after Switch user, Sign-in remembers the server address', async () => {
  await renderAfterSwitchingUser();

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_HOST);
});

test('after Switch user with unsent work, Sign-in says whose queue is waiting', async () => {
  await renderAfterSwitchingUser(queueLog);

  expect(screen.getByText(`${OPERATOR.display_name} has 1 item waiting`)).toBeOnTheScreen();
});

test('pressing the notice of a waiting queue fills in its owner’s email', async () => {
  const app = await renderAfterSwitchingUser(queueLog);

  await app.tap(/1 item waiting/);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OPERATOR.email);
});
