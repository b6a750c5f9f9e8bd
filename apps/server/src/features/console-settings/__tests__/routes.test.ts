import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../../../../test/console-client';
import { seedSite, TEST_PASSWORD } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';

const PASSWORD_CHANGE = {
  current_password: TEST_PASSWORD,
  new_password: 'another-test-passphrase',
};

const testServer = await setUpTestServer();

async function setUpSite() {
  const { supervisor } = await seedSite(testServer);
  return { supervisor, client: createConsoleClient(testServer, supervisor) };
}

describe('PUT /site', () => {
  it('changes the name and time zone', async () => {
    const { client } = await setUpSite();
    const input = { name: 'North works', time_zone: 'America/Chicago' };

    await client.put('/site', input);

    expect((await client.get('/session')).json().site).toMatchObject(input);
  });

  it('refuses a body without a known field', async () => {
    const { client } = await setUpSite();

    expect((await client.put('/site', { unknown: 1 })).statusCode).toBe(400);
  });

  it('keeps the fields that the body omits', async () => {
    const changes = { name: 'North works' };
    const { client } = await setUpSite();
    const stored = { name: 'South works', time_zone: 'America/Chicago' };
    await client.put('/site', stored);

    const response = await client.put('/site', changes);

    expect(response.statusCode).toBe(204);
    expect((await client.get('/session')).json().site).toMatchObject({ ...stored, ...changes });
  });

  it.each(['Mars/Olympus', '+02:00', ''])('refuses the time zone "%s"', async (time_zone) => {
    const { client } = await setUpSite();

    expect((await client.put('/site', { name: 'Plant', time_zone })).statusCode).toBe(400);
  });
});

describe('PUT /password', () => {
  it('makes the new password valid', async () => {
    const { client, supervisor } = await setUpSite();

    await client.put('/password', PASSWORD_CHANGE);

    const credentials = { email: supervisor.email, password: PASSWORD_CHANGE.new_password };
    expect((await client.post('/session', credentials)).statusCode).toBe(204);
  });

  it('refuses a wrong current password', async () => {
    const { client } = await setUpSite();

    const response = await client.put('/password', {
      ...PASSWORD_CHANGE,
      current_password: 'wrong',
    });

    expect(response.json().code).toBe('invalid_credentials');
  });

  it('revokes the old session and sets a cookie for a new one', async () => {
    const { client } = await setUpSite();

    const { cookies } = await client.put('/password', PASSWORD_CHANGE);

    const newClient = createConsoleClient(testServer, { token: cookies[0]!.value });
    expect((await client.get('/users')).statusCode).toBe(401);
    expect((await newClient.get('/users')).statusCode).toBe(200);
  });
});
