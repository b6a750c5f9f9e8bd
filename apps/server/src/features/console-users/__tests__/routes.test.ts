import type { UserListItem } from '@gaugewalk/domain/console/users';
import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../../../../test/console-client';
import { seedSite, seedUser, TEST_PASSWORD } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';

const NEW_PASSWORD = 'another-test-passphrase';

const testServer = await setUpTestServer();

async function setUpSite() {
  const site = await seedSite(testServer);
  return { ...site, client: createConsoleClient(testServer, site.supervisor) };
}

async function getLoginStatus(email: string, password: string): Promise<number> {
  const payload = { email, password };
  return (await testServer.server.inject({ method: 'POST', url: '/auth/login', payload }))
    .statusCode;
}

function buildUserInput(overrides: object = {}) {
  const email = `${crypto.randomUUID()}@example.com`;
  return {
    display_name: 'Relief operator',
    email,
    role: 'operator',
    password: NEW_PASSWORD,
    ...overrides,
  };
}

describe('creating a user', () => {
  it('lets them sign in on the phone', async () => {
    const { client } = await setUpSite();
    const input = buildUserInput();

    await client.post('/users', input);

    expect(await getLoginStatus(input.email, input.password)).toBe(200);
  });

  it('refuses an email that differs from an existing one only in case', async () => {
    const { client, operator } = await setUpSite();

    const response = await client.post(
      '/users',
      buildUserInput({ email: operator.email.toUpperCase() }),
    );

    expect(response.json().code).toBe('email_taken');
  });

  it.each([
    { password: 'short' },
    { email: 'no-at-sign' },
    { display_name: ' ' },
    { role: 'admin' },
  ])('refuses %o', async (overrides) => {
    const { client } = await setUpSite();

    expect((await client.post('/users', buildUserInput(overrides))).statusCode).toBe(400);
  });
});

describe('editing a user', () => {
  it('gives a promoted operator access to the console', async () => {
    const { client, operator } = await setUpSite();

    await client.put(`/users/${operator.id}`, { ...operator, role: 'supervisor' });

    expect((await createConsoleClient(testServer, operator).get('/users')).statusCode).toBe(200);
  });

  it('refuses a body without a known field', async () => {
    const { client, operator } = await setUpSite();

    expect((await client.put(`/users/${operator.id}`, { unknown: 1 })).statusCode).toBe(400);
  });

  it('keeps the fields that the body omits', async () => {
    const changes = { display_name: 'Renamed' };
    const { client, operator } = await setUpSite();
    const { id, email, display_name } = operator;
    await client.put(`/users/${id}`, { email, display_name, role: 'supervisor' });

    const response = await client.put(`/users/${id}`, changes);

    expect(response.statusCode).toBe(204);
    expect((await client.get('/users')).json().items).toContainEqual(
      expect.objectContaining({ id, email, role: 'supervisor', ...changes }),
    );
  });

  it('refuses another user’s email', async () => {
    const { client, operator, supervisor } = await setUpSite();

    const response = await client.put(`/users/${operator.id}`, {
      ...operator,
      email: supervisor.email,
    });

    expect(response.json().code).toBe('email_taken');
  });
});

describe('resetting a password', () => {
  it('replaces the old password', async () => {
    const { client, operator } = await setUpSite();

    await client.put(`/users/${operator.id}/password`, { password: NEW_PASSWORD });

    expect(await getLoginStatus(operator.email, TEST_PASSWORD)).toBe(401);
    expect(await getLoginStatus(operator.email, NEW_PASSWORD)).toBe(200);
  });

  it('revokes the user’s sessions', async () => {
    const { client, operator } = await setUpSite();

    await client.put(`/users/${operator.id}/password`, { password: NEW_PASSWORD });

    expect((await operator.get('/procedures')).statusCode).toBe(401);
  });

  it('is refused for one’s own account, which needs the current password', async () => {
    const { client, supervisor } = await setUpSite();

    const response = await client.put(`/users/${supervisor.id}/password`, {
      password: NEW_PASSWORD,
    });

    expect(response.json().code).toBe('own_password_reset');
  });
});

describe('deactivating a user', () => {
  it('prevents sign-in', async () => {
    const { client, operator } = await setUpSite();

    await client.post(`/users/${operator.id}/deactivate`);

    expect(await getLoginStatus(operator.email, TEST_PASSWORD)).toBe(403);
  });

  it('moves them to the deactivated list', async () => {
    const { client, operator } = await setUpSite();

    await client.post(`/users/${operator.id}/deactivate`);

    const { items } = (await client.get('/users?status=deactivated')).json();
    expect(items).toMatchObject([{ id: operator.id }]);
  });

  it('revokes their sessions, which reactivation does not restore', async () => {
    const { client, operator } = await setUpSite();

    await client.post(`/users/${operator.id}/deactivate`);
    await client.post(`/users/${operator.id}/reactivate`);

    expect((await operator.get('/procedures')).statusCode).toBe(401);
  });

  it('allows sign-in again after reactivation', async () => {
    const { client, operator } = await setUpSite();

    await client.post(`/users/${operator.id}/deactivate`);
    await client.post(`/users/${operator.id}/reactivate`);

    expect(await getLoginStatus(operator.email, TEST_PASSWORD)).toBe(200);
  });
});

describe('the last active supervisor', () => {
  it('cannot be deactivated', async () => {
    const { client, supervisor } = await setUpSite();

    const response = await client.post(`/users/${supervisor.id}/deactivate`);

    expect(response.json().code).toBe('last_supervisor');
  });

  it('cannot become an operator while the only other supervisor is deactivated', async () => {
    const { client, supervisor, site } = await setUpSite();
    const other = await seedUser(testServer, site.id, 'supervisor');
    await client.post(`/users/${other.id}/deactivate`);

    const response = await client.put(`/users/${supervisor.id}`, {
      ...supervisor,
      role: 'operator',
    });

    expect(response.json().code).toBe('last_supervisor');
  });

  it('remains when two supervisors deactivate each other concurrently', async () => {
    const { client, supervisor, site } = await setUpSite();
    const other = await seedUser(testServer, site.id, 'supervisor');

    const responses = await Promise.all([
      client.post(`/users/${other.id}/deactivate`),
      createConsoleClient(testServer, other).post(`/users/${supervisor.id}/deactivate`),
    ]);

    expect(responses.filter((response) => response.statusCode === 204)).toHaveLength(1);
  });
});

describe('listing users', () => {
  it('finds a user by part of their email', async () => {
    const { client, operator } = await setUpSite();

    const { items } = (await client.get('/users?search=OPERATOR-')).json();

    expect(items).toMatchObject([{ id: operator.id }]);
  });

  it('gives a last sync time only to a user who has synced', async () => {
    const { client, operator } = await setUpSite();
    await operator.get('/procedures');

    const { items } = (await client.get('/users')).json<{ items: UserListItem[] }>();

    expect(items.filter((user) => user.last_sync_at !== null)).toMatchObject([{ id: operator.id }]);
  });
});
