import { isDeepStrictEqual } from 'node:util';

import {
  type Asset,
  matchesTagCode,
  normalizeTagCode,
  type ProcedureNode,
  type User,
} from '@gaugewalk/domain';
import type { AssetUpdate } from '@gaugewalk/domain/console/assets';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { assets } from '../../database/schema';
import { createApiError } from '../../errors';
import { rethrowTagCodeConflict } from '../assets/queries';
import { writeAuditEntry } from '../audit/queries';
import { publishProcedure } from '../procedures/publish';
import { getProceduresUsingAsset } from './linked-nodes';
import { getAsset, matchAsset } from './queries';

export async function updateAsset(
  transaction: Queryable,
  actor: User,
  assetId: string,
  { previous, ...input }: AssetUpdate,
  now: Date,
): Promise<void> {
  const asset = await lockAsset(transaction, actor.site_id, assetId);
  if (!isDeepStrictEqual(asset, { ...asset, ...previous })) {
    throw createApiError('asset_conflict', `Asset ${assetId} no longer equals body.previous`);
  }
  await transaction
    .update(assets)
    .set({ ...input, normalized_tag_code: normalizeTagCode(input.tag_code) })
    .where(eq(assets.id, assetId))
    .catch(rethrowTagCodeConflict);
  await writeAuditEntry(transaction, actor, {
    action: 'updated',
    record_type: 'asset',
    record_id: assetId,
    old_content: asset,
    new_content: { ...asset, ...input },
  });
  if (!matchesTagCode(input.tag_code, asset.tag_code)) {
    await publishTagChange(transaction, actor, asset, input.tag_code, now);
  }
}

/** An asset that an active procedure visits cannot be retired: the round could not be finished. */
export async function setAssetRetired(
  transaction: Queryable,
  actor: User,
  assetId: string,
  retired: boolean,
): Promise<void> {
  const asset = await lockAsset(transaction, actor.site_id, assetId);
  if (asset.retired === retired) return;

  if (retired) {
    const linkedProcedures = await getProceduresUsingAsset(transaction, actor.site_id, assetId);
    const codes = linkedProcedures.map((procedure) => procedure.code).join(', ');
    if (linkedProcedures.length > 0) {
      throw createApiError('asset_in_use', `Asset ${assetId} has nodes in procedures ${codes}`);
    }
  }
  await transaction.update(assets).set({ retired }).where(eq(assets.id, assetId));
  await writeAuditEntry(transaction, actor, {
    action: retired ? 'retired' : 'restored',
    record_type: 'asset',
    record_id: assetId,
  });
}

async function lockAsset(transaction: Queryable, siteId: string, assetId: string): Promise<Asset> {
  await transaction.select().from(assets).where(matchAsset(siteId, assetId)).for('no key update');
  return getAsset(transaction, siteId, assetId);
}

/**
 * Published versions are immutable, so each active procedure with a node that uses the asset's
 * old tag gets a new version. Otherwise the new label would not unlock that node.
 */
async function publishTagChange(
  transaction: Queryable,
  actor: User,
  asset: Asset,
  newTagCode: string,
  now: Date,
): Promise<void> {
  const usesAssetTag = (node: ProcedureNode): boolean =>
    node.asset_id === asset.id && matchesTagCode(node.tag_code, asset.tag_code);

  for (const procedure of await getProceduresUsingAsset(transaction, actor.site_id, asset.id)) {
    if (!procedure.nodes.some(usesAssetTag)) continue;
    const nodes = procedure.nodes.map((node) =>
      usesAssetTag(node) ? { ...node, tag_code: newTagCode } : node,
    );
    const { version } = await publishProcedure(transaction, actor, { ...procedure, nodes }, now);
    if (version !== procedure.version + 1) {
      throw createApiError(
        'concurrent_publish',
        `Expected version ${procedure.version + 1} of procedure ${procedure.id}, received ${version}`,
      );
    }
  }
}
