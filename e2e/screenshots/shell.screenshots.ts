import type { Route } from '@playwright/test';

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

test('Sign-in with a slow, unreachable, foreign or throttling server', async ({
  phone,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED|status of (401|429)/);
  const { page } = phone;
  const healthRoute = new Promise<Route>(
    (resolve) => void page.route(`${server.url}/health`, resolve, { times: 1 }),
  );
  await phone.submitSignIn(OPERATOR);
  await captureScreen(page, 'sign-in-progress');

  await (await healthRoute).abort();
  await expect(phone.getText(/^The server did not answer/)).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await page.route(
    `${server.url}/health`,
    (route) => route.fulfill({ body: '<h1>Intranet</h1>' }),
    { times: 1 },
  );
  await phone.tap('Sign in');
  await expect(phone.getText(/^This address is not a Gaugewalk server/)).toBeVisible();
  await captureScreen(page, 'sign-in-not-gaugewalk');

  await expect(async () => {
    await phone.submitSignIn({ ...OPERATOR, password: 'not the password' });
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await page.getByRole('alert').textContent()).toMatch(/Too many/);
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'sign-in-throttled');
});

test('a launch that is reading the stored data', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await phone.page.reload();
  await expect(phone.page.getByRole('progressbar', { name: 'Opening Gaugewalk' })).toBeVisible();
  await captureScreen(phone.page, 'launch');
});

test('a database with a newer schema', async ({ phone }) => {
  await phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: { data: { source?: string } }) {
      if (message.data.source === 'COMMIT')
        message.data.source = 'PRAGMA user_version = 999; COMMIT';
      postMessage.call(this, message);
    };
  });
  await phone.signIn();
  await phone.restart();
  await expect(phone.getText('Update Gaugewalk')).toBeVisible();
  await captureScreen(phone.page, 'newer-schema');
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
