import { expect, test } from 'vitest';

import { SERVER_URL } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fake-services';
import { buildSignInForm, launchSession } from '../../../test/signed-in-app';
import { SyncApiError } from '../../api/sync-api';
import type { SignInForm } from '../session-state';

async function signIn(services: FakeServices, form: Partial<SignInForm> = {}) {
  const session = await launchSession(services);
  const result = await session.signIn({ ...buildSignInForm(), ...form });
  return { error: result.isOk ? null : result.error, state: session.getSnapshot() };
}

test.each(['rounds.example.test', ' Rounds.Example.test/ ', 'HTTPS://rounds.example.test:443'])(
  'the address %j is normalized',
  async (serverAddress) => {
    const { state } = await signIn(createFakeServices(), { serverAddress });
    expect(state.account?.serverUrl).toBe(SERVER_URL);
  },
);

test.each([
  ['', 'invalid_address'],
  ['two words', 'invalid_address'],
  ['ftp://rounds.example.test', 'invalid_address'],
  ['operator@example.test', 'invalid_address'],
  ['http://rounds.example.test', 'insecure_address'],
])('the address %j is refused as %s before any request', async (serverAddress, code) => {
  const services = createFakeServices();
  expect((await signIn(services, { serverAddress })).error?.code).toBe(code);
  expect(services.server.requests).toEqual([]);
});

test('an empty email and password each get an error', async () => {
  const { error } = await signIn(createFakeServices(), { email: '', password: '' });
  expect(error?.fieldErrors).toEqual({
    email: 'Enter your email.',
    password: 'Enter your password.',
  });
});

test('a blank form has an error for the address, the email and the password', async () => {
  const blankForm = { serverAddress: '', email: '', password: '' };

  const { error } = await signIn(createFakeServices(), blankForm);

  expect(Object.keys(error?.fieldErrors ?? {})).toEqual(['serverAddress', 'email', 'password']);
});

test('a wrong password is reported', async () => {
  expect((await signIn(createFakeServices(), { password: 'wrong' })).error?.code).toBe(
    'wrong_credentials',
  );
});

test('a first sign-in without a network asks for a connection', async () => {
  const services = createFakeServices();
  services.setOnline(false);
  expect((await signIn(services)).error?.message).toBe('Connection needed for first sign-in');
});

test('an address that is not a Gaugewalk server never receives the password', async () => {
  const services = createFakeServices();
  services.server.failNextRequest('proxy_page', 'getHealth');

  expect((await signIn(services)).error?.code).toBe('not_gaugewalk');

  expect(services.server.requests).toMatchObject([{ method: 'getHealth' }]);
});

test.each([
  ['proxy_page', 'malformed_response'],
  ['server_error', 'server_error'],
  ['timeout', 'no_connection'],
] as const)('a login that fails with the fault %s is reported as %s', async (fault, code) => {
  const services = createFakeServices();
  services.server.failNextRequest(fault, 'logIn');
  expect((await signIn(services)).error?.code).toBe(code);
});

test("throttling is reported with the server's message", async () => {
  const services = createFakeServices();
  services.server.intercept = ({ method }) => {
    if (method === 'logIn') throw new SyncApiError('rejected', { status: 429, message: 'Wait.' });
  };
  expect((await signIn(services)).error).toMatchObject({ code: 'throttled', message: 'Wait.' });
});
