import { expect, OPERATOR, type Phone, test } from './support';
import { syncNow, writeLog } from './support/sync';
import { takePhotos } from './support/work-orders';

const LOG_TEXT = 'Hose left across the walkway.';
const SELECT_LOG = 'select id from logs where text = $1';

/** Reads the preview's stand-ins for the photo directory and for secure storage. */
function readStoredData(phone: Phone): Promise<{ hasPhoto: boolean; hasToken: boolean }> {
  return phone.page.evaluate(async () => {
    const directories = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const files = await Promise.all(directories.map((directory) => directory.keys()));
    return {
      hasPhoto: files.flat().length > 0,
      hasToken: localStorage.getItem('secure.session') !== null,
    };
  });
}

test('Sign out clears the database, photos and token only after confirmation', async ({
  phone,
  runSql,
}) => {
  await phone.signIn();
  await phone.openTab('Logs');
  await phone.tap('New log');
  await phone.getField('What happened?').fill(LOG_TEXT);
  await takePhotos(phone, 1);
  await phone.tap('Save log');
  await phone.openTab('Settings');

  await phone.tap(/^Sign out/);
  await expect(phone.getText('2 items have not been sent')).toBeVisible();
  await phone.tap('Cancel');
  expect(await readStoredData(phone)).toEqual({ hasPhoto: true, hasToken: true });

  await phone.tap(/^Sign out/);
  await phone.tap('Delete and sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await readStoredData(phone)).toEqual({ hasPhoto: false, hasToken: false });

  await phone.signIn();
  await syncNow(phone);
  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await runSql(SELECT_LOG, [LOG_TEXT])).toEqual([]);
});

test('Sync first uploads the queue before signing out', async ({ phone, runSql }) => {
  await phone.signIn();
  await writeLog(phone, LOG_TEXT);
  await phone.openTab('Settings');
  await phone.tap(/^Sign out/);

  await phone.tap('Sync first');
  await phone.tap('Sign out and clear');

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await runSql(SELECT_LOG, [LOG_TEXT])).toHaveLength(1);
});

test('Switch user keeps the queue, and Sign-in says that it is waiting', async ({ phone }) => {
  await phone.signIn();
  await writeLog(phone, LOG_TEXT);
  await phone.openTab('Settings');

  await phone.tap(/^Switch user/);
  await phone.tap('Go to sign-in');

  await expect(phone.getText(`${OPERATOR.display_name} has 1 item waiting`)).toBeVisible();
  await phone.signIn();
  await phone.openTab('Logs');
  await expect(phone.getText(LOG_TEXT)).toBeVisible();
});

test('after a change of address, the queue uploads to the new address', async ({
  phone,
  server,
  browserMonitor,
}) => {
  const newAddress = `http://localhost:${server.port}`;
  browserMonitor.allowOrigin(newAddress);
  await phone.signIn();
  await writeLog(phone, LOG_TEXT);
  await phone.openTab('Settings');

  await phone.tap(/^Server address/);
  await phone.submitSignIn(OPERATOR, newAddress);
  await expect(phone.getText(newAddress)).toBeVisible();
  const upload = phone.page.waitForRequest((request) => request.method() === 'PUT');
  await syncNow(phone);

  expect((await upload).url()).toContain(`${newAddress}/logs/`);
  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test('the scanner test shows what a scanner sent', async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Settings');
  await phone.tap(/^Handheld scanner/);

  await phone.scanWithScanner('VLV-7');

  await expect(phone.getText(/^(The scanner works\. It read|Received) VLV-7/)).toBeVisible();
});

test('the dark appearance applies and survives a restart', async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Settings');

  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await expect(phone.page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await phone.restart();

  const heading = phone.page.getByRole('heading', { name: 'Procedures', exact: true });
  await expect(heading).toHaveCSS('color', 'rgb(243, 245, 249)');
});
