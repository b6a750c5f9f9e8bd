import { SyncApiError, type SyncApi } from '../api/sync-api';
import { syncStatusChanged } from '../state/reducer';
import type { AppStore, StoreContext } from '../state/store';
import type { SyncOutcome, SyncProgress, SyncTrigger } from '../state/sync-status';
import type { HistoryCache } from '../storage/history-cache';

export interface SyncDependencies extends Pick<StoreContext, 'transact' | 'photoDirectory'> {
  store: AppStore;
  history: HistoryCache;
  serverId: string;
}

export interface PassContext extends SyncDependencies {
  api: SyncApi;
  signal: AbortSignal;
  trigger: SyncTrigger;
  isAnotherPassWaiting(): boolean;
  counts: Pick<SyncOutcome, 'uploadedCount' | 'failedCount' | 'updatedProcedureCount'>;
}

/** Ends the pass at once. `message` is shown to the operator. */
export class PassInterruption extends Error {
  readonly status: SyncOutcome['status'];

  constructor(status: SyncOutcome['status'], message: string) {
    super(message);
    this.name = 'PassInterruption';
    this.status = status;
  }
}

/** Resolves to the response, or to the error of this one request. A 401 or an abort is thrown. */
export async function attemptRequest<Response>(
  { signal }: PassContext,
  sendRequest: () => Promise<Response>,
): Promise<Response | SyncApiError> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof SyncApiError)) throw error;
    if (signal.aborted) throw new PassInterruption('incomplete', 'Sync was stopped.');
    if (error.kind === 'unauthorized') throw createSessionExpiredInterruption();
    return error;
  }
}

export function createSessionExpiredInterruption(): PassInterruption {
  return new PassInterruption('session_expired', new SyncApiError('unauthorized').message);
}

/**
 * Resolves to null when the account's server answers `/health`, or to the error when nothing does.
 * Throws when another server answers, because that one must not receive the token.
 */
export async function probeServer(context: PassContext): Promise<SyncApiError | null> {
  const health = await attemptRequest(context, () =>
    context.api.getHealth().catch((error: SyncApiError) => {
      // `/health` takes no token, so a 401 comes from a proxy and says nothing about the session.
      throw error.kind === 'unauthorized' ? new SyncApiError('malformed_response') : error;
    }),
  );
  if (health instanceof SyncApiError) return health;
  if (health.server_id !== context.serverId) {
    const message = 'A different server now answers at this address. Check it in Settings.';
    throw new PassInterruption('server_changed', message);
  }
  return null;
}

export function reportProgress(
  { store, trigger }: PassContext,
  progress: Pick<SyncProgress, 'phase'> & Partial<SyncProgress>,
): void {
  const defaults = { trigger, resource: null, completedCount: 0, totalCount: 0 };
  store.dispatch(syncStatusChanged({ progress: { ...defaults, ...progress } }));
}

export async function updateHistory(
  { store, history }: PassContext,
  ...[items, deletedIds]: Parameters<HistoryCache['update']>
): Promise<void> {
  if (items.length === 0 && deletedIds.length === 0) return;
  await history.update(items, deletedIds);
  const historyRevision = store.getState().syncStatus.historyRevision + 1;
  store.dispatch(syncStatusChanged({ historyRevision }));
}
