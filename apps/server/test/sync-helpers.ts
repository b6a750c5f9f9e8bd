import type { Page } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import type { Database } from '../src/database/database';
import type { TestUser } from './seed';

type Item = { id: string } & Record<string, unknown>;

/** Follows `next_cursor` to the last page. */
export async function downloadAll(
  user: TestUser,
  collection: string,
  since?: string,
): Promise<Page<Item>> {
  const query = new URLSearchParams(since === undefined ? {} : { since });
  const items: Item[] = [];
  for (;;) {
    const response = await user.get(`/${collection}?${query}`);
    expect(response.statusCode, response.body).toBe(200);
    const page = response.json<Page<Item>>();
    items.push(...page.items);
    if (page.next_cursor === null) return { ...page, items };
    query.set('cursor', page.next_cursor);
  }
}

export async function downloadItems(
  user: TestUser,
  collection: string,
  since?: string,
): Promise<Item[]> {
  return (await downloadAll(user, collection, since)).items;
}

/** Moves every stored change out of the overlap, and returns the `since` of an up-to-date phone. */
export async function establishSyncBaseline(database: Database, user: TestUser): Promise<string> {
  for (const table of ['procedures', 'assets', 'results', 'logs', 'work_orders', 'runs']) {
    await database.execute(
      sql`update ${sql.identifier(table)} set updated_at = updated_at - interval '1 hour' where site_id = ${user.site_id}`,
    );
  }
  return (await downloadAll(user, 'assets')).next_since;
}
