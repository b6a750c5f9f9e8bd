import { expect, test } from '../support';
import { syncNow, writeLog } from '../support/sync';
import { captureScreen } from './capture';

test('Settings, its pages and its dialogs', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await writeLog(phone, 'Hose left across the walkway.');
  await phone.openTab('Settings');
  await captureScreen(phone.page, 'settings');

  await phone.tap(/^Handheld scanner/);
  await phone.scanWithScanner('P-12');
  await captureScreen(phone.page, 'settings-scanner');
  await phone.tap('Back');
  await phone.tap(/^Personal information/);
  await captureScreen(phone.page, 'settings-personal-information');
  await phone.tap('Back');
  await phone.tap(/^Server address/);
  await captureScreen(phone.page, 'settings-server-address');
  await phone.tap('Back');

  await phone.tap(/^Sign out/);
  await captureScreen(phone.page, 'settings-sign-out');
  await phone.tap('Cancel');
  await phone.tap(/^Switch user/);
  await captureScreen(phone.page, 'settings-switch-user');
  await phone.tap('Go to sign-in');
  await expect(phone.getText(/has 1 item waiting$/)).toBeVisible();
  await captureScreen(phone.page, 'sign-in-waiting-queue');
});
