import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../../../../test/console-client';
import { seedSite, TEST_PASSWORD } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { MAX_LOGINS_PER_MINUTE } from '../../sessions/credentials';

const testServer = await setUpTestServer();
const anonymousClient = createConsoleClient(testServer);

describe('POST /session', () => {
  async function signInWithHeaders(headers: Record<string, string>) {
    const { supervisor } = await seedSite(testServer);
    const payload = { email: supervisor.email, password: TEST_PASSWORD };
    return anonymousClient.send({ method: 'POST', url: '/session', payload, headers });
  }

  it('gives a supervisor an HttpOnly, Secure, SameSite cookie', async () => {
    const response = await signInWithHeaders({});

    expect(response.cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict' }]);
  });

  it('refuses an operator and sets no cookie', async () => {
    const { operator } = await seedSite(testServer);

    const response = await anonymousClient.post('/session', {
      email: operator.email,
      password: TEST_PASSWORD,
    });

    expect(response.json().code).toBe('supervisor_required');
    expect(response.cookies).toEqual([]);
  });

  it('answers 429 to an address that exceeds the sign-in rate', async () => {
    const request = { method: 'POST', url: '/session', remoteAddress: '192.0.2.1' } as const;
    await Promise.all(
      Array.from({ length: MAX_LOGINS_PER_MINUTE }, () => anonymousClient.send(request)),
    );

    const response = await anonymousClient.send(request);

    expect(response.json().code).toBe('rate_limited');
  });

  it('refuses a wrong password', async () => {
    const { supervisor } = await seedSite(testServer);

    const response = await anonymousClient.post('/session', {
      email: supervisor.email,
      password: 'wrong',
    });

    expect(response.json().code).toBe('invalid_credentials');
  });

  it.each<Record<string, string>>([
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://other.example.com', host: 'plant.example.com' },
    { origin: 'null' },
  ])('refuses a request with the headers %o', async (headers) => {
    const response = await signInWithHeaders(headers);

    expect(response.json().code).toBe('cross_site_request');
  });

  it.each<Record<string, string>>([
    { 'sec-fetch-site': 'same-origin' },
    { origin: 'https://plant.example.com', host: 'plant.example.com' },
  ])('accepts a request with the headers %o', async (headers) => {
    const response = await signInWithHeaders(headers);

    expect(response.statusCode).toBe(204);
  });
});

describe('GET /session', () => {
  it('returns the supervisor and their site', async () => {
    const { supervisor, site } = await seedSite(testServer);

    const response = await createConsoleClient(testServer, supervisor).get('/session');

    expect(response.json()).toMatchObject({ user: { id: supervisor.id }, site });
  });

  it('returns null for an operator’s token', async () => {
    const { operator } = await seedSite(testServer);

    const response = await createConsoleClient(testServer, operator).get('/session');

    expect(response.json()).toBeNull();
  });

  it('returns null once the session has expired', async () => {
    const { supervisor } = await seedSite(testServer);
    testServer.clock.advanceMinutes(15 * 24 * 60);

    const response = await createConsoleClient(testServer, supervisor).get('/session');

    expect(response.json()).toBeNull();
  });
});

describe('DELETE /session', () => {
  it('revokes the token, so that a copy of the cookie no longer works', async () => {
    const client = createConsoleClient(testServer, (await seedSite(testServer)).supervisor);

    await client.delete('/session');

    expect((await client.get('/users')).statusCode).toBe(401);
  });
});
