import type { User } from '@gaugewalk/domain';

import type { PhotoSize, PhotoSource } from '../api/sync-api';
import { updateSyncMetadata } from '../state/commands/sync-metadata';
import { deleteOrphanPhotoFiles } from '../state/photo-files';
import { pruneRecords } from '../state/pruning';
import { getPhotoFileName } from '../state/records';
import { userChanged } from '../state/reducer';
import { selectIsSessionExpired } from '../state/selectors/status';
import { createAppStore, type AppStore, type StoreContext } from '../state/store';
import { PARTITION_FIELDS } from '../state/tables';
import { openConnection } from '../storage/connection';
import { createHistoryCache, type HistoryCache } from '../storage/history-cache';
import { ACCOUNT_MIGRATIONS } from '../storage/migrations';
import { openRecordStorage } from '../storage/record-storage';
import { restartDownloadsAfterQuarantine } from '../sync/download';
import { startSyncEngine, type SyncControls, type SyncEngine } from '../sync/sync-engine';
import type { CoreServices, StoredAccount } from './session-state';
import type { StoredToken } from './token-storage';

/** What screens use of the signed-in account. */
export interface Account {
  key: string;
  user: User;
  serverUrl: string;
  store: AppStore;
  history: Pick<HistoryCache, 'getByTaskIds' | 'getByTimeRange'>;
  sync: SyncControls;
  /** The file on this phone if there is one, and otherwise the server's copy. */
  getPhotoSource(photoId: string, size: PhotoSize): Promise<PhotoSource>;
}

/** One account's open database, photo directory and store. */
export interface OpenAccount {
  store: AppStore;
  /** Starts sync, or moves it to a new address or token. `token` is null when it has been lost. */
  connect(
    storedAccount: StoredAccount,
    token: StoredToken | null,
    reason: 'launch' | 'sign_in',
  ): Promise<Account>;
  close(): Promise<void>;
}

export function getAccountKey(serverId: string, userId: string): string {
  return `${serverId}_${userId}`;
}

export function getAccountDatabaseFileName(accountKey: string): string {
  return `${accountKey}.db`;
}

export async function deleteAccountFiles(services: CoreServices, key: string): Promise<void> {
  await services.photoFiles.openDirectory(key).deleteDirectory();
  await services.databaseFiles.delete(getAccountDatabaseFileName(key));
}

export async function openAccount(
  services: CoreServices,
  { key, server_id: serverId, user }: StoredAccount,
): Promise<OpenAccount> {
  const fileName = getAccountDatabaseFileName(key);
  const connection = await openConnection(services.databaseFiles, fileName, ACCOUNT_MIGRATIONS);
  const storage = await openRecordStorage(connection, PARTITION_FIELDS).catch(
    async (error: unknown) => {
      await connection.close();
      throw error;
    },
  );
  const photoDirectory = services.photoFiles.openDirectory(key);
  const history = createHistoryCache(connection);
  const { store, context } = await createAppStore({ user, storage, photoDirectory, services });
  // A full disk must not keep the operator from the stored work, so clean-up may fail.
  await cleanUpStorage(store, context).catch(() => undefined);

  let engine: SyncEngine | undefined;

  return {
    store,
    async connect({ user: currentUser, server_url: serverUrl }, token, reason) {
      store.dispatch(userChanged(currentUser));
      const is_session_expired =
        reason === 'launch' &&
        (!token ||
          new Date(token.expires_at) <= services.clock.now() ||
          selectIsSessionExpired(store.getState()));
      // The flag takes effect even when a full disk keeps it from being written.
      await context
        .transactInput((transaction) => updateSyncMetadata(transaction, { is_session_expired }))
        .catch(() => undefined);

      const serverConnection = { serverUrl, token: token?.token ?? null };
      const dependencies = { store, history, serverId, photoDirectory, transact: context.transact };
      engine?.connect(serverConnection);
      engine ??= startSyncEngine(dependencies, services, serverConnection);

      const { controls, getRemotePhotoSource } = engine;
      async function getPhotoSource(photoId: string, size: PhotoSize): Promise<PhotoSource> {
        const uri = await photoDirectory.getUri(getPhotoFileName(photoId));
        return uri === null ? getRemotePhotoSource(photoId, size) : { uri };
      }
      return { key, user: currentUser, serverUrl, store, history, sync: controls, getPhotoSource };
    },
    async close() {
      await engine?.stop();
      // Only input that was already reported as not saved can still be unwritten here.
      await context.waitUntilDurable().catch(() => undefined);
      await connection.close();
    },
  };
}

async function cleanUpStorage(store: AppStore, context: StoreContext): Promise<void> {
  await context.transact(restartDownloadsAfterQuarantine);
  await context.transact(pruneRecords);
  // A quarantined row may be the only reference to a photo file.
  if (store.getState().quarantinedCount === 0) {
    await deleteOrphanPhotoFiles(context.photoDirectory, store.getState());
  }
}
