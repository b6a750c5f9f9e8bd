import { startOfMinute } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from '../../database/database';

interface CacheRequest {
  siteId: string;
  /** Distinguishes the cache entries of one site. It must come from a small fixed set. */
  variant?: string;
  now: Date;
}

type SiteCache<Value> = (
  request: CacheRequest,
  computeValue: () => Promise<Value>,
) => Promise<Value>;

/**
 * Caches a summary of a whole site, which every open console polls, until a row of `tables`
 * changes, the audit log grows (publishing, deletions, settings) or the minute ends. The check
 * reads one index entry per table, so it also sees the writes of other processes. The end of the
 * minute covers schedules, and transactions that commit out of order.
 */
export function createSiteCache<Value>(
  database: Queryable,
  tables: readonly PgTable[],
): SiteCache<Value> {
  const entries = new Map<string, { version: string; value: Promise<Value> }>();

  async function getVersion({ siteId, now }: CacheRequest): Promise<string> {
    const changeTimes = [
      sql`(select max(created_at) from audit_log where site_id = ${siteId})`,
      ...tables.map(
        (table) => sql`(select max(updated_at) from ${table} where site_id = ${siteId})`,
      ),
    ];
    const { rows } = await database.execute(sql`select row${changeTimes}::text`);
    return JSON.stringify([startOfMinute(now), rows]);
  }

  return async (request, computeValue) => {
    const key = `${request.siteId}/${request.variant ?? ''}`;
    const version = await getVersion(request);
    const entry = entries.get(key);
    if (entry?.version === version) return entry.value;

    const value = computeValue();
    entries.set(key, { version, value });
    value.catch(() => entries.delete(key));
    return value;
  };
}
