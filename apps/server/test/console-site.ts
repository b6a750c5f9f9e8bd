import { addMinutes } from 'date-fns';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { z } from 'zod';

import { type ConsoleClient, createConsoleClient } from './console-client';
import { TEST_TIME } from './fake-clock';
import { seedSite, type TestSite } from './seed';
import type { TestServer } from './test-server';

export interface ConsoleSite extends TestSite {
  client: ConsoleClient;
  /** Uploads `records` in order as the operator, and expects each to be accepted. */
  upload(collection: string, ...records: { id: string }[]): Promise<void>;
  /** Reads from the console API as the supervisor. */
  getJson<Data>(schema: z.ZodType<Data>, url: string): Promise<Data>;
}

/** Returns the timestamp `minuteCount` minutes after `TEST_TIME`. */
export function offsetTestTime(minuteCount: number): string {
  return addMinutes(TEST_TIME, minuteCount).toISOString();
}

function expectSuccess(response: LightMyRequestResponse): void {
  expect(response.statusCode, response.body).toBe(200);
}

export async function seedConsoleSite(testServer: TestServer): Promise<ConsoleSite> {
  const site = await seedSite(testServer);
  const client = createConsoleClient(testServer, site.supervisor);
  return {
    ...site,
    client,
    async upload(collection, ...records) {
      for (const record of records) expectSuccess(await site.operator.upload(collection, record));
    },
    async getJson(schema, url) {
      const response = await client.get(url);
      expectSuccess(response);
      return schema.parse(response.json());
    },
  };
}
