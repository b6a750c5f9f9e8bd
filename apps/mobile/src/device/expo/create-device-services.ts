import { randomUUID } from 'expo-crypto';

import { createAxiosSyncApi } from '../../api/axios-sync-api';
import type { Services } from '../services';
import { systemClock } from '../system-clock';
import { appLifecycle } from './app-lifecycle';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { databaseFiles } from './database-files';
import { haptics } from './haptics';
import { imageProcessor } from './image-processor';
import { photoFiles } from './photo-files';
import { secureStorage } from './secure-storage';

export function createDeviceServices(): Services {
  return {
    appLifecycle,
    camera,
    clock: systemClock,
    connectivity: createConnectivity(),
    // Only React Native's XMLHttpRequest uploads a multipart file from its URI.
    createSyncApi: (connection) =>
      createAxiosSyncApi(connection, { clock: systemClock, adapter: 'xhr' }),
    databaseFiles,
    generateId: randomUUID,
    haptics,
    imageProcessor,
    photoFiles,
    secureStorage,
    serverAddressPolicy: { isAllowed: (url) => url.protocol === 'https:' },
  };
}
