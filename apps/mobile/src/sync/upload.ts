import { MAX_RESULTS_PER_BATCH } from '@gaugewalk/domain';

import { SyncApiError, type RecordType } from '../api/sync-api';
import { updateSyncMetadata } from '../state/commands/sync-metadata';
import { isUnsynced, type Deletion } from '../state/records';
import type { RootState } from '../state/reducer';
import { listUnsyncedRecords } from '../state/selectors/indexes';
import { getRecord, RECORD_TYPES, type LocalRecord } from '../state/tables';
import { belongsToUnsavedResult } from './holds';
import {
  attemptRequest,
  PassInterruption,
  probeServer,
  reportProgress,
  updateHistory,
  type PassContext,
} from './pass-context';
import { sendRecord, toBatchItem } from './send-record';
import { dropMissingPhoto, markFailure, markSynced } from './upload-outcomes';

const MAX_SINGLE_RESULT_COUNT = 10;

export type RecordFilter = (state: RootState, type: RecordType, id: string) => boolean;

/** The upload half of one pass. It attempts each record that `filter` admits at most once. */
export class Upload {
  private readonly context: PassContext;
  private readonly filter: RecordFilter;
  private readonly attemptedIds = new Set<string>();
  private totalCount = 0;

  constructor(context: PassContext, filter: RecordFilter) {
    this.context = context;
    this.filter = filter;
  }

  async sendQueue(): Promise<void> {
    const { store, transact } = this.context;
    this.totalCount = RECORD_TYPES.flatMap((type) => this.listIds(store.getState(), type)).length;
    this.reportProgress();

    const deletions = await transact(({ state }) => Object.values(state.deletions));
    for (const deletion of deletions) await this.sendDeletion(deletion);

    for (const type of RECORD_TYPES) {
      const ids = await transact(({ state }) => this.listIds(state, type));
      if (type === 'result' && ids.length > MAX_SINGLE_RESULT_COUNT) {
        for (let index = 0; index < ids.length; index += MAX_RESULTS_PER_BATCH) {
          await this.sendBatch(ids.slice(index, index + MAX_RESULTS_PER_BATCH));
        }
      } else {
        for (const id of ids) await this.sendSingle(type, id);
      }
    }
  }

  /** Counts `error` against each record not yet attempted, without sending it, and ends the pass. */
  async failRemaining(error: SyncApiError): Promise<never> {
    await this.context.transact((transaction) => {
      for (const type of RECORD_TYPES) {
        for (const id of this.listIds(transaction.state, type)) {
          markFailure(transaction, type, id, error.message);
          this.context.counts.failedCount += 1;
        }
      }
    });
    throw new PassInterruption('no_connection', error.message);
  }

  private isSendable(state: RootState, type: RecordType, id: string): boolean {
    return (
      !this.attemptedIds.has(id) &&
      !belongsToUnsavedResult(state, type, id) &&
      this.filter(state, type, id)
    );
  }

  private listIds(state: RootState, type: RecordType): string[] {
    return listUnsyncedRecords(state, type)
      .map((record) => record.id)
      .filter((id) => this.isSendable(state, type, id));
  }

  /** Reads in a transaction just before sending, so the records are current and durable. */
  private readRecords(type: RecordType, ids: readonly string[]): Promise<LocalRecord[]> {
    return this.context.transact(({ state }) =>
      ids
        .flatMap((id) => getRecord(state, type, id) ?? [])
        .filter((record) => isUnsynced(record) && this.isSendable(state, type, record.id)),
    );
  }

  /** A deletion that fails has no retry count. It stays queued for the next pass. */
  private async sendDeletion({ type, id }: Deletion): Promise<void> {
    const { context } = this;
    const response = await attemptRequest(context, () => context.api.deleteRecord(type, id));
    if (response instanceof SyncApiError) return this.checkConnection(response);

    if (type === 'result') await updateHistory(context, [], [id]);
    await context.transact((transaction) => {
      transaction.remove('deletions', id);
      transaction.remove('remoteLogs', id);
      transaction.remove('remoteWorkOrders', id);
    });
  }

  private async sendSingle(type: RecordType, id: string): Promise<void> {
    const { context } = this;
    const [record] = await this.readRecords(type, [id]);
    if (!record) return;

    const response = await attemptRequest(context, () => sendRecord(context, type, record));
    await context.transact((transaction) => {
      if (response === 'missing_file') {
        dropMissingPhoto(transaction, id);
      } else if (response instanceof SyncApiError) {
        markFailure(transaction, type, id, response.message);
        context.counts.failedCount += 1;
      } else {
        markSynced(transaction, type, record, response);
        updateSyncMetadata(transaction, { last_upload_at: transaction.now });
        context.counts.uploadedCount += 1;
      }
    });
    await this.finishAttempt([record], response);
  }

  private async sendBatch(ids: readonly string[]): Promise<void> {
    const { context } = this;
    const results = await this.readRecords('result', ids);
    if (results.length === 0) return;

    const items = results.map(toBatchItem);
    const response = await attemptRequest(context, () => context.api.putResults(items));
    if (response instanceof SyncApiError && !response.isTransportFailure) {
      for (const { id } of results) await this.sendSingle('result', id);
      return;
    }

    const hasFailed = response instanceof SyncApiError;
    const answersById = new Map(hasFailed ? [] : response.items.map((item) => [item.id, item]));
    const unansweredError = hasFailed ? response : new SyncApiError('malformed_response');
    await context.transact((transaction) => {
      for (const result of results) {
        const answer = answersById.get(result.id) ?? { error: unansweredError };
        if ('error' in answer) {
          markFailure(transaction, 'result', result.id, answer.error.message);
          context.counts.failedCount += 1;
        } else {
          markSynced(transaction, 'result', result);
          context.counts.uploadedCount += 1;
        }
      }
      if ([...answersById.values()].some((answer) => !('error' in answer))) {
        updateSyncMetadata(transaction, { last_upload_at: transaction.now });
      }
    });
    await this.finishAttempt(results, response);
  }

  private async finishAttempt(records: readonly LocalRecord[], response: unknown): Promise<void> {
    for (const { id } of records) this.attemptedIds.add(id);
    this.reportProgress();
    if (response instanceof SyncApiError) await this.checkConnection(response);
  }

  private async checkConnection(error: SyncApiError): Promise<void> {
    if (!error.isTransportFailure) return;
    const probeError = await probeServer(this.context);
    if (probeError) await this.failRemaining(probeError);
  }

  private reportProgress(): void {
    const completedCount = this.attemptedIds.size;
    const totalCount = Math.max(this.totalCount, completedCount);
    reportProgress(this.context, { phase: 'upload', completedCount, totalCount });
  }
}
