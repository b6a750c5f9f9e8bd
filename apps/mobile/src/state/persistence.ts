import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';

import type { RecordStorage, StoredTables } from '../storage/record-storage';
import type { RootState } from './reducer';
import { EMPTY_TABLES } from './tables';

export function createPersistedReducer(
  reducer: Reducer<RootState>,
  storage: RecordStorage,
): Reducer<RootState> {
  // `deserialize` is a documented option that the package's types omit.
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    whitelist: Object.keys(EMPTY_TABLES),
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => storage.loadedTables,
      setItem: async (_key: string, { _persist, ...tables }: StoredTables) => {
        storage.stage(tables);
        // `waitUntilDurable` reports a failure, and the next commit writes the same rows again.
        await storage.commit().catch(() => undefined);
      },
      removeItem: () => Promise.reject(new Error('purge is not supported: delete the database')),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<RootState>;
}

/**
 * Rehydrates `store`, and resolves to `waitUntilDurable`: a function that resolves when the
 * current state is on disk and rejects when the write fails.
 */
export function startPersistence(
  store: Store,
  storage: RecordStorage,
): Promise<() => Promise<void>> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () =>
      resolve(() => {
        // `flush` stages the state synchronously. Its promise resolves after a failed write too.
        void persistor.flush();
        return storage.commit();
      }),
    );
  });
}
