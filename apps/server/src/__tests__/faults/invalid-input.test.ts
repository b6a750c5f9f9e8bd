import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { errorBodySchema } from '@gaugewalk/domain';
import fc from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { encodePayload } from '../../../test/encode-payload';
import { applyMutation, createMutationArbitrary } from '../../../test/fuzzing/mutations';
import { ROUTE_CASES } from '../../../test/fuzzing/route-cases';
import { createRouteClient } from '../../../test/fuzzing/route-client';
import { NESTED_ARRAY_JSON, NESTED_OBJECT_JSON } from '../../../test/fuzzing/values';
import { buildFileForm, buildXlsx } from '../../../test/spreadsheets';
import { setUpTestServer } from '../../../test/test-server';

const MUTATIONS_PER_ROUTE = process.env.LONG_FAULT_TESTS ? 100 : 10;
const OVERSIZED_BYTE_COUNT = 12 * 1024 * 1024;

const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'gaugewalk-console-'));
await writeFile(path.join(consoleDirectory, 'index.html'), '<!doctype html>');
afterAll(() => rm(consoleDirectory, { recursive: true }));

const queryNamesByRoute = new Map<string, string[]>();
const testServer = await setUpTestServer({
  consoleDirectory,
  configure: (server) => {
    server.addHook('onRoute', ({ method, url, schema }) => {
      const query = schema?.querystring;
      const queryNames = query instanceof z.ZodObject ? Object.keys(query.shape) : [];
      for (const name of [method].flat()) {
        if (name !== 'HEAD') queryNamesByRoute.set(`${name} ${url}`, queryNames);
      }
    });
  },
});

function expectClientError(response: LightMyRequestResponse): void {
  expect(String(response.statusCode), response.body).toMatch(/^4\d\d$/);
  expect(errorBodySchema.safeParse(response.json()).success, response.body).toBe(true);
}

test('every registered route has a valid request to mutate', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual([...queryNamesByRoute.keys()].sort());
});

describe.each(Object.entries(ROUTE_CASES))('%s', async (route, routeCase) => {
  const createClient = () => createRouteClient(testServer, route, routeCase);
  const { validRequest, send, dumpRows } = await createClient();

  test('a request with one mutated part succeeds, or gets a 4xx and writes nothing', async () => {
    const mutations = createMutationArbitrary(validRequest, queryNamesByRoute.get(route) ?? []);
    let client = await createClient();
    let expectedRows = await client.dumpRows();

    const property = fc.asyncProperty(mutations, async (mutation) => {
      const response = await client.send(applyMutation(client.validRequest, mutation));
      if (response.statusCode >= 400) {
        expectClientError(response);
        expect(await client.dumpRows()).toBe(expectedRows);
      } else {
        // After a write, a conflict with it would hide what the next mutation does.
        if (!route.startsWith('GET')) client = await createClient();
        expectedRows = await client.dumpRows();
      }
    });

    const seed = Object.keys(ROUTE_CASES).indexOf(route);
    await fc.assert(property, { seed, numRuns: MUTATIONS_PER_ROUTE, endOnFailure: true });
  }, 300_000);

  if (validRequest.body === undefined) return;

  const jsonHeaders = { 'content-type': 'application/json' };
  test.each([
    ['malformed JSON', () => ({ headers: jsonHeaders, body: Buffer.from('{"a":') })],
    [
      'deeply nested arrays',
      () => ({ headers: jsonHeaders, body: Buffer.from(NESTED_ARRAY_JSON) }),
    ],
    [
      'deeply nested objects',
      () => ({ headers: jsonHeaders, body: Buffer.from(NESTED_OBJECT_JSON) }),
    ],
    ['oversized JSON', () => encodePayload({ text: 'x'.repeat(OVERSIZED_BYTE_COUNT) })],
    ['an oversized file', () => encodePayload(buildFileForm('x'.repeat(OVERSIZED_BYTE_COUNT)))],
    [
      'a deeply nested workbook',
      () => encodePayload(buildFileForm(buildXlsx('<a>'.repeat(1e5) + '</a>'.repeat(1e5)))),
    ],
    ['XML', () => ({ headers: { 'content-type': 'text/xml' }, body: Buffer.from('<a/>') })],
  ])('a body of %s gets a 4xx and writes nothing', async (_description, createContent) => {
    const { headers, body } = await createContent();
    const expectedRows = await dumpRows();

    const response = await send({
      ...validRequest,
      headers: { ...validRequest.headers, ...headers },
      body,
    });

    expectClientError(response);
    expect(await dumpRows()).toBe(expectedRows);
  });
});
