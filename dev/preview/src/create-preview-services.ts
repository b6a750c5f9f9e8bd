import { createAxiosSyncApi } from '@gaugewalk/mobile/src/api/axios-sync-api';
import { appLifecycle } from '@gaugewalk/mobile/src/device/expo/app-lifecycle';
import { imageProcessor } from '@gaugewalk/mobile/src/device/expo/image-processor';
import type { Services } from '@gaugewalk/mobile/src/device/services';
import { systemClock } from '@gaugewalk/mobile/src/device/system-clock';
import axios, { type AxiosAdapter } from 'axios';

import { fakeCamera } from './fakes/fake-camera';
import { fakeConnectivity, isDeviceConnected } from './fakes/fake-connectivity';
import { fakePhotoFiles } from './fakes/fake-photo-files';
import { fakeSecureStorage } from './fakes/fake-secure-storage';
import { shortNameDatabaseFiles } from './short-name-database-files';

const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1', '[::1]'];

const sendUnlessDisconnected: AxiosAdapter = async (config) => {
  if (!isDeviceConnected()) throw new Error('The simulated device has no network.');
  return axios.getAdapter('xhr')(config);
};

export function createPreviewServices(): Services {
  return {
    appLifecycle,
    camera: fakeCamera,
    clock: systemClock,
    connectivity: fakeConnectivity,
    createSyncApi: (connection) =>
      createAxiosSyncApi(connection, { clock: systemClock, adapter: sendUnlessDisconnected }),
    databaseFiles: shortNameDatabaseFiles,
    generateId: () => crypto.randomUUID(),
    haptics: { play: () => undefined },
    imageProcessor,
    photoFiles: fakePhotoFiles,
    secureStorage: fakeSecureStorage,
    serverAddressPolicy: {
      isAllowed: ({ protocol, hostname }) =>
        protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOST_NAMES.includes(hostname)),
    },
  };
}
