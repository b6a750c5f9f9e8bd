import { randomUUID } from 'node:crypto';

import type { CoreServices } from '../src/session/session-state';
import { FakeDatabaseFiles } from './fake-database-files';
import {
  FakeAppLifecycle,
  FakeClock,
  FakeConnectivity,
  FakeHaptics,
  FakeSecureStorage,
} from './fake-device';
import { FakePhotoFiles } from './fake-photo-files';
import { FakeSyncApi } from './fake-sync-api';
import { FakeSyncServer } from './fake-sync-server';

export interface FakeServices extends CoreServices {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  databaseFiles: FakeDatabaseFiles;
  haptics: FakeHaptics;
  photoFiles: FakePhotoFiles;
  secureStorage: FakeSecureStorage;
  server: FakeSyncServer;
  /** Airplane mode and its end: changes both the connectivity hint and the server's reach. */
  setOnline(isOnline: boolean): void;
}

/** One phone and the server that it talks to. Its storage outlives a session controller. */
export function createFakeServices(): FakeServices {
  const clock = new FakeClock();
  const connectivity = new FakeConnectivity();
  const photoFiles = new FakePhotoFiles();
  const server = new FakeSyncServer(clock);
  return {
    appLifecycle: new FakeAppLifecycle(),
    clock,
    connectivity,
    createSyncApi: (connection) => new FakeSyncApi(server, connection),
    databaseFiles: new FakeDatabaseFiles(),
    generateId: () => randomUUID(),
    haptics: new FakeHaptics(),
    imageProcessor: photoFiles,
    photoFiles,
    secureStorage: new FakeSecureStorage(),
    server,
    serverAddressPolicy: { isAllowed: (url) => url.protocol === 'https:' },
    setOnline(isOnline) {
      server.isReachable = isOnline;
      connectivity.setConnected(isOnline);
    },
  };
}
