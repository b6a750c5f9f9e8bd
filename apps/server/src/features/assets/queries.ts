import { type Asset, normalizeTagCode } from '@gaugewalk/domain';
import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import { getOnlyRow, type Queryable, splitIntoInsertBatches } from '../../database/database';
import { isUniqueViolation } from '../../database/database-errors';
import { assets } from '../../database/schema';
import { createApiError } from '../../errors';
import { type Actor, writeAuditEntries } from '../audit/queries';

export const assetColumns = {
  id: assets.id,
  tag_code: assets.tag_code,
  name: assets.name,
  type: assets.type,
  location: assets.location,
  attributes: assets.attributes,
  retired: assets.retired,
};

type NewAsset = Pick<Asset, 'tag_code' | 'name' | 'type' | 'location'> & Partial<Asset>;

/** Pass it to `catch` on any statement that writes `tag_code`. */
export function rethrowTagCodeConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'assets_tag_code')) throw error;
  throw createApiError('tag_code_taken', 'tag_code must be unique in the site, ignoring case');
}

export async function createAssets(
  transaction: Queryable,
  actor: Actor,
  inputs: readonly NewAsset[],
): Promise<Asset[]> {
  const rows = inputs.map((input) => ({
    ...input,
    site_id: actor.site_id,
    normalized_tag_code: normalizeTagCode(input.tag_code),
  }));
  const createdAssets: Asset[] = [];
  for (const batch of splitIntoInsertBatches(rows)) {
    const insertion = transaction.insert(assets).values(batch).returning(assetColumns);
    createdAssets.push(...(await insertion.catch(rethrowTagCodeConflict)));
  }
  await writeAuditEntries(
    transaction,
    actor,
    createdAssets.map((asset) => ({
      action: 'created',
      record_type: 'asset',
      record_id: asset.id,
      new_content: asset,
    })),
  );
  return createdAssets;
}

export async function createAsset(
  transaction: Queryable,
  actor: Actor,
  input: NewAsset,
): Promise<Asset> {
  return getOnlyRow(await createAssets(transaction, actor, [input]));
}

export function getAssets(database: Queryable, ids: string[]): Promise<Asset[]> {
  return database.select(assetColumns).from(assets).where(matchAnyId(assets.id, ids));
}

export function getSiteAssets(
  database: Queryable,
  siteId: string,
  ids: string[],
): Promise<Asset[]> {
  return database
    .select(assetColumns)
    .from(assets)
    .where(and(eq(assets.site_id, siteId), matchAnyId(assets.id, ids)));
}

/** A retired asset passes: the phone may have recorded it before the supervisor retired it. */
export async function assertSiteAsset(
  database: Queryable,
  siteId: string,
  assetId: string,
): Promise<void> {
  const count = await database.$count(
    assets,
    and(eq(assets.id, assetId), eq(assets.site_id, siteId)),
  );
  if (count === 0) throw createApiError('unknown_asset', `No asset with id ${assetId}`);
}
