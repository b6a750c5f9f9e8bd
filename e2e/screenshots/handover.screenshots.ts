import { expect, OTHER_SITE_OPERATOR, type Phone, test } from '../support';
import { syncNow } from '../support/sync';
import { captureScreen } from './capture';
import { interceptStatements } from './database-faults';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

async function openHandover(phone: Phone): Promise<void> {
  await phone.openTab('Logs');
  await phone.tap(/^Shift handover/);
}

test('Shift handover of the demo site', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await openHandover(phone);
  await expect(phone.getText('Out-of-limit readings')).toBeVisible();
  await captureScreen(phone.page, 'handover');
  await phone.getText('Unfinished rounds').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone.page, 'handover-rounds');
  await phone.getText('Shift and safety logs').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone.page, 'handover-logs');
  await phone.tap(/Boiler 1 carried the load/);
  await captureScreen(phone.page, 'log-other-operator');
  await phone.tap('Back');

  await phone.goOffline();
  await phone.tap('Update');
  await phone.getText(/^Updated/).scrollIntoViewIfNeeded();
  await expect(phone.getText('Not updated')).toBeVisible();
  await captureScreen(phone.page, 'handover-offline');
});

test('Shift handover of a site without data', async ({ phone }) => {
  await phone.signIn(OTHER_SITE_OPERATOR);
  await syncNow(phone);
  await openHandover(phone);
  await expect(phone.getText('Nothing to hand over')).toBeVisible();
  await captureScreen(phone.page, 'handover-empty');
});

test('Shift handover before the site, then the history, is downloaded', async ({
  phone,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 503/);
  await phone.page.route(`${server.url}/site`, (route) => route.fulfill({ status: 503 }));
  await phone.signIn();
  await openHandover(phone);
  await expect(phone.getText('No handover on this phone yet')).toBeVisible();
  await captureScreen(phone.page, 'handover-no-site');

  await phone.page.unrouteAll();
  await phone.restart();
  await openHandover(phone);
  await expect(phone.getText('Not fully downloaded yet')).toBeVisible();
  await captureScreen(phone.page, 'handover-not-downloaded');
});

test('Shift handover three hours after the last download', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await phone.goOffline();
  await phone.page.clock.setFixedTime(Date.now() + THREE_HOURS_MS);
  await openHandover(phone);
  await expect(phone.getText(/^That is over 3 h ago/)).toBeVisible();
  await captureScreen(phone.page, 'handover-stale');
});

test('Shift handover while the history read fails, then hangs', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await interceptStatements(phone, 'SELECT json FROM history', 'fail');
  await openHandover(phone);
  await expect(phone.getText('Couldn’t read the saved readings')).toBeVisible();
  await captureScreen(phone.page, 'handover-read-failure');

  await phone.tap('Back');
  await interceptStatements(phone, 'SELECT json FROM history', 'hang');
  await openHandover(phone);
  await expect(phone.getText('Loading the handover')).toBeVisible();
  await captureScreen(phone.page, 'handover-loading');
});
