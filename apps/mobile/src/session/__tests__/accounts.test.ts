import { expect, test } from 'vitest';

import { createStableId, OPERATOR, SECOND_OPERATOR, SERVER_URL } from '../../../test/builders';
import { addLog } from '../../../test/scenarios';
import {
  buildSignInForm,
  createSignedInApp,
  getSignedInApp,
  signInAs,
} from '../../../test/signed-in-app';
import { selectIsSessionExpired, selectLogs, selectUnsyncedCount } from '../../state';
import { DEVICE_DATABASE_FILE_NAME } from '../device-storage';

const NEW_SERVER_URL = 'https://new.example.test';

async function createAppWithPendingLog(photoCount = 0) {
  const app = await createSignedInApp();
  return { app, server: app.services.server, logId: await addLog(app, {}, photoCount) };
}

test('signing in again after expiry keeps the store and uploads its queue', async () => {
  const { app, server } = await createAppWithPendingLog();
  server.expireSessions();
  await app.account.sync.syncNow();

  await signInAs(app, OPERATOR);
  expect(selectIsSessionExpired(app.getState())).toBe(false);
  await app.account.sync.syncNow();

  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('a failed sign-in leaves the current account signed in', async () => {
  const { app } = await createAppWithPendingLog();
  await app.session.signIn({ ...buildSignInForm(SECOND_OPERATOR), password: 'wrong' });
  expect(app.session.getSnapshot().account).toBe(app.account);
});

test("on a shared phone, the second operator neither sees nor uploads the first one's queue", async () => {
  const { app, server } = await createAppWithPendingLog();
  server.expireSessions();

  const secondApp = await signInAs(app, SECOND_OPERATOR);
  await secondApp.account.sync.syncNow();

  expect(selectLogs(secondApp.getState())).toEqual([]);
  expect(server.getRecords('log')).toEqual([]);
});

test('on a shared phone, a queue uploads under its author when they return', async () => {
  const { app, server, logId } = await createAppWithPendingLog();
  await signInAs(app, SECOND_OPERATOR);

  await (await signInAs(app, OPERATOR)).account.sync.syncNow();

  expect(server.getRecords('log')).toMatchObject([{ id: logId, user_id: OPERATOR.id }]);
});

test('after switching user, the account is listed with its waiting queue', async () => {
  const { app } = await createAppWithPendingLog();
  await app.session.switchUser();
  expect(app.session.getSnapshot()).toMatchObject({
    status: 'signed_out',
    storedAccounts: [{ user: OPERATOR, unsynced_count: 1, last_sync_at: expect.any(String) }],
  });
});

test('switching user aborts the running pass and counts no retry', async () => {
  const { app, server } = await createAppWithPendingLog();
  let switchPromise;
  server.intercept = ({ method }) => {
    if (method !== 'putLog') return undefined;
    switchPromise = app.session.switchUser();
    return new Promise(() => undefined);
  };

  await app.account.sync.syncNow();
  await switchPromise;

  expect(Object.values(app.getState().logs)).toMatchObject([{ retry_count: 0 }]);
});

test('signing out deletes the database, the photos and the token', async () => {
  const { app } = await createAppWithPendingLog(1);
  const { databaseFiles, photoFiles, secureStorage } = app.services;

  await app.session.signOut();

  expect(databaseFiles.listFileNames()).toEqual([DEVICE_DATABASE_FILE_NAME]);
  expect(photoFiles.listFiles()).toEqual([]);
  expect(secureStorage.items.size).toBe(0);
});

test("signing out keeps another operator's queue", async () => {
  const { app } = await createAppWithPendingLog();
  await signInAs(app, SECOND_OPERATOR);
  await app.session.signOut();
  expect(selectUnsyncedCount((await signInAs(app, OPERATOR)).getState())).toBe(1);
});

test('the queue follows its server to a new address', async () => {
  const { app, server } = await createAppWithPendingLog();
  await app.session.signIn({ ...buildSignInForm(), serverAddress: NEW_SERVER_URL });

  await app.account.sync.syncNow();

  expect(server.requests.filter(({ method }) => method === 'putLog')).toMatchObject([
    { serverUrl: NEW_SERVER_URL },
  ]);
});

test('the same user on another server gets another store', async () => {
  const { app, server } = await createAppWithPendingLog();
  server.serverId = createStableId('another server');
  await app.session.signIn({ ...buildSignInForm(), serverAddress: NEW_SERVER_URL });
  expect(selectLogs((await getSignedInApp(app.services, app.session)).getState())).toEqual([]);
});

test('another server at the same address never receives the token', async () => {
  const { app, server } = await createAppWithPendingLog();
  server.serverId = createStableId('another server');
  server.requests.length = 0;

  expect(await app.account.sync.syncNow()).toMatchObject({ status: 'server_changed' });

  expect(server.requests).toMatchObject([{ method: 'getHealth', token: null }]);
});

test('a photo that is not on the phone is loaded from the server with the token', async () => {
  const app = await createSignedInApp();
  expect(await app.account.getPhotoSource(createStableId('photo'), 'full')).toEqual({
    uri: expect.stringContaining(`${SERVER_URL}/photos/`),
    headers: { Authorization: expect.stringMatching(/^Bearer fake-token/) },
  });
});
