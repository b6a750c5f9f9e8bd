import type { User } from '@gaugewalk/domain';
import { createJpeg, TEST_PASSWORD } from '@gaugewalk/server/test/seed';

import { createAxiosSyncApi } from '../../src/api/axios-sync-api';
import { createFakeServices, type FakeServices } from '../fake-services';
import { createRandom } from '../random';
import { getSignedInApp, launchSession, unwrapResult } from '../signed-in-app';
import type { Simulation } from '../simulation/actions';

const PHOTO_FILE = new File([new Uint8Array(await createJpeg(64, 48))], 'photo.jpg');

/** The app's own store, SQLite storage, sync engine and HTTP client, with procedures downloaded. */
export async function startSimulatedPhone(
  serverAddress: string,
  user: User,
  seed: number,
): Promise<Simulation> {
  const services: FakeServices = {
    ...createFakeServices(),
    serverAddressPolicy: { isAllowed: (url) => url.hostname === '127.0.0.1' },
    createSyncApi(connection) {
      const api = createAxiosSyncApi(connection, { clock: services.clock });
      // A fake photo file has no content.
      return { ...api, putPhoto: (id, photo) => api.putPhoto(id, photo, PHOTO_FILE) };
    },
  };
  services.clock.setNow(new Date());

  const session = await launchSession(services);
  unwrapResult(await session.signIn({ serverAddress, email: user.email, password: TEST_PASSWORD }));
  const app = await getSignedInApp(services, session);
  await app.account.sync.downloadLatest();
  return { app, random: createRandom(seed), savedTexts: new Map() };
}
