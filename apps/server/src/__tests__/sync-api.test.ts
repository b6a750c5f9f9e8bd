import { randomUUID } from 'node:crypto';

import { errorBodySchema, healthSchema, MAX_JSON_BODY_BYTES, siteSchema } from '@gaugewalk/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildLog, buildNote, buildResult, buildRun, buildWorkOrder } from '../../test/builders';
import { seedSite } from '../../test/seed';
import { setUpTestServer } from '../../test/test-server';
import { createPool } from '../database/database';
import { buildServer } from '../server';

const PUBLIC_PATHS = ['/health', '/auth/login'];

const testServer = await setUpTestServer();
const { server, clock } = testServer;
const { site, operator, asset, procedure, task } = await seedSite(testServer);
const openApiDocument = (await server.inject('/openapi.json')).json<{
  paths: Record<string, object>;
}>();

test('/health identifies the server without a token', async () => {
  expect(healthSchema.safeParse((await server.inject('/health')).json()).success).toBe(true);
});

test('/health answers 503 while the database is unavailable', async () => {
  const pool = createPool(`${testServer.databaseUrl}_missing`);
  const disconnectedServer = await buildServer({ pool, clock });
  expect((await disconnectedServer.inject('/health')).statusCode).toBe(503);
});

test('/site describes the caller’s site', async () => {
  expect(siteSchema.parse((await operator.get('/site')).json())).toMatchObject(site);
});

test('the OpenAPI document lists the sync API', () => {
  const paths = Object.keys(openApiDocument.paths);
  expect(paths).toEqual(expect.arrayContaining(['/results', '/photos/{id}', '/history']));
});

test('the OpenAPI document omits the console API', () => {
  const paths = Object.keys(openApiDocument.paths);
  expect(paths.filter((path) => path.startsWith('/console'))).toEqual([]);
});

const protectedOperations = Object.entries(openApiDocument.paths)
  .filter(([path]) => !PUBLIC_PATHS.includes(path))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [method as 'get', path] as const),
  );

test.each(protectedOperations)('%s %s answers 401 without a token', async (method, path) => {
  expect(
    (await server.inject({ method, url: path.replace('{id}', randomUUID()) })).statusCode,
  ).toBe(401);
});

test.each([
  ['an unknown path', '/nothing', 404],
  ['a malformed URL', '/photos/%zz', 400],
  ['an id that is not a UUID', '/photos/12', 400],
  ['an id of 500 characters', `/photos/${'a'.repeat(500)}`, 400],
])('%s gets its status and an error body', async (_description, url, statusCode) => {
  const response = await operator.get(url);
  expect([response.statusCode, errorBodySchema.safeParse(response.json()).success]).toEqual([
    statusCode,
    true,
  ]);
});

test.each([
  ['truncated JSON', '{"text":', 400],
  ['an empty body', '', 400],
  ['deeply nested JSON', `{"text":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['a body over 2 MB', JSON.stringify({ text: 'a'.repeat(MAX_JSON_BODY_BYTES) }), 413],
])('%s is refused', async (_description, body, statusCode) => {
  const response = await operator.put(`/logs/${randomUUID()}`, Buffer.from(body), {
    'content-type': 'application/json',
  });
  expect(response.statusCode).toBe(statusCode);
});

const edgeCaseValues = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.constantFrom(
    '\0',
    '\ud800',
    2 ** 31,
    -1,
    1e308,
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    'a'.repeat(2001),
  ),
);

describe.each([
  { collection: 'results', buildRecord: () => buildResult(task) },
  { collection: 'notes', buildRecord: () => buildNote(buildLog()) },
  { collection: 'logs', buildRecord: () => buildLog() },
  { collection: 'work-orders', buildRecord: () => buildWorkOrder(asset) },
  { collection: 'runs', buildRecord: () => buildRun(procedure) },
])('PUT /$collection', ({ collection, buildRecord }) => {
  test('no value in any field causes a 5xx', async () => {
    const fields = fc.constantFrom(...Object.keys(buildRecord()));
    await fc.assert(
      fc.asyncProperty(fields, edgeCaseValues, async (field, value) => {
        const record = buildRecord();
        const response = await operator.put(`/${collection}/${record.id}`, {
          ...record,
          [field]: value,
        });
        expect(response.statusCode).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
