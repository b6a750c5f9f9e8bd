import { type Asset, textSchema } from '@gaugewalk/domain';
import type { AssetFilter } from '@gaugewalk/domain/console/assets';
import type { Page } from '@gaugewalk/domain/console/paging';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { assets } from '../../database/schema';
import { createApiError } from '../../errors';
import { assetColumns } from '../assets/queries';
import { fetchPage } from '../console-base/paging';
import { matchLowerCaseSearch } from '../console-base/search';

const ASSET_KEYSET = {
  direction: 'asc',
  keys: [{ column: assets.normalized_tag_code, field: 'normalized_tag_code', schema: textSchema }],
} as const;

export function matchAssetFilter({ search, status }: AssetFilter): SQL | undefined {
  return and(
    eq(assets.retired, status === 'retired'),
    matchLowerCaseSearch(search, assets.search_text),
  );
}

export function listAssets(
  database: Queryable,
  siteId: string,
  { cursor, ...filter }: AssetFilter & { cursor?: string },
): Promise<Page<Asset>> {
  return fetchPage(ASSET_KEYSET, cursor, ({ afterCursor, orderBy, limit }) =>
    database
      .select({ ...assetColumns, normalized_tag_code: assets.normalized_tag_code })
      .from(assets)
      .where(and(eq(assets.site_id, siteId), matchAssetFilter(filter), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function getAsset(
  database: Queryable,
  siteId: string,
  assetId: string,
): Promise<Asset> {
  const [asset] = await database
    .select(assetColumns)
    .from(assets)
    .where(matchAsset(siteId, assetId));
  if (asset === undefined) throw createApiError('not_found', `No asset with id ${assetId}`);
  return asset;
}

export function matchAsset(siteId: string, assetId: string): SQL | undefined {
  return and(eq(assets.site_id, siteId), eq(assets.id, assetId));
}
