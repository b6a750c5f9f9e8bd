import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { setUpTestServer } from '../../../../test/test-server';

const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'gaugewalk-console-'));
await mkdir(path.join(consoleDirectory, 'static'));
await writeFile(path.join(consoleDirectory, 'index.html'), '<meta nonce="CSP_NONCE_PLACEHOLDER">');
await writeFile(path.join(consoleDirectory, 'static', 'index-1234.js'), 'export {};');
afterAll(() => rm(consoleDirectory, { recursive: true }));

const { server } = await setUpTestServer({ consoleDirectory });

it.each(['/', '/console'])('redirects %s to the console', async (url) => {
  expect((await server.inject(url)).headers.location).toBe('/console/');
});

it.each(['/console/', '/console/assets/1'])('serves the index page at %s', async (url) => {
  expect((await server.inject(url)).headers['content-type']).toContain('text/html');
});

it('puts the nonce of the content security policy into the page', async () => {
  const { body, headers } = await server.inject('/console/');

  const nonce = /nonce="(.+)"/.exec(body)?.[1];
  expect(headers['content-security-policy']).toContain(`style-src 'self' 'nonce-${nonce}'`);
});

it('uses another nonce for each response', async () => {
  expect((await server.inject('/console/')).body).not.toBe((await server.inject('/console/')).body);
});

it('allows no inline script and no other origin', async () => {
  const { headers } = await server.inject('/console/');

  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'self';/);
});

it('serves a built file as immutable', async () => {
  const response = await server.inject('/console/static/index-1234.js');

  expect(response.headers['cache-control']).toContain('immutable');
});

it.each(['/console/static/missing.js', '/console/api/missing'])(
  'answers 404, not the index page, at %s',
  async (url) => {
    expect((await server.inject(url)).statusCode).toBe(404);
  },
);
