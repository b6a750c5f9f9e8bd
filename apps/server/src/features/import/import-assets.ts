import type { AssetImport } from '@gaugewalk/domain/console/import';
import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { assets } from '../../database/schema';
import { createAssets } from '../assets/queries';
import { writeAuditEntries, type Actor } from '../audit/queries';
import { acquireLock } from '../console-procedures/procedure-state';
import { findAssetsByTagCode } from './find-assets';
import { assertNoErrors } from './import-errors';
import { planAssetImport, type AssetImportPlan, type AssetTable } from './plan-asset-import';

export async function prepareAssetImport(
  database: Queryable,
  siteId: string,
  table: AssetTable,
): Promise<AssetImportPlan> {
  const tagCodes = table.rows.map((row) => row.cells.tag_code ?? '');
  return planAssetImport(table, await findAssetsByTagCode(database, siteId, tagCodes));
}

export async function importAssets(
  transaction: Queryable,
  actor: Actor,
  table: AssetTable,
): Promise<AssetImport> {
  await acquireLock(transaction, `asset-import-${actor.site_id}`);
  const plan = await prepareAssetImport(transaction, actor.site_id, table);
  assertNoErrors(plan.preview);
  await createAssets(transaction, actor, plan.additions);
  await updateAssets(transaction, actor, plan.updates);
  return plan.preview;
}

async function updateAssets(
  transaction: Queryable,
  actor: Actor,
  updates: AssetImportPlan['updates'],
): Promise<void> {
  const rowsJson = JSON.stringify(updates.map((update) => update.after));
  await transaction
    .update(assets)
    .set({
      name: sql`imported.name`,
      type: sql`imported.type`,
      location: sql`imported.location`,
      attributes: sql`imported.attributes`,
    })
    .from(
      sql`jsonb_to_recordset(${rowsJson}::jsonb)
        as imported(id uuid, name text, type text, location text, attributes jsonb)`,
    )
    .where(eq(assets.id, sql`imported.id`));
  await writeAuditEntries(
    transaction,
    actor,
    updates.map(({ before, after }) => ({
      action: 'updated',
      record_type: 'asset',
      record_id: after.id,
      old_content: before,
      new_content: after,
    })),
  );
}
