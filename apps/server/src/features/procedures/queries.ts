import type { Procedure } from '@gaugewalk/domain';
import { and, eq, ne } from 'drizzle-orm';

import { CURRENT_VERSION_JOIN, matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { procedures, procedureVersions, taskVersions } from '../../database/schema';
import { createApiError } from '../../errors';

export async function getLatestProcedures(
  database: Queryable,
  ids: string[],
): Promise<Procedure[]> {
  const rows = await database
    .select({ document: procedureVersions.document })
    .from(procedures)
    .innerJoin(procedureVersions, CURRENT_VERSION_JOIN)
    .where(matchAnyId(procedures.id, ids));
  return rows.map((row) => row.document);
}

/** Returns one of the node or task `ids` that a procedure other than `procedureId` has published. */
export async function findForeignId(
  database: Queryable,
  procedureId: string,
  field: 'node_id' | 'task_id',
  ids: readonly string[],
): Promise<string | undefined> {
  const [row] = await database
    .select({ id: taskVersions[field] })
    .from(taskVersions)
    .where(and(matchAnyId(taskVersions[field], ids), ne(taskVersions.procedure_id, procedureId)))
    .limit(1);
  return row?.id;
}

export async function assertSiteProcedureVersion(
  database: Queryable,
  siteId: string,
  procedureId: string,
  version: number,
): Promise<void> {
  const count = await database.$count(
    procedureVersions,
    and(
      eq(procedureVersions.procedure_id, procedureId),
      eq(procedureVersions.version, version),
      eq(procedureVersions.site_id, siteId),
    ),
  );
  if (count === 0) {
    throw createApiError('unknown_procedure', `No version ${version} of procedure ${procedureId}`);
  }
}

export async function assertSiteTask(
  database: Queryable,
  siteId: string,
  taskId: string,
): Promise<void> {
  const count = await database.$count(
    taskVersions,
    and(eq(taskVersions.site_id, siteId), eq(taskVersions.task_id, taskId)),
  );
  if (count === 0) throw createApiError('unknown_task', `No task with id ${taskId}`);
}
