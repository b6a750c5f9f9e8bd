import { type Acknowledgement, indexById, type ResultBatchItem } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import { type Database, getOnlyRow, type Queryable } from '../../database/database';
import { results } from '../../database/schema';
import { ApiError } from '../../errors';
import { runWithAuthorLock } from '../records/author-lock';
import { isNewerRevision } from '../records/revisions';
import { storeRecord } from '../records/store-record';
import { isClockWrong, type UploadContext } from '../records/upload-context';
import { refreshDerivedColumns } from './derived-columns';
import { evaluateResult, type TaskRulesCache } from './task-rules';

type ResultOutcome = Acknowledgement | ApiError;

const CLEARED_ACKNOWLEDGEMENT = {
  acknowledged_at: null,
  acknowledged_by: null,
  acknowledgement_comment: null,
};

/**
 * Stores `uploads` and returns an outcome for each, in order. New results take one INSERT; only
 * those whose id is already known go through the revision rules.
 */
export async function storeResults(
  database: Database,
  taskRules: TaskRulesCache,
  context: UploadContext,
  uploads: readonly ResultBatchItem[],
): Promise<ResultOutcome[]> {
  const { author } = context;
  const tasks = await taskRules.load(author.site_id, uploads);
  const evaluations = uploads.map((upload, index) => evaluateResult(upload, tasks[index]));
  const validResults = evaluations.filter(isResult);

  const affectsOtherResults =
    tasks.some((task) => task?.node_has_conditions) ||
    validResults.some((result) => result.corrected_result_id !== null);
  const insertedResults = new Set(
    affectsOtherResults
      ? await runWithAuthorLock(database, author, async (transaction) => {
          const inserted = await insertNewResults(transaction, context, validResults);
          await refreshDerivedColumns(transaction, author, inserted);
          return inserted;
        })
      : await insertNewResults(database, context, validResults),
  );

  const knownResults = validResults.filter((result) => !insertedResults.has(result));
  const knownOutcomes = await reconcileKnownResults(database, context, knownResults);
  return evaluations.map((result) =>
    isResult(result)
      ? (knownOutcomes.get(result) ?? { id: result.id, revision: result.revision })
      : result,
  );
}

function isResult(upload: ResultBatchItem | ApiError): upload is ResultBatchItem {
  return !(upload instanceof ApiError);
}

/** Returns those of `uploads` that it inserted: the ones that are neither stored nor deleted. */
async function insertNewResults(
  database: Queryable,
  context: UploadContext,
  uploads: readonly ResultBatchItem[],
): Promise<ResultBatchItem[]> {
  const { author, receivedAt } = context;
  const firstUploadsById = new Map(uploads.toReversed().map((upload) => [upload.id, upload]));
  const rows = [...firstUploadsById.values()];
  const clockWrongIds = rows
    .filter((row) => isClockWrong(context, row.recorded_at))
    .map((row) => row.id);

  const inserted = await database.execute<{ ids: string[] | null }>(sql`
    select insert_new_results(
      ${author.site_id}, ${author.id}, ${receivedAt.toISOString()},
      ${JSON.stringify(rows)}, ${sql.param(clockWrongIds)}
    ) as ids`);
  const insertedIds = getOnlyRow(inserted.rows).ids ?? [];
  return insertedIds.flatMap((id) => firstUploadsById.get(id) ?? []);
}

async function reconcileKnownResults(
  database: Database,
  context: UploadContext,
  uploads: readonly ResultBatchItem[],
): Promise<Map<ResultBatchItem, ResultOutcome>> {
  const outcomes = new Map<ResultBatchItem, ResultOutcome>();
  if (uploads.length === 0) return outcomes;

  await runWithAuthorLock(database, context.author, async (transaction) => {
    const ids = uploads.map((upload) => upload.id);
    const storedRows = await transaction.select().from(results).where(matchAnyId(results.id, ids));
    const storedById = indexById(storedRows);
    for (const upload of uploads) {
      const stored = storedById.get(upload.id);
      try {
        const isCurrent = stored !== undefined && !isNewerRevision(upload, stored, context.author);
        outcomes.set(
          upload,
          isCurrent
            ? { id: stored.id, revision: stored.revision }
            : await replaceResult(transaction, context, upload),
        );
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        outcomes.set(upload, error);
      }
    }
  });
  return outcomes;
}

async function replaceResult(
  transaction: Queryable,
  context: UploadContext,
  upload: ResultBatchItem,
): Promise<Acknowledgement> {
  const { acknowledgement, row, replacedRow } = await storeRecord(transaction, context, {
    type: 'task_result',
    upload,
    deviceTime: upload.recorded_at,
    prepareWrite: async (stored) => ({
      ...CLEARED_ACKNOWLEDGEMENT,
      not_applicable: stored?.task_id === upload.task_id && stored.not_applicable,
    }),
  });
  if (row !== undefined)
    await refreshDerivedColumns(transaction, context.author, [row, replacedRow ?? row]);
  return acknowledgement;
}
