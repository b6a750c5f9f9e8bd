import type { User } from '@gaugewalk/domain';
import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { PhotoDirectory } from '../device/photos';
import type { Services } from '../device/services';
import type { RecordStorage } from '../storage/record-storage';
import { createTaskQueue } from '../storage/task-queue';
import { toCommandResult, type CommandResult } from './command-result';
import { createPersistedReducer, startPersistence } from './persistence';
import { deleteUnreferencedPhotoFiles, getReplacedPhotoIds } from './photo-files';
import { createRootReducer, rowsChanged, syncStatusChanged, type RootState } from './reducer';
import { getRow, type RowChange } from './tables';
import { getRevertingChanges, type Transact, type Transaction } from './transaction';

interface StoreOptions {
  user: User;
  storage: RecordStorage;
  photoDirectory: PhotoDirectory;
  services: Pick<Services, 'clock' | 'generateId' | 'imageProcessor' | 'photoFiles'>;
}

export interface StoreContext extends Pick<StoreOptions, 'photoDirectory' | 'services'> {
  /** Waits for earlier transactions, so every record that it sees is durable. */
  transact: Transact;
  /** For keystrokes: changes the state synchronously, and keeps the change if the write fails. */
  transactInput: Transact;
  /** Waits for earlier transactions, then for everything to be on disk. */
  waitUntilDurable(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export type Command<Value = void> = ThunkAction<
  Promise<CommandResult<Value>>,
  RootState,
  StoreContext,
  UnknownAction
>;

export function createCommand<Value>(execute: (transaction: Transaction) => Value): Command<Value> {
  return (_dispatch, _getState, { transact }) => toCommandResult(() => transact(execute));
}

export function createInputCommand(execute: (transaction: Transaction) => void): Command {
  return (_dispatch, _getState, { transactInput }) => toCommandResult(() => transactInput(execute));
}

export async function createAppStore({
  user,
  storage,
  photoDirectory,
  services,
}: StoreOptions): Promise<{ store: AppStore; context: StoreContext }> {
  const enqueue = createTaskQueue();
  const context: StoreContext = {
    photoDirectory,
    services,
    transact: (execute) => enqueue(() => runTransaction(execute, { revertsOnFailure: true })),
    transactInput: (execute) => runTransaction(execute, { revertsOnFailure: false }),
    waitUntilDurable: () => enqueue(waitUntilDurable),
  };
  const store = configureStore({
    reducer: createPersistedReducer(createRootReducer(user, storage.quarantinedCount), storage),
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole state on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const waitUntilDurable = await startPersistence(store, storage);

  async function runTransaction<Value>(
    execute: (transaction: Transaction) => Value,
    { revertsOnFailure }: { revertsOnFailure: boolean },
  ): Promise<Value> {
    const state = store.getState();
    const changes: RowChange[] = [];
    let isSyncRequested = false;
    const value = execute({
      state,
      now: services.clock.now().toISOString(),
      generateId: () => services.generateId(),
      put: (table, key, row) => changes.push({ table, key, row }),
      remove: (table, key) => getRow(state, table, key) && changes.push({ table, key, row: null }),
      requestSync: () => (isSyncRequested = true),
    });
    if (changes.length === 0) return value;

    store.dispatch(rowsChanged(changes));
    try {
      await waitUntilDurable();
    } catch (error) {
      if (revertsOnFailure) {
        store.dispatch(rowsChanged(getRevertingChanges(changes, state, store.getState())));
      }
      throw error;
    }

    if (revertsOnFailure) {
      const photoIds = getReplacedPhotoIds(state, changes);
      await deleteUnreferencedPhotoFiles(photoDirectory, store.getState(), photoIds);
    }
    if (isSyncRequested) {
      const passRequestCount = store.getState().syncStatus.passRequestCount + 1;
      store.dispatch(syncStatusChanged({ passRequestCount }));
    }
    return value;
  }

  return { store, context };
}
