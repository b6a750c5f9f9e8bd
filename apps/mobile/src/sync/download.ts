import { SyncApiError, type DownloadResource } from '../api/sync-api';
import { updateSyncMetadata } from '../state/commands/sync-metadata';
import { syncStatusChanged } from '../state/reducer';
import { selectSite, selectSyncMetadata } from '../state/selectors/status';
import type { DownloadError } from '../state/sync-status';
import type { DownloadCursor } from '../state/tables';
import type { Transaction } from '../state/transaction';
import {
  attemptRequest,
  PassInterruption,
  probeServer,
  reportProgress,
  type PassContext,
} from './pass-context';
import { storePage } from './store-page';

/** Procedures come first and history last, so that work can start before the largest part ends. */
const RESOURCES: readonly DownloadResource[] = [
  'procedures',
  'assets',
  'work-orders',
  'logs',
  'runs',
  'history',
];
const RESOURCES_ON_REQUEST: readonly DownloadResource[] = ['procedures', 'history'];

const INITIAL_CURSOR: DownloadCursor = { since: null, next_page: null };
const INVALID_ITEM_MESSAGE =
  'The server sent an item that this app cannot read. The rest is up to date.';

/**
 * A quarantined row may have been a downloaded one, which a download of changes would not send
 * again. History has its own table, so its cursor stays.
 */
export function restartDownloadsAfterQuarantine(transaction: Transaction): void {
  const { quarantinedCount } = transaction.state;
  if (quarantinedCount === selectSyncMetadata(transaction.state).handled_quarantined_count) return;
  for (const resource of RESOURCES) {
    if (resource !== 'history') transaction.remove('downloadCursors', resource);
  }
  updateSyncMetadata(transaction, { handled_quarantined_count: quarantinedCount });
}

/** Downloads every resource. One that fails keeps its local copy and does not stop the others. */
export async function downloadChanges(context: PassContext): Promise<DownloadError[]> {
  const { has_requested_download } = selectSyncMetadata(context.store.getState());
  const resources = RESOURCES.filter(
    (resource) => has_requested_download || !RESOURCES_ON_REQUEST.includes(resource),
  );
  const downloadErrors: DownloadError[] = [];

  async function handleError(
    resource: DownloadError['resource'],
    error: SyncApiError | null,
  ): Promise<void> {
    if (error === null) return;
    downloadErrors.push({ resource, message: error.message });
    if (error.isTransportFailure && (await probeServer(context))) {
      throw new PassInterruption('no_connection', error.message);
    }
  }

  try {
    for (const [completedCount, resource] of resources.entries()) {
      const totalCount = resources.length;
      reportProgress(context, { phase: 'download', resource, completedCount, totalCount });
      // Due rounds need the site's time zone as soon as the procedures appear.
      if (completedCount === 0) await handleError('site', await downloadSite(context));
      await handleError(resource, await downloadResource(context, resource));
    }
  } finally {
    context.store.dispatch(syncStatusChanged({ downloadErrors }));
  }
  return downloadErrors;
}

async function downloadSite(context: PassContext): Promise<SyncApiError | null> {
  const site = await attemptRequest(context, () => context.api.getSite());
  if (site instanceof SyncApiError) return site;

  await context.transact((transaction) => {
    const isUnchanged = JSON.stringify(selectSite(transaction.state)) === JSON.stringify(site);
    if (!isUnchanged) transaction.put('sites', site.id, site);
  });
  return null;
}

async function downloadResource(
  context: PassContext,
  resource: DownloadResource,
): Promise<SyncApiError | null> {
  const storedCursor = context.store.getState().downloadCursors[resource] ?? INITIAL_CURSOR;
  const { since } = storedCursor;
  let nextPage = storedCursor.next_page;

  function saveCursor(cursor: DownloadCursor): Promise<void> {
    return context.transact((transaction) => transaction.put('downloadCursors', resource, cursor));
  }

  for (;;) {
    const query = { since: since ?? undefined, cursor: nextPage?.cursor };
    const page = await attemptRequest(context, () => context.api.getPage(resource, query));
    if (page instanceof SyncApiError) {
      // The server may no longer accept a stored cursor. The next pass starts from `since` again.
      if (page.status === 400) await saveCursor({ since, next_page: null });
      return page;
    }

    // With no change since `since`, keeping it asks the same question and saves a write.
    const isUnchanged = since !== null && nextPage === null && page.items.length === 0;
    if (isUnchanged && page.next_cursor === null) return null;

    const invalidCount = await storePage(context, resource, page.items);
    const has_invalid_item = invalidCount > 0 || nextPage?.has_invalid_item === true;
    const next_since = nextPage?.next_since ?? page.next_since;

    if (page.next_cursor === null) {
      await saveCursor({ since: has_invalid_item ? since : next_since, next_page: null });
      const message = INVALID_ITEM_MESSAGE;
      return has_invalid_item ? new SyncApiError('malformed_response', { message }) : null;
    }
    nextPage = { cursor: page.next_cursor, next_since, has_invalid_item };
    await saveCursor({ since, next_page: nextPage });
    // A first download of history can take minutes, which an urgent request must not wait for.
    if (resource === 'history' && context.isAnotherPassWaiting()) return null;
  }
}
