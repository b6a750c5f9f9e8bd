import { expect, test } from '../support';
import { downloadProcedures } from '../support/rounds';
import { recordEyewashCheck, REJECT_READING_SQL, syncNow, writeLog } from '../support/sync';
import { takePhotos } from '../support/work-orders';
import { captureScreen } from './capture';

test('Sync from empty to failed to an expired session', async ({
  phone,
  server,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of (401|500)/);
  await phone.signIn();
  await downloadProcedures(phone);
  await syncNow(phone);
  await captureScreen(phone.page, 'sync-sent');

  await runSql(REJECT_READING_SQL);
  await phone.goOffline();
  await phone.openTab('Procedures');
  await recordEyewashCheck(phone);
  await writeLog(phone, 'Oil on the floor by the stairs.', 'Safety');
  await phone.openTab('Sync');
  await captureScreen(phone.page, 'sync-offline');
  await phone.tap('Results: 2 queued');
  await captureScreen(phone.page, 'sync-queued-results');
  await phone.tap('Back');

  await phone.goOnline();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await syncNow(phone);
  await writeLog(phone, 'Hose left across the walkway.');
  await phone.openTab('Sync');
  await captureScreen(phone.page, 'sync-failed');

  await phone.page.route(`${server.url}/logs/*`, () => undefined);
  await phone.tap('Sync now');
  await expect(phone.getText(/^Sending/)).toBeVisible();
  await captureScreen(phone.page, 'sync-progress');

  await runSql('delete from sessions');
  await phone.restart();
  await phone.openTab('Sync');
  await expect(phone.getText('Your session has expired')).toBeVisible();
  await captureScreen(phone.page, 'sync-session-expired');
  await phone.openTab('Settings');
  await captureScreen(phone.page, 'settings-session-expired');
  await phone.tap(/^Your session has expired/);
  await captureScreen(phone.page, 'sign-in-again');
});

test('Sync with an unreadable row, a missing photo and a download error', async ({
  phone,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 503/);
  await phone.signIn();
  await writeLog(phone, 'Unreadable row');
  await phone.tap('New log');
  await phone.getField('What happened?').fill('Cracked step by the cooling tower.');
  await takePhotos(phone, 1);
  await phone.tap('Save log');
  await phone.getButton('New log').waitFor();

  await phone.page.evaluate(async () => {
    for (const directoryName of await caches.keys()) await caches.delete(directoryName);
  });
  await phone.page.addInitScript(() => {
    const parseJson = JSON.parse;
    JSON.parse = (json, reviver) =>
      /^\{[^[]*"text":"Unreadable row"/.test(json) ? null : parseJson(json, reviver);
  });
  await phone.page.route(`${server.url}/assets*`, (route) => route.fulfill({ status: 503 }));
  await phone.restart();
  await syncNow(phone);

  await expect(phone.getText('Missing photos')).toBeVisible();
  await captureScreen(phone.page, 'sync-problems');
});

test('Sync with an unreachable server and a waiting deletion', async ({
  phone,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await phone.signIn();
  await syncNow(phone);
  await phone.page.route(`${server.url}/**`, (route) => route.abort());
  await syncNow(phone);
  await expect(phone.getText('Can’t reach the server')).toBeVisible();
  await captureScreen(phone.page, 'sync-unreachable');

  await writeLog(phone, 'Hose left across the walkway.');
  await syncNow(phone);
  await phone.tap('Logs: 1 queued');
  await captureScreen(phone.page, 'sync-queued-after-attempt');
  await phone.tap(/Hose left across the walkway/);
  await phone.tap('Delete log');
  await phone.tap('Delete');
  await phone.getButton('Back to Sync').waitFor();
  await captureScreen(phone.page, 'sync-queue-empty');

  await phone.tap('Back to Sync');
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);
  await captureScreen(phone.page, 'settings-sign-out-deletion');
  await phone.tap('Cancel');
  await writeLog(phone, 'Hose rolled up.');
  await phone.openTab('Sync');
  await captureScreen(phone.page, 'sync-deletion');
});
