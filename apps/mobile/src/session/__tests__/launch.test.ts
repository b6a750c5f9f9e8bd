import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { buildPumpRound, SERVER_URL } from '../../../test/builders';
import type { FakeServices } from '../../../test/fake-services';
import { addLog } from '../../../test/scenarios';
import {
  createSignedInApp,
  getSignedInApp,
  killAndRelaunch,
  killApp,
  launchSession,
  type SignedInApp,
} from '../../../test/signed-in-app';
import {
  selectIsSessionExpired,
  selectLatestProcedures,
  selectLogs,
  selectQuarantinedCount,
} from '../../state';
import { getAccountDatabaseFileName } from '../account';
import { createSessionController } from '../session-controller';

const EXPIRED_SESSION_AGE_MS = 15 * millisecondsInDay;

async function createKilledAppWithLog(): Promise<SignedInApp> {
  const app = await createSignedInApp();
  await addLog(app, {}, 1);
  await killApp(app);
  app.services.setOnline(false);
  return app;
}

async function relaunchApp(services: FakeServices): Promise<SignedInApp> {
  return getSignedInApp(services, await launchSession(services));
}

async function executeAccountSql({ services, account }: SignedInApp, sql: string): Promise<void> {
  const database = await services.databaseFiles.open(getAccountDatabaseFileName(account.key));
  await database.execAsync(sql);
}

test('an expired session opens its data without a network', async () => {
  const { services } = await createKilledAppWithLog();
  services.clock.advance(EXPIRED_SESSION_AGE_MS);

  const state = (await relaunchApp(services)).getState();

  expect(selectLogs(state)).toHaveLength(1);
});

test('an expired session asks for sign-in', async () => {
  const { services } = await createKilledAppWithLog();
  services.clock.advance(EXPIRED_SESSION_AGE_MS);

  const state = (await relaunchApp(services)).getState();

  expect(selectIsSessionExpired(state)).toBe(true);
});

test('a session that the server refused still asks for sign-in after an offline restart', async () => {
  const app = await createSignedInApp();
  app.services.server.expireSessions();
  await app.account.sync.syncNow();
  app.services.setOnline(false);
  expect(selectIsSessionExpired((await killAndRelaunch(app)).getState())).toBe(true);
});

test('a lost token keeps the data', async () => {
  const { services } = await createKilledAppWithLog();
  services.secureStorage.items.clear();
  const app = await relaunchApp(services);
  expect(selectLogs(app.getState())).toHaveLength(1);
});

test('a token that cannot be decrypted opens the account with an expired session', async () => {
  const { services } = await createKilledAppWithLog();
  services.secureStorage.getItem = () => Promise.reject(new Error('DecryptException'));
  const app = await relaunchApp(services);
  expect(selectIsSessionExpired(app.getState())).toBe(true);
});

test('a slow read overwrites nothing', async () => {
  const { services } = await createKilledAppWithLog();
  const resumeReads = services.databaseFiles.pauseReads();
  const session = createSessionController(services);
  const launchPromise = session.launch();
  await new Promise(setImmediate);
  services.clock.advance(6000);

  resumeReads();
  await launchPromise;

  expect(selectLogs((await getSignedInApp(services, session)).getState())).toHaveLength(1);
});

test('a failed read is reported as a storage failure', async () => {
  const { services } = await createKilledAppWithLog();
  services.databaseFiles.failNextRead(/FROM records/);

  const session = await launchSession(services);

  expect(session.getSnapshot().status).toBe('storage_failure');
});

test('after a failed read, a second launch loads the records', async () => {
  const { services } = await createKilledAppWithLog();
  services.databaseFiles.failNextRead(/FROM records/);
  const session = await launchSession(services);

  await session.launch();

  expect(selectLogs((await getSignedInApp(services, session)).getState())).toHaveLength(1);
});

test('a full disk does not prevent a launch', async () => {
  const { services } = await createKilledAppWithLog();
  services.databaseFiles.isDiskFull = true;
  services.secureStorage.items.clear();
  expect((await launchSession(services)).getSnapshot().status).toBe('signed_in');
});

test('a database from a newer app is refused', async () => {
  const app = await createKilledAppWithLog();
  await executeAccountSql(app, 'PRAGMA user_version = 999');
  expect((await launchSession(app.services)).getSnapshot().status).toBe('newer_schema');
});

test('an unreadable photo row is reported, and its file is kept', async () => {
  const app = await createKilledAppWithLog();
  await executeAccountSql(app, `UPDATE records SET json = '{' WHERE table_name = 'photos'`);

  const relaunchedApp = await relaunchApp(app.services);

  expect(selectQuarantinedCount(relaunchedApp.getState())).toBe(1);
  expect(app.services.photoFiles.listFiles()).toHaveLength(1);
});

test('a procedure whose row is unreadable is downloaded again', async () => {
  const procedure = buildPumpRound();
  const app = await createSignedInApp({ procedures: [procedure] });
  await killApp(app);
  await executeAccountSql(app, `UPDATE records SET json = '{' WHERE table_name = 'procedures'`);

  const relaunchedApp = await relaunchApp(app.services);

  expect(selectLatestProcedures(relaunchedApp.getState())).toEqual([procedure]);
});

test('an unreadable row restarts the downloads only at the launch that finds it', async () => {
  const app = await createSignedInApp({ procedures: [buildPumpRound()] });
  await killApp(app);
  await executeAccountSql(app, `UPDATE records SET json = '{' WHERE table_name = 'procedures'`);
  const relaunchedApp = await relaunchApp(app.services);
  app.services.setOnline(false);

  const state = (await killAndRelaunch(relaunchedApp)).getState();

  expect(state.downloadCursors).toEqual(relaunchedApp.getState().downloadCursors);
});

test('a token that outlived a reinstall is discarded', async () => {
  const { services } = await createKilledAppWithLog();
  for (const name of services.databaseFiles.listFileNames()) {
    await services.databaseFiles.delete(name);
  }

  const session = await launchSession(services);

  expect(session.getSnapshot().status).toBe('signed_out');
  expect(services.secureStorage.items.size).toBe(0);
});

test('the address and the appearance are remembered after sign-out and a restart', async () => {
  const app = await createSignedInApp();
  await app.session.setAppearance('dark');
  await app.session.signOut();
  await killApp(app);

  const state = (await launchSession(app.services)).getSnapshot();

  expect(state).toMatchObject({ serverAddress: SERVER_URL, appearance: 'dark' });
});
