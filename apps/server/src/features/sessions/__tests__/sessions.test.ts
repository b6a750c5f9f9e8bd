import { sessionSchema } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { seedSite, seedUser, TEST_PASSWORD, type TestUser } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { sessions, users } from '../../../database/schema';
import { setUserPassword } from '../../console-users/queries';
import {
  createVerifiedSession,
  LOGIN_WINDOW_MINUTES,
  MAX_LOGIN_ATTEMPT_COUNT,
  verifyCredentials,
} from '../credentials';

const MAX_REQUESTS_PER_MINUTE = 5;

const testServer = await setUpTestServer({ maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE });
const { server, database, clock } = testServer;
const { site } = await seedSite(testServer);
let operator: TestUser;

beforeEach(async () => {
  operator = await seedUser(testServer, site.id);
});

function logIn(email: string, password = TEST_PASSWORD) {
  return server.inject({ method: 'POST', url: '/auth/login', payload: { email, password } });
}

function failLogins(email: string, attemptCount = MAX_LOGIN_ATTEMPT_COUNT) {
  return Promise.all(Array.from({ length: attemptCount }, () => logIn(email, 'wrong')));
}

function deactivateUser(user: TestUser) {
  return database
    .update(users)
    .set({ deactivated_at: clock.now().toISOString() })
    .where(eq(users.id, user.id));
}

test('a padded, upper-case email signs in for 14 days', async () => {
  const response = await logIn(` ${operator.email.toUpperCase()} `);
  expect(sessionSchema.parse(response.json())).toMatchObject({
    expires_at: '2026-03-24T08:00:00.000Z',
    user: { id: operator.id },
  });
});

test('the token is not stored in plain text', async () => {
  expect(JSON.stringify(await database.select().from(sessions))).not.toContain(operator.token);
});

test('an unknown email gets the same answer as a wrong password', async () => {
  const wrongPassword = await logIn(operator.email, 'wrong');
  const unknownEmail = await logIn('nobody@example.com');
  expect([unknownEmail.statusCode, unknownEmail.body]).toEqual([401, wrongPassword.body]);
});

test('after too many failures, the right password is throttled too', async () => {
  await failLogins(operator.email);
  expect((await logIn(operator.email)).json()).toMatchObject({ code: 'too_many_logins' });
});

test('parallel attempts on an unknown email are throttled at the same limit', async () => {
  const responses = await failLogins('unknown@example.com', MAX_LOGIN_ATTEMPT_COUNT + 3);
  expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(3);
});

test('throttling ends with its window', async () => {
  await failLogins(operator.email);
  clock.advanceMinutes(LOGIN_WINDOW_MINUTES);
  expect((await logIn(operator.email)).statusCode).toBe(200);
});

test('throttling one account does not throttle another', async () => {
  await failLogins('someone-else@example.com');
  expect((await logIn(operator.email)).statusCode).toBe(200);
});

test('a deactivated user cannot sign in', async () => {
  await deactivateUser(operator);
  expect((await logIn(operator.email)).json()).toMatchObject({ code: 'account_deactivated' });
});

test('the token of a deactivated user answers 401', async () => {
  await deactivateUser(operator);
  expect((await operator.get('/site')).statusCode).toBe(401);
});

test('an expired token answers 401', async () => {
  clock.advanceMinutes(14 * 24 * 60);
  expect((await operator.get('/site')).statusCode).toBe(401);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'logout with an empty %s body revokes the token',
  async (contentType) => {
    await server.inject({
      method: 'POST',
      url: '/auth/logout',
      headers: { authorization: `Bearer ${operator.token}`, 'content-type': contentType },
    });
    expect((await operator.get('/site')).statusCode).toBe(401);
  },
);

function exhaustRateLimit(user: TestUser) {
  return Promise.all(Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => user.get('/site')));
}

test('an account’s rate limit is shared by all routes', async () => {
  await exhaustRateLimit(operator);
  expect((await operator.get('/assets')).json()).toMatchObject({ code: 'rate_limited' });
});

test('an account’s rate limit does not affect another account at the same address', async () => {
  const otherOperator = await seedUser(testServer, site.id);
  await exhaustRateLimit(operator);
  expect((await otherOperator.get('/assets')).statusCode).toBe(200);
});

test('a sign-in that races a password change gets no session', async () => {
  const credentials = { email: operator.email, password: TEST_PASSWORD };
  const account = await verifyCredentials(database, credentials, clock.now());

  await setUserPassword(database, operator, operator.id, 'another-test-passphrase');

  await expect(createVerifiedSession(database, account, clock.now())).rejects.toThrow(
    'invalid_credentials',
  );
});
