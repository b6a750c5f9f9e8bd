import { formatCount } from '@gaugewalk/domain';

import { updateSyncMetadata } from '../state/commands/sync-metadata';
import { pruneRecords } from '../state/pruning';
import { syncStatusChanged } from '../state/reducer';
import type { SyncOutcome } from '../state/sync-status';
import { downloadChanges } from './download';
import {
  createSessionExpiredInterruption,
  PassInterruption,
  probeServer,
  reportProgress,
  type PassContext,
} from './pass-context';
import { Upload, type RecordFilter } from './upload';

export interface PassPlan {
  /** Null when the pass does not upload. */
  uploadFilter: RecordFilter | null;
  downloads: boolean;
  hasToken: boolean;
}

type Conclusion = Pick<SyncOutcome, 'status' | 'message'>;

const STORAGE_FAILURE: Conclusion = {
  status: 'storage_failure',
  message: 'Sync could not save to this phone. Free up some space, then try again.',
};

/** Runs one pass and publishes its progress and outcome. Never rejects. */
export async function runPass(context: PassContext, plan: PassPlan): Promise<SyncOutcome> {
  const { store, trigger, counts } = context;
  const conclusion = await executePass(context, plan).catch((error: unknown) =>
    handleInterruption(context, error),
  );
  const outcome = { trigger, ...conclusion, ...counts };
  store.dispatch(syncStatusChanged({ progress: null, outcome }));
  return outcome;
}

async function executePass(context: PassContext, plan: PassPlan): Promise<Conclusion> {
  const { trigger, counts } = context;
  const isAutomatic = trigger === 'automatic';
  if (!plan.hasToken) throw createSessionExpiredInterruption();
  if (!isAutomatic) reportProgress(context, { phase: 'connecting' });

  const upload = plan.uploadFilter && new Upload(context, plan.uploadFilter);
  const probeError = await probeServer(context);
  if (probeError) {
    // An unreachable server increments `retry_count` only in a pass that the operator started.
    if (!isAutomatic) await upload?.failRemaining(probeError);
    throw new PassInterruption('no_connection', probeError.message);
  }

  await upload?.sendQueue();

  const downloadErrorMessage = plan.downloads
    ? await runDownloadPhase(context, upload !== null)
    : null;
  const message =
    counts.failedCount > 0
      ? `${formatCount(counts.failedCount, 'item')} could not be sent.`
      : downloadErrorMessage;
  return { status: message === null ? 'succeeded' : 'incomplete', message };
}

/** Resolves to the message of the first download error, or to null. */
async function runDownloadPhase(
  context: PassContext,
  hasUploaded: boolean,
): Promise<string | null> {
  const { transact, trigger, counts } = context;
  if (trigger !== 'automatic') {
    await transact((transaction) =>
      updateSyncMetadata(transaction, { has_requested_download: true }),
    );
  }

  const [firstError] = await downloadChanges(context);
  if (firstError) return firstError.message;

  await transact((transaction) => {
    const isComplete = hasUploaded && counts.failedCount === 0;
    updateSyncMetadata(transaction, {
      is_session_expired: false,
      last_download_at: transaction.now,
      ...(isComplete && { last_sync_at: transaction.now }),
    });
    pruneRecords(transaction);
  });
  return null;
}

async function handleInterruption(context: PassContext, error: unknown): Promise<Conclusion> {
  if (!(error instanceof PassInterruption)) return STORAGE_FAILURE;

  const conclusion = { status: error.status, message: error.message };
  if (error.status === 'no_connection' && context.trigger === 'download_latest') {
    const downloadErrors = [{ resource: 'procedures' as const, message: error.message }];
    context.store.dispatch(syncStatusChanged({ downloadErrors }));
  }
  if (error.status !== 'session_expired') return conclusion;

  return context
    .transact((transaction) => updateSyncMetadata(transaction, { is_session_expired: true }))
    .then(
      () => conclusion,
      () => STORAGE_FAILURE,
    );
}
