import { expect, OPERATOR, test } from '../support';
import { syncNow } from '../support/sync';
import { captureScreen } from './capture';

test('Sign-in and its errors', async ({ phone, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await captureScreen(phone.page, 'sign-in');
  await phone.tap('Sign in');
  await captureScreen(phone.page, 'sign-in-field-errors');

  await phone.submitSignIn({ ...OPERATOR, password: 'not the password' });
  await expect(phone.getText(/email or password/i)).toBeVisible();
  await captureScreen(phone.page, 'sign-in-wrong-password');

  await phone.goOffline();
  await phone.submitSignIn(OPERATOR);
  await expect(phone.getText('Connection needed for first sign-in')).toBeVisible();
  await captureScreen(phone.page, 'sign-in-offline');
});

test('an unknown route', async ({ phone }) => {
  await phone.open('/no/such/screen');
  await captureScreen(phone.page, 'unknown-route');
});

test('a storage failure', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Simulated failure to reach the SQLite worker');
    };
  });
  await phone.restart();
  await expect(phone.getText('Couldn’t open your saved work')).toBeVisible();
  await captureScreen(phone.page, 'storage-failure');
});

test('a crash', async ({ phone, browserMonitor }) => {
  browserMonitor.allowMessage(/Simulated crash/);
  await phone.signIn();
  await syncNow(phone);
  await phone.openTab('Logs');

  await phone.page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The app has no way to crash on request.
    Date.prototype.getHours = () => {
      throw new Error('Simulated crash while a time is formatted');
    };
  });
  await phone.tap(/^Shift handover/);

  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureScreen(phone.page, 'crash');
});
