import { execFileSync } from 'node:child_process';

import { expect, onTestFinished, test } from 'vitest';

import { fetchCompleteSite, seedCompleteSite } from '../../../test/complete-site';
import { startTestServer } from '../../../test/start-server';
import { setUpTestServer } from '../../../test/test-server';

const originalServer = await setUpTestServer();

test('a pg_dump restored into a new database serves the same records and photos', async () => {
  const site = await seedCompleteSite(originalServer);
  const dump = execFileSync('pg_dump', ['--format=custom', originalServer.databaseUrl]);

  const restoredServer = await startTestServer({
    restoreDatabase: async (databaseUrl) =>
      execFileSync('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`], { input: dump }),
  });
  onTestFinished(restoredServer.close);

  expect(await fetchCompleteSite(restoredServer, site)).toEqual(
    await fetchCompleteSite(originalServer, site),
  );
});
