import { expect, OTHER_SITE_OPERATOR, test } from '../support';
import { syncNow, writeLog } from '../support/sync';
import { takePhotos } from '../support/work-orders';
import { captureScreen } from './capture';
import { simulateFullDisk } from './database-faults';

const LONG_TEXT = 'Condensate pooling under the economiser drain, about a metre across. '.repeat(8);

test('Logs of a site without data', async ({ phone }) => {
  await phone.signIn(OTHER_SITE_OPERATOR);
  await syncNow(phone);
  await phone.openTab('Logs');
  await captureScreen(phone.page, 'logs-empty');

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
  await phone.tap('Delete log');
  await captureScreen(phone.page, 'log-delete');
  await phone.tap('Cancel');
  await phone.tap('Back');

  await phone.goOnline();
  await syncNow(phone);
  await phone.openTab('Logs');
  await phone.tap(/Condensate pooling/);
  await captureScreen(phone.page, 'log-sent');
  await phone.tap('Write a correction');
  await phone.getField('What happened?').fill('The pool is under the blowdown vessel.');
  await captureScreen(phone.page, 'log-correction');
  await phone.tap('Save log');
  await expect(phone.getText('This log was corrected')).toBeVisible();
  await captureScreen(phone.page, 'log-corrected');
  await phone.tap(/^This log was corrected/);
  await captureScreen(phone.page, 'log-correction-queued');
  await phone.tap('Back');
  await captureScreen(phone.page, 'logs-corrected');
});

test('a log that is not saved', async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Logs');
  await phone.tap('New log');
  await phone.getField('What happened?').fill('Steam at the');
  await phone.tap('Close');
  await captureScreen(phone.page, 'log-discard');

  await phone.open('/logs');
  await captureScreen(phone.page, 'logs-unsaved');

  await phone.tap(/^You have an unsaved log/);
  await phone.getField('What happened?').waitFor();
  await simulateFullDisk(phone);
  await phone.tap('Save log');
  await expect(phone.getText(/^Not saved/)).toBeVisible();
  await captureScreen(phone.page, 'log-editor-not-saved');
});

test('links to a log and a log draft that are not on the phone', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/logs/unknown');
  await captureScreen(phone.page, 'log-not-found');
  await phone.open('/logs/edit?draftId=unknown');
  await captureScreen(phone.page, 'log-editor-closed');
});
