import { type RunChange, runChangeSchema, type RunDetail } from '@gaugewalk/domain/console/runs';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../database/database';
import { AUDIT_PARENT_ID, auditLog, procedureVersions } from '../../database/schema';
import {
  getDescribedResults,
  getLinkedWorkOrders,
  matchRunResults,
} from '../console-results/queries';
import { getRunHeader } from './run-headers';

export async function getRunDetail(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<RunDetail> {
  const run = await getRunHeader(database, siteId, id);
  const [versions, results, resultChanges] = await Promise.all([
    database
      .select({ document: procedureVersions.document })
      .from(procedureVersions)
      .where(
        and(
          eq(procedureVersions.procedure_id, run.procedure_id),
          eq(procedureVersions.version, run.procedure_version),
        ),
      ),
    getDescribedResults(database, siteId, matchRunResults(run)),
    getChanges(database, run.user_id, 'task_result', [id]),
  ]);

  const resultIds = results.map((result) => result.id);
  const changedResultIds = resultChanges.flatMap(({ old_content }) =>
    'id' in old_content ? old_content.id : [],
  );
  const [noteChanges, work_orders] = await Promise.all([
    getChanges(database, run.user_id, 'note', [...resultIds, ...changedResultIds]),
    getLinkedWorkOrders(database, run.user_id, resultIds),
  ]);
  const changes = [...resultChanges, ...noteChanges].sort((left, right) => left.id - right.id);
  return { ...run, procedure: getOnlyRow(versions).document, results, changes, work_orders };
}

/** Returns the user's edits and deletions of the records that belonged to any of `parentIds`. */
async function getChanges(
  database: Queryable,
  userId: string,
  recordType: RunChange['record_type'],
  parentIds: readonly string[],
): Promise<RunChange[]> {
  const { id, action, record_type, old_content, created_at } = auditLog;
  const rows = await database
    .select({ id, action, record_type, old_content, changed_at: created_at })
    .from(auditLog)
    .where(
      and(
        sql`${AUDIT_PARENT_ID} = any(${sql.param(parentIds)}::text[])`,
        eq(auditLog.user_id, userId),
        eq(record_type, recordType),
        inArray(action, ['replaced', 'deleted']),
      ),
    );
  return rows.map((row) => runChangeSchema.parse(row));
}
