import type { LogFilter, ReviewLog } from '@gaugewalk/domain/console/logs';
import type { Page } from '@gaugewalk/domain/console/paging';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { assets, logs, users } from '../../database/schema';
import { matchDateRange } from '../console-base/date-range';
import { createNewestFirstKeyset } from '../console-base/keysets';
import { fetchPage } from '../console-base/paging';
import { assetReferenceColumns } from '../console-base/reference-columns';
import { matchSearch } from '../console-base/search';
import { selectNotes, selectPhotoIds } from '../records/attachments';
import type { SiteSettings } from '../sites/queries';

const LOG_KEYSET = createNewestFirstKeyset(logs, 'created_at');

/** Returns the site's logs that match `condition`, newest first. */
export function getLogs(
  database: Queryable,
  siteId: string,
  condition: SQL | undefined,
): Promise<ReviewLog[]> {
  return database
    .select({
      ...getTableColumns(logs),
      display_name: users.display_name,
      asset: assetReferenceColumns,
      photo_ids: selectPhotoIds('log'),
      notes: selectNotes('log'),
      original_text: sql<string | null>`(
        select text from logs original
        where original.id = ${logs.corrected_log_id} and original.user_id = ${logs.user_id})`,
      correction_text: sql<string | null>`(
        select text from logs correction
        where correction.corrected_log_id = ${logs.id} and correction.user_id = ${logs.user_id}
        order by correction.created_at desc limit 1)`,
    })
    .from(logs)
    .innerJoin(users, eq(users.id, logs.user_id))
    .leftJoin(assets, eq(assets.id, logs.asset_id))
    .where(and(eq(logs.site_id, siteId), condition))
    .orderBy(desc(logs.created_at), desc(logs.id));
}

export async function listLogs(
  database: Queryable,
  site: SiteSettings,
  { cursor, category, user_id, search, ...dateRange }: LogFilter & { cursor?: string },
  pageSize?: number,
): Promise<Page<ReviewLog>> {
  const filter = and(
    eq(logs.site_id, site.id),
    category && eq(logs.category, category),
    user_id ? eq(logs.user_id, user_id) : undefined,
    matchSearch(search, [logs.text]),
    matchDateRange(logs.created_at, dateRange, site.time_zone),
  );
  const page = await fetchPage(
    LOG_KEYSET,
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({ id: logs.id, created_at: logs.created_at })
        .from(logs)
        .where(and(filter, afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
    pageSize,
  );
  const ids = page.items.map((item) => item.id);
  return { ...page, items: await getLogs(database, site.id, matchAnyId(logs.id, ids)) };
}
