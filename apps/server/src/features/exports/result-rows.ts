import { indexById } from '@gaugewalk/domain';
import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { matchAnyId, RESULT_TASK_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { assets, procedures, results, taskVersions, users } from '../../database/schema';
import { selectDisplayName, taskDescriptionColumns } from '../console-base/reference-columns';
import { selectNotes } from '../records/attachments';

/** Flat, and only what the file shows: decoding columns is most of an export's time. */
const exportedResultColumns = {
  id: results.id,
  run_id: results.run_id,
  procedure_version: results.procedure_version,
  value: results.value,
  out_of_limit: results.out_of_limit,
  skipped: results.skipped,
  not_applicable: results.not_applicable,
  corrected: results.corrected,
  corrected_result_id: results.corrected_result_id,
  clock_wrong: results.clock_wrong,
  recorded_at: selectDate(results.recorded_at),
  received_at: selectDate(results.received_at),
  acknowledged_at: results.acknowledged_at,
  acknowledger_name: selectDisplayName(results.acknowledged_by),
  acknowledgement_comment: results.acknowledgement_comment,
  display_name: users.display_name,
  procedure_code: procedures.code,
  procedure_title: procedures.title,
  asset_tag_code: assets.tag_code,
  asset_name: assets.name,
  node_title: taskVersions.node_title,
  ...taskDescriptionColumns,
  notes: selectNotes('task_result'),
};

export type ExportedResult = SelectResultFields<typeof exportedResultColumns>;

/** Avoids the column's conversion to an ISO string, which the export would parse again. */
function selectDate(column: Column): SQL<Date> {
  return sql`${column}`.mapWith((timestamp: string) => new Date(timestamp));
}

/** Returns the site's results among `ids`, in the order of `ids`. */
export async function getExportedResults(
  database: Queryable,
  siteId: string,
  ids: readonly string[],
): Promise<ExportedResult[]> {
  const rows = await database
    .select(exportedResultColumns)
    .from(results)
    .innerJoin(taskVersions, RESULT_TASK_JOIN)
    .innerJoin(assets, eq(assets.id, taskVersions.asset_id))
    .innerJoin(procedures, eq(procedures.id, taskVersions.procedure_id))
    .innerJoin(users, eq(users.id, results.user_id))
    .where(and(eq(results.site_id, siteId), matchAnyId(results.id, ids)));
  const rowsById = indexById(rows);
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
