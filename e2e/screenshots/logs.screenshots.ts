import { expect, OTHER_SITE_OPERATOR, test } from '../support';
import { syncNow, writeLog } from '../support/sync';
import { takePhotos } from '../support/work-orders';
import { captureScreen } from './capture';

const LONG_TEXT = 'Condensate pooling under the economiser drain, about a metre across. '.repeat(8);

test('Logs and Shift handover of a site without data', async ({ phone }) => {
  await phone.signIn(OTHER_SITE_OPERATOR);
  await syncNow(phone);
  await phone.openTab('Logs');
  await captureScreen(phone.page, 'logs-empty');
  await phone.tap(/^Shift handover/);
  await expect(phone.getText('Nothing to hand over')).toBeVisible();
  await captureScreen(phone.page, 'handover-empty');
  await phone.tap('Back');

  await phone.tap('New log');
  await phone.tap('Save log');
  await captureScreen(phone.page, 'log-editor-error');
});

test('a log from its editor to its correction', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await writeLog(phone, LONG_TEXT);
  await phone.goOffline();
  await phone.tap('New log');
  await phone.page.getByRole('radio', { name: 'Safety' }).click();
  await phone.getField('What happened?').fill('Oil on the floor by the stairs. Coned off.');
  await phone.tap('Asset: Choose');
  await phone.getField('Search assets').fill('Feed pump 12');
  await phone.tap(/^Feed pump 12/);
  await takePhotos(phone, 1);
  await captureScreen(phone.page, 'log-editor');
  await phone.tap('Save log');
  await phone.getButton('New log').waitFor();
  await captureScreen(phone.page, 'logs');
  await phone.tap(/Oil on the floor by the stairs/);
  await captureScreen(phone.page, 'log-queued');
  await phone.tap('Back');

  await phone.goOnline();
  await syncNow(phone);
  await phone.openTab('Logs');
  await phone.tap(/Condensate pooling/);
  await captureScreen(phone.page, 'log-sent');
  await phone.tap('Write a correction');
  await phone.getField('What happened?').fill('The pool is under the blowdown vessel.');
  await captureScreen(phone.page, 'log-correction');
});

test('Shift handover of the demo site', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await phone.openTab('Logs');
  await phone.tap(/^Shift handover/);
  await expect(phone.getText('Out-of-limit readings')).toBeVisible();
  await captureScreen(phone.page, 'handover');
  await phone.getText('Unfinished rounds').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone.page, 'handover-rounds');
  await phone.getText('Shift and safety logs').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone.page, 'handover-logs');

  await phone.goOffline();
  await phone.tap('Update');
  await phone.getText(/^Updated/).scrollIntoViewIfNeeded();
  await expect(phone.getText('Not updated')).toBeVisible();
  await captureScreen(phone.page, 'handover-offline');
});
