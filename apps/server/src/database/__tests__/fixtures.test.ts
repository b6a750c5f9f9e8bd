import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { expect, onTestFinished, test } from 'vitest';

import {
  fetchCompleteSite,
  FIXTURES_DIRECTORY,
  seedCompleteSite,
} from '../../../test/complete-site';
import { startTestServer } from '../../../test/start-server';
import { connectToDatabase } from '../open-database';
import * as schema from '../schema';

function readFixtureFile(fixtureName: string, fileName: string): string {
  return readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, fileName), 'utf8');
}

async function restoreFixture(databaseUrl: string, fixtureName: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  await client.query(readFixtureFile(fixtureName, 'database.sql')).finally(() => client.end());
}

test.each(readdirSync(FIXTURES_DIRECTORY))(
  'a database from migration %s, once migrated, serves what it served then',
  async (fixtureName) => {
    const { site, responses } = JSON.parse(readFixtureFile(fixtureName, 'site.json'));

    const testServer = await startTestServer({
      restoreDatabase: (databaseUrl) => restoreFixture(databaseUrl, fixtureName),
    });
    onTestFinished(testServer.close);

    expect(await fetchCompleteSite(testServer, site)).toMatchObject(responses);
  },
);

test('the site from which fixtures are written has a row in every table', async () => {
  const testServer = await startTestServer();
  onTestFinished(testServer.close);

  await seedCompleteSite(testServer);

  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    expect(await testServer.database.$count(table), getTableName(table)).toBeGreaterThan(0);
  }
});
