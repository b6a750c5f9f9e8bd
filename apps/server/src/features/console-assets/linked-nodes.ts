import type { Procedure } from '@gaugewalk/domain';
import type { LinkedNode } from '@gaugewalk/domain/console/assets';
import { and, eq, exists } from 'drizzle-orm';

import { CURRENT_VERSION_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { procedures, procedureVersions, taskVersions } from '../../database/schema';

/** Returns the current version of each active procedure that has a node at the asset. */
export async function getProceduresUsingAsset(
  database: Queryable,
  siteId: string,
  assetId: string,
): Promise<Procedure[]> {
  const assetTasks = database
    .select({ id: taskVersions.task_id })
    .from(taskVersions)
    .where(
      and(
        eq(taskVersions.asset_id, assetId),
        eq(taskVersions.procedure_id, procedures.id),
        eq(taskVersions.procedure_version, procedures.version),
      ),
    );
  const rows = await database
    .select({ document: procedureVersions.document })
    .from(procedures)
    .innerJoin(procedureVersions, CURRENT_VERSION_JOIN)
    .where(and(eq(procedures.site_id, siteId), eq(procedures.retired, false), exists(assetTasks)))
    .orderBy(procedures.code);
  return rows.map((row) => row.document);
}

export async function getLinkedNodes(
  database: Queryable,
  siteId: string,
  assetId: string,
): Promise<LinkedNode[]> {
  const linkedProcedures = await getProceduresUsingAsset(database, siteId, assetId);
  return linkedProcedures.flatMap((procedure) =>
    procedure.nodes
      .filter((node) => node.asset_id === assetId)
      .map((node) => ({
        id: node.id,
        title: node.title,
        tag_code: node.tag_code,
        task_count: node.tasks.length,
        procedure_id: procedure.id,
        procedure_code: procedure.code,
        procedure_title: procedure.title,
      })),
  );
}
