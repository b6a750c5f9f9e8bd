import { normalizeTagCode, type Asset } from '@gaugewalk/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { assets } from '../../database/schema';
import { assetColumns } from '../assets/queries';

/** Returns the site's assets among `tagCodes`, by normalized tag code. */
export async function findAssetsByTagCode(
  database: Queryable,
  siteId: string,
  tagCodes: readonly string[],
): Promise<Map<string, Asset>> {
  const normalizedCodes = sql.param(tagCodes.map(normalizeTagCode));
  const rows = await database
    .select(assetColumns)
    .from(assets)
    .where(
      and(
        eq(assets.site_id, siteId),
        sql`${assets.normalized_tag_code} = any(${normalizedCodes}::text[])`,
      ),
    );
  return new Map(rows.map((asset) => [normalizeTagCode(asset.tag_code), asset]));
}
