import { expect, test } from '../support';
import { restartWithLargeText } from '../support/large-text';
import { downloadProcedures, startRun } from '../support/rounds';
import { syncNow, writeLog } from '../support/sync';
import { captureScreen } from './capture';

test('Settings, its pages and its dialogs', async ({ phone }) => {
  await phone.signIn();
  await syncNow(phone);
  await writeLog(phone, 'Hose left across the walkway.');
  await phone.openTab('Settings');
  await captureScreen(phone.page, 'settings');

  await phone.tap(/^Handheld scanner/);
  await captureScreen(phone.page, 'settings-scanner-idle');
  await phone.scanWithScanner('P-12');
  await captureScreen(phone.page, 'settings-scanner');
  await phone.page.keyboard.type('P-13\n', { delay: 120 });
  await expect(phone.getText(/at typing speed$/)).toBeVisible();
  await captureScreen(phone.page, 'settings-scanner-slow');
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

test('Sign out with nothing unsent, after Sync first, and with every warning', async ({
  phone,
}) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);
  await captureScreen(phone.page, 'settings-sign-out-nothing-unsent');
  await phone.tap('Cancel');

  await writeLog(phone, 'Hose left across the walkway.');
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);
  await phone.tap('Sync first');
  await expect(phone.getText('Everything is sent')).toBeVisible();
  await captureScreen(phone.page, 'settings-sign-out-synced');

  await phone.goOffline();
  await phone.restart();
  await startRun(phone, 'Pump round');
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);
  await phone.tap('Sync first');
  await expect(phone.getText('Sync didn’t finish')).toBeVisible();
  await captureScreen(phone.page, 'settings-sign-out-warnings');
});

test('the account dialogs with text at 150%', async ({ phone }) => {
  await restartWithLargeText(phone);
  await phone.signIn();
  await phone.goOffline();
  await writeLog(phone, 'Oil on the floor by the stairs.', 'Safety');
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);
  await captureScreen(phone.page, 'large-text-sign-out');
  await phone.tap('Cancel');
  await phone.tap(/^Switch user/);
  await captureScreen(phone.page, 'large-text-switch-user');
});
