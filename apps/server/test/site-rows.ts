import { sql } from 'drizzle-orm';

import type { Queryable } from '../src/database/database';

/** Returns the site's row and every row that has its `site_id`, in any table, as text. */
export async function dumpSiteRows(database: Queryable, siteId: string): Promise<string> {
  const tables = await database.execute<{ table_name: string }>(sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'site_id'`);
  const selections = tables.rows.map(
    ({ table_name }) =>
      sql`select record::text from ${sql.identifier(table_name)} record where site_id = ${siteId}`,
  );
  selections.push(sql`select record::text from sites record where id = ${siteId}`);
  const { rows } = await database.execute(
    sql`${sql.join(selections, sql` union all `)} order by 1`,
  );
  return JSON.stringify(rows);
}
