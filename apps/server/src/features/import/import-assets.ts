import { normalizeTagCode } from '@gaugewalk/domain';
import type { AssetImport } from '@gaugewalk/domain/console/import';
import { sql } from 'drizzle-orm';

import { acquireLock } from '../../database/advisory-lock';
import { splitIntoInsertBatches, type Queryable } from '../../database/database';
import { assets, auditLog } from '../../database/schema';
import { rethrowTagCodeConflict } from '../assets/queries';
import type { Actor } from '../audit/queries';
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
  for (const batch of splitIntoInsertBatches(plan.writes)) {
    await writeAssets(transaction, actor, batch);
  }
  return plan.preview;
}

/** Sends the rows as one JSON parameter, because the query builder takes seconds for 20,000. */
async function writeAssets(
  transaction: Queryable,
  actor: Actor,
  writes: AssetImportPlan['writes'],
): Promise<void> {
  const rows = writes.map((write) => ({ ...write, tag: normalizeTagCode(write.after.tag_code) }));
  await transaction
    .execute(
      sql`
        with imported as (
          select * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
            as imported(before jsonb, after jsonb, tag text)
        ), audited as (
          insert into ${auditLog}
            (site_id, user_id, action, record_type, record_id, old_content, new_content)
          select ${actor.site_id}, ${actor.id},
            case when before is null then 'created' else 'updated' end,
            'asset', (after ->> 'id')::uuid, before, after
          from imported
        )
        insert into ${assets}
          (id, site_id, tag_code, normalized_tag_code, name, type, location, attributes)
        select (after ->> 'id')::uuid, ${actor.site_id}, after ->> 'tag_code', tag,
          after ->> 'name', after ->> 'type', after ->> 'location', after -> 'attributes'
        from imported
        on conflict (id) do update set name = excluded.name, type = excluded.type,
          location = excluded.location, attributes = excluded.attributes,
          updated_at = excluded.updated_at`,
    )
    .catch(rethrowTagCodeConflict);
}
