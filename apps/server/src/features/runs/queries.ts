import type { Acknowledgement, RemoteRun, RunUpload } from '@gaugewalk/domain';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { runs, users } from '../../database/schema';
import { createApiError } from '../../errors';
import { assertSiteProcedureVersion } from '../procedures/queries';
import { storeRecord } from '../records/store-record';
import type { UploadContext } from '../records/upload-context';

type RunEnding = Pick<RunUpload, 'completed_at' | 'abandoned_at'>;

export async function storeRun(
  transaction: Queryable,
  context: UploadContext,
  upload: RunUpload & { id: string },
): Promise<Acknowledgement> {
  if (upload.completed_at !== null && upload.abandoned_at !== null) {
    throw createApiError('invalid_request', 'completed_at and abandoned_at exclude each other');
  }
  await assertSiteProcedureVersion(
    transaction,
    context.author.site_id,
    upload.procedure_id,
    upload.procedure_version,
  );

  const { acknowledgement } = await storeRecord(transaction, context, {
    type: 'run',
    upload,
    deviceTime: upload.completed_at ?? upload.abandoned_at ?? upload.started_at,
    prepareWrite: async (stored) => stored && assertEndingUnchanged(stored, upload),
  });
  return acknowledgement;
}

/** A higher revision may change an ended run, but not how or when it ended. */
function assertEndingUnchanged(stored: RunEnding, upload: RunEnding): void {
  const endedAt = stored.completed_at ?? stored.abandoned_at;
  const isUnchanged =
    stored.completed_at === upload.completed_at && stored.abandoned_at === upload.abandoned_at;
  if (endedAt !== null && !isUnchanged) {
    throw createApiError(
      'run_ended',
      `The run ended at ${endedAt}; completed_at and abandoned_at cannot change`,
    );
  }
}

/** Matches the runs that started or completed after `from`, and each procedure's last completed. */
export function matchRecentRuns(siteId: string, from: string): SQL {
  return sql`${runs.id} in (
    select id from runs where site_id = ${siteId} and (started_at >= ${from} or completed_at >= ${from})
    union all
    select latest.id from procedures, lateral (
      select id from runs
      where procedure_id = procedures.id and completed_at is not null
      order by completed_at desc limit 1
    ) latest
    where procedures.site_id = ${siteId}
  )`;
}

export function getRemoteRuns(database: Queryable, ids: string[]): Promise<RemoteRun[]> {
  return database
    .select({ ...getTableColumns(runs), display_name: users.display_name })
    .from(runs)
    .innerJoin(users, eq(users.id, runs.user_id))
    .where(matchAnyId(runs.id, ids));
}
