import { OPEN_REVIEW_STATUSES } from '@gaugewalk/domain';

import { removeRecordTree } from './commands/deletions';
import { getProcedureKey, isRunOpen, type SyncFields } from './records';
import type { RootState } from './reducer';
import { selectDrafts } from './selectors/entries';
import { getNotes, getPhotos } from './selectors/indexes';
import { selectLatestProcedure } from './selectors/procedures';
import { selectRunResults } from './selectors/runs';
import type { Transaction } from './transaction';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Removes records that synced more than 30 days ago, and procedure versions that no run uses. */
export function pruneRecords(transaction: Transaction): void {
  const cutoff = new Date(Date.parse(transaction.now) - RETENTION_MS).toISOString();
  pruneLocalRecords(transaction, cutoff);
  pruneDownloadedRecords(transaction, cutoff);
  pruneProcedureVersions(transaction);
}

/** True when the record and all its notes and photos synced before `cutoff` and have no draft. */
function isExpired(state: RootState, record: SyncFields, cutoff: string): boolean {
  if (record.synced_at === null || record.synced_at >= cutoff) return false;
  const children = [...getNotes(state.notes, record.id), ...getPhotos(state.photos, record.id)];
  return (
    !(record.id in state.drafts) &&
    !selectDrafts(state, 'note').some((draft) => draft.fields.parent_id === record.id) &&
    children.every((child) => isExpired(state, child, cutoff))
  );
}

function pruneLocalRecords(transaction: Transaction, cutoff: string): void {
  const { state } = transaction;
  const runIdsWithInput = new Set(Object.values(state.taskInputs).map((input) => input.run_id));

  for (const run of Object.values(state.runs)) {
    if (isRunOpen(run) || runIdsWithInput.has(run.id) || !isExpired(state, run, cutoff)) continue;
    const results = selectRunResults(state, run.id);
    if (!results.every((result) => isExpired(state, result, cutoff))) continue;

    for (const result of results) removeRecordTree(transaction, 'result', result.id);
    transaction.remove('runs', run.id);
    transaction.remove('runPositions', run.id);
  }
  for (const log of Object.values(state.logs)) {
    if (isExpired(state, log, cutoff)) removeRecordTree(transaction, 'log', log.id);
  }
  for (const workOrder of Object.values(state.workOrders)) {
    if (isExpired(state, workOrder, cutoff)) {
      removeRecordTree(transaction, 'work_order', workOrder.id);
    }
  }
  for (const note of Object.values(state.notes)) {
    const isOnDownloadedRecord =
      note.parent_type !== 'task_result' && !(note.parent_id in state.workOrders);
    if (isOnDownloadedRecord && isExpired(state, note, cutoff)) {
      removeRecordTree(transaction, 'note', note.id);
    }
  }
}

/** Keeps open requests, and the latest completed run of each procedure. */
function pruneDownloadedRecords(transaction: Transaction, cutoff: string): void {
  const { state } = transaction;
  for (const log of Object.values(state.remoteLogs)) {
    if (log.created_at < cutoff) transaction.remove('remoteLogs', log.id);
  }
  for (const workOrder of Object.values(state.remoteWorkOrders)) {
    const { id, review_status, reviewed_at, created_at } = workOrder;
    const isClosed = !OPEN_REVIEW_STATUSES.includes(review_status);
    if (isClosed && (reviewed_at ?? created_at) < cutoff && !(id in state.workOrders)) {
      transaction.remove('remoteWorkOrders', id);
    }
  }

  const remoteRuns = Object.values(state.remoteRuns);
  const latestCompletionTimes = new Map<string, string>();
  for (const { procedure_id, completed_at } of remoteRuns) {
    if (completed_at !== null && completed_at > (latestCompletionTimes.get(procedure_id) ?? '')) {
      latestCompletionTimes.set(procedure_id, completed_at);
    }
  }
  for (const run of remoteRuns) {
    const isLatest = run.completed_at === latestCompletionTimes.get(run.procedure_id);
    if (run.started_at < cutoff && !isLatest) transaction.remove('remoteRuns', run.id);
  }
}

function pruneProcedureVersions(transaction: Transaction): void {
  const { state } = transaction;
  const usedKeys = new Set(
    Object.values(state.runs).map((run) =>
      getProcedureKey(run.procedure_id, run.procedure_version),
    ),
  );
  for (const [key, procedure] of Object.entries(state.procedures)) {
    const isLatest = selectLatestProcedure(state, procedure.id) === procedure;
    if (!isLatest && !usedKeys.has(key)) transaction.remove('procedures', key);
  }
}
