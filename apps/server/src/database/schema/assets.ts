import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { sites } from './accounts';
import { changeTrackingColumns } from './columns';

export const assets = pgTable(
  'assets',
  {
    id: uuid().primaryKey().defaultRandom(),
    site_id: uuid()
      .notNull()
      .references(() => sites.id),
    tag_code: text().notNull(),
    /** `normalizeTagCode(tag_code)`. SQL's `lower` would depend on the database's locale. */
    normalized_tag_code: text().notNull(),
    name: text().notNull(),
    type: text().notNull(),
    location: text().notNull(),
    attributes: jsonb().$type<Record<string, string>>().notNull().default({}),
    retired: boolean().notNull().default(false),
    /** Stored in lower case, because `like` on it is several times faster than `ilike`. */
    search_text: text().generatedAlwaysAs(
      sql`lower(tag_code || ' ' || name || ' ' || type || ' ' || location)`,
    ),
    ...changeTrackingColumns,
  },
  (table) => [
    uniqueIndex('assets_tag_code').on(table.site_id, table.normalized_tag_code),
    index('assets_list').on(table.site_id, table.retired, table.normalized_tag_code),
    index('assets_search')
      .using('gin', table.search_text.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
    index('assets_changes').on(table.site_id, table.updated_at, table.id),
  ],
);
