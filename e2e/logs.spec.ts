import { expect, type Phone, test } from './support';
import { downloadProcedures } from './support/rounds';
import { syncNow, writeLog } from './support/sync';
import { takePhotos } from './support/work-orders';

const LOG_TEXT = 'Hose left across the walkway';
const SELECT_LOG_TEXTS = `select text from logs where text like 'Hose%' order by created_at`;

/** Lets the server store the log, drops its response, and opens the log. */
async function syncWithLostResponse(phone: Phone, serverUrl: string): Promise<void> {
  await phone.page.route(`${serverUrl}/logs/*`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await syncNow(phone);
  await phone.page.unrouteAll();
  await phone.tap('Logs: 1 queued');
  await phone.tap(new RegExp(LOG_TEXT));
}

test('a log with an asset and a photo, written offline, reaches the server', async ({
  phone,
  runSql,
}) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await phone.openTab('Logs');
  await phone.tap('New log');
  await phone.page.getByRole('radio', { name: 'Shift' }).click();
  await phone.getField('What happened?').fill(LOG_TEXT);
  await phone.tap('Asset: Choose');
  await phone.getField('Search assets').fill('Feed pump 12');
  await phone.tap(/^Feed pump 12/);
  await takePhotos(phone, 1);
  await phone.tap('Save log');

  await phone.goOnline();
  await syncNow(phone);

  const storedLogs = await runSql(
    `select category, tag_code from logs
     join assets on assets.id = logs.asset_id join photos on photos.parent_id = logs.id
     where text = $1`,
    [LOG_TEXT],
  );
  expect(storedLogs).toEqual([{ category: 'shift', tag_code: 'P-12' }]);
});

test('a correction of a sent log is stored as a second log', async ({ phone, runSql }) => {
  await phone.signIn();
  await writeLog(phone, LOG_TEXT);
  await syncNow(phone);

  await phone.openTab('Logs');
  await phone.tap(new RegExp(LOG_TEXT));
  await phone.tap('Write a correction');
  await phone.getField('What happened?').fill('Hose left on the stairs');
  await phone.tap('Save log');
  await expect(phone.getText('This log was corrected')).toBeVisible();
  await phone.tap('Back');
  await syncNow(phone);

  expect(await runSql(SELECT_LOG_TEXTS)).toEqual([
    { text: LOG_TEXT },
    { text: 'Hose left on the stairs' },
  ]);
});

test.describe('after the response to a log’s upload is lost', () => {
  test.beforeEach(async ({ phone, server, runSql, browserMonitor }) => {
    browserMonitor.allowMessage(/ERR_FAILED/);
    await phone.signIn();
    await writeLog(phone, LOG_TEXT);
    await syncWithLostResponse(phone, server.url);
    expect(await runSql(SELECT_LOG_TEXTS)).toEqual([{ text: LOG_TEXT }]);
  });

  test('an edit replaces the log on the server', async ({ phone, runSql }) => {
    await phone.tap('Edit log');
    await phone.getField('What happened?').fill('Hose rolled up');
    await phone.tap('Save log');
    await phone.tap('Back');
    await phone.tap('Back');

    await syncNow(phone);

    expect(await runSql(SELECT_LOG_TEXTS)).toEqual([{ text: 'Hose rolled up' }]);
  });

  test('a deletion removes the log from the server', async ({ phone, runSql }) => {
    await phone.tap('Delete log');
    await phone.tap('Delete');
    await phone.tap('Back to Sync');

    await syncNow(phone);

    expect(await runSql(SELECT_LOG_TEXTS)).toEqual([]);
  });
});
