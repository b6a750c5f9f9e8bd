import { type Asset, groupByKey, normalizeTagCode, type ProcedureNode } from '@gaugewalk/domain';
import type { LabelQuery } from '@gaugewalk/domain/console/labels';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { CURRENT_VERSION_JOIN, matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { assets, procedures, procedureVersions } from '../../database/schema';
import { getLinkedNodes } from '../console-assets/linked-nodes';
import { matchAssetFilter } from '../console-assets/queries';

export interface Label {
  tagCode: string;
  title: string;
  detail: string;
}

type LabelledAsset = Pick<Asset, 'id' | 'tag_code' | 'name' | 'location'>;
type LabelledNode = Pick<ProcedureNode, 'asset_id' | 'tag_code' | 'title'>;

/** Returns each selected asset's label, followed by those of its nodes that have their own tag. */
export async function getLabels(
  database: Queryable,
  siteId: string,
  { procedure_id, asset_id, search }: LabelQuery,
): Promise<Label[]> {
  if (procedure_id !== undefined) {
    const nodes = await getLabelledNodes(database, siteId, eq(procedures.id, procedure_id));
    const assetIds = nodes.map((node) => node.asset_id);
    return buildLabels(
      await getLabelledAssets(database, siteId, matchAnyId(assets.id, assetIds)),
      nodes,
    );
  }
  if (asset_id !== undefined) {
    const linkedNodes = await getLinkedNodes(database, siteId, asset_id);
    return buildLabels(
      await getLabelledAssets(database, siteId, eq(assets.id, asset_id)),
      linkedNodes.map((node) => ({ ...node, asset_id })),
    );
  }
  return buildLabels(
    await getLabelledAssets(database, siteId, matchAssetFilter({ search, status: 'active' })),
    await getLabelledNodes(database, siteId, eq(procedures.retired, false)),
  );
}

function getLabelledAssets(
  database: Queryable,
  siteId: string,
  condition: SQL | undefined,
): Promise<LabelledAsset[]> {
  const { id, tag_code, name, location } = assets;
  return database
    .select({ id, tag_code, name, location })
    .from(assets)
    .where(and(eq(assets.site_id, siteId), condition))
    .orderBy(assets.normalized_tag_code);
}

/** Reads the nodes inside the database, so that their tasks are not transferred. */
function getLabelledNodes(
  database: Queryable,
  siteId: string,
  condition: SQL,
): Promise<LabelledNode[]> {
  return database
    .select({
      asset_id: sql<string>`node.asset_id`,
      tag_code: sql<string>`node.tag_code`,
      title: sql<string>`node.title`,
    })
    .from(procedures)
    .innerJoin(procedureVersions, CURRENT_VERSION_JOIN)
    .crossJoin(
      sql`jsonb_to_recordset(${procedureVersions.document} -> 'nodes')
        as node(asset_id uuid, tag_code text, title text)`,
    )
    .where(and(eq(procedures.site_id, siteId), condition))
    .orderBy(sql`node.tag_code`);
}

function buildLabels(selectedAssets: LabelledAsset[], nodes: LabelledNode[]): Label[] {
  const nodesByAssetId = groupByKey(nodes, (node) => node.asset_id);

  return selectedAssets.flatMap((asset) => {
    const labels = [{ tagCode: asset.tag_code, title: asset.name, detail: asset.location }];
    const seenTagCodes = new Set([normalizeTagCode(asset.tag_code)]);
    for (const node of nodesByAssetId.get(asset.id) ?? []) {
      if (seenTagCodes.has(normalizeTagCode(node.tag_code))) continue;
      seenTagCodes.add(normalizeTagCode(node.tag_code));
      labels.push({ tagCode: node.tag_code, title: node.title, detail: asset.name });
    }
    return labels;
  });
}
