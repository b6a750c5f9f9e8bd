import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_PASSWORD } from '../../test/seed';
import { buildServerEnvironment } from '../../test/server-process';
import { createTestDatabase } from '../../test/test-database';

const testDatabase = await createTestDatabase();
afterAll(testDatabase.drop);

interface Command {
  child: ChildProcessWithoutNullStreams;
  exitCode: Promise<number | null>;
  getOutput(): string;
}

function startCommand(
  name: string,
  commandArguments: string[] = [],
  databaseUrl = testDatabase.url,
): Command {
  const scriptPath = fileURLToPath(new URL(`../${name}.ts`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    env: buildServerEnvironment(databaseUrl),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  return { child, exitCode: once(child, 'close').then(([code]) => code), getOutput: () => output };
}

async function startServer() {
  const command = startCommand('main');
  const url = await vi.waitUntil(() => /listening at (http:[^"]+)/.exec(command.getOutput())?.[1], {
    timeout: 50_000,
  });
  return { ...command, url };
}

function createSite(email: string, password: string): Command {
  const command = startCommand('create-site', [
    '--name',
    'Plant',
    '--time-zone',
    'Europe/Berlin',
    '--email',
    email,
  ]);
  command.child.stdin.end(`${password}\n`);
  return command;
}

function logIn(serverUrl: string, email: string, protocol: string) {
  return fetch(`${serverUrl}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-proto': protocol },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
}

/** Creates a site, signs in as its supervisor, requests /site and stops the server. */
async function runFirstSession(email: string) {
  await createSite(email, TEST_PASSWORD).exitCode;
  const server = await startServer();
  const { token } = (await (await logIn(server.url, email, 'https')).json()) as { token: string };
  const response = await fetch(`${server.url}/site`, {
    headers: { authorization: `Bearer ${token}`, 'x-forwarded-proto': 'https' },
  });
  const site = await response.json();
  server.child.kill('SIGTERM');
  await server.exitCode;
  return { site, token, log: server.getOutput() };
}

test('the supervisor from create-site signs in and reads the site', async () => {
  const { site } = await runFirstSession('first@example.com');
  expect(site).toMatchObject({ name: 'Plant' });
}, 120_000);

test('the server log holds neither password nor token', async () => {
  const { token, log } = await runFirstSession('logged@example.com');
  expect(log).not.toMatch(new RegExp(`${token}|${TEST_PASSWORD}`));
}, 120_000);

test('create-site refuses a short password', async () => {
  const command = createSite('second@example.com', 'short');
  expect([await command.exitCode, command.getOutput()]).toEqual([
    1,
    expect.stringContaining('at least 10 characters'),
  ]);
});

test('a request that reached the proxy over plain HTTP is refused', async () => {
  const server = await startServer();
  expect(await (await logIn(server.url, 'first@example.com', 'http')).json()).toMatchObject({
    code: 'https_required',
  });
});

test('SIGTERM ends the server with status 0', async () => {
  const server = await startServer();
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
});

describe('with a database that does not exist', () => {
  const url = new URL(`${testDatabase.url}_missing`);
  url.password = 'database-secret';

  test('the server ends with status 1 and names the database', async () => {
    const command = startCommand('main', [], url.href);
    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toContain(`${testDatabase.name}_missing`);
  });

  test('the server does not print the database password', async () => {
    const command = startCommand('main', [], url.href);
    await command.exitCode;
    expect(command.getOutput()).not.toContain(url.password);
  });
});
