import { expect, test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { recordEyewashCheck, STORAGE_FULL_RESPONSE, syncNow, writeLog } from '../support/sync';
import { PUMP_INLET_NODE } from '../support/task-entry';
import { captureScreen } from './capture';
import { simulateFullDisk } from './database-faults';

test('a full disk', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '46.5');

  await simulateFullDisk(phone);
  await phone.tap('Next');
  await expect(phone.getText(/^Not saved/)).toBeVisible();
  await captureScreen(phone.page, 'task-entry-not-saved');
});

test('uploads that the server rejects', async ({ phone, server, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 507/);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.page.route(`${server.url}/**`, (route) =>
    route.request().method() === 'GET' ? route.continue() : route.fulfill(STORAGE_FULL_RESPONSE),
  );
  await recordEyewashCheck(phone);
  await writeLog(phone, 'Oil on the floor by the stairs.', 'Safety');
  await writeLog(phone, 'Hose left across the walkway.');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await syncNow(phone);

  await phone.tap(/^Show all/);
  await captureScreen(phone.page, 'sync-all-failed');
  await phone.tap(/^Open.*Read the water temperature/);
  await expect(phone.getText('This result could not be sent')).toBeVisible();
  await captureScreen(phone.page, 'task-entry-failed-upload');

  await phone.restart();
  await captureScreen(phone.page, 'procedures-failed-upload');
  await phone.openTab('Logs');
  await phone.tap(/Oil on the floor by the stairs/);
  await captureScreen(phone.page, 'log-failed');
});

test('links to records that are not on the phone', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/procedures/unknown');
  await captureScreen(phone.page, 'procedure-not-found');
  await phone.open('/requests/unknown');
  await captureScreen(phone.page, 'request-not-found');
});
