import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, UsageError } from '@gaugewalk/server/command';
import {
  fetchCompleteSite,
  FIXTURES_DIRECTORY,
  seedCompleteSite,
} from '@gaugewalk/server/test/complete-site';
import { startTestServer } from '@gaugewalk/server/test/start-server';

import { getDevDatabaseUrl } from '../server/database-url';

const DUMP_OPTIONS = ['--column-inserts', '--no-owner', '--no-privileges', '--no-comments'];
/** Comments, and the backslash commands that only psql understands. */
const NON_SQL_LINES = /^(--|\\).*\n/gm;

await runCommand(async () => {
  const [name] = process.argv.slice(2);
  if (name === undefined) throw new UsageError('Expected the name of the latest migration');
  process.env.DATABASE_URL = getDevDatabaseUrl();

  const testServer = await startTestServer();
  try {
    const site = await seedCompleteSite(testServer);
    const responses = await fetchCompleteSite(testServer, site);
    const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, testServer.databaseUrl]).toString();

    const directory = path.join(FIXTURES_DIRECTORY, name);
    await mkdir(directory, { recursive: true });
    const statements = dump.replace(NON_SQL_LINES, '').replace(/\n{3,}/g, '\n\n');
    await writeFile(path.join(directory, 'database.sql'), statements.trimStart());
    await writeFile(
      path.join(directory, 'site.json'),
      JSON.stringify({ site, responses }, null, 2),
    );
  } finally {
    await testServer.close();
  }
});
