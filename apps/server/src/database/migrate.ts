import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { serverIdentity } from './schema';

/** Safe to call from several processes at once: an advisory lock admits one at a time. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    const database = drizzle({ client });
    await database.execute(sql`set statement_timeout = 0`);
    await database.execute(sql`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    if ((await database.$count(serverIdentity)) === 0) {
      await database.insert(serverIdentity).values({});
    }
  } finally {
    // Closing the connection releases the lock and discards the timeout setting.
    client.release(true);
  }
}
