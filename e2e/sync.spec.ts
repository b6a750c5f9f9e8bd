import { expect, OPERATOR, SECOND_OPERATOR, test } from './support';
import { downloadProcedures } from './support/rounds';
import { recordEyewashCheck, REJECT_READING_SQL, syncNow, writeLog } from './support/sync';

const LOG_TEXT = 'Hose left across the walkway.';
const SELECT_LOG_AUTHORS =
  'select email from logs join users on users.id = logs.user_id where text = $1';
const EXPIRE_SESSIONS = `update sessions set expires_at = now() - interval '1 minute'`;

test('acceptance 12: a result rejected 5 times fails with the server’s message, and the rest sync', async ({
  phone,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 500/);
  await phone.signIn();
  await downloadProcedures(phone);
  await runSql(REJECT_READING_SQL);
  await recordEyewashCheck(phone);

  const rejection = phone.page.waitForResponse((response) => response.status() === 500);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await syncNow(phone);

  const { message } = await (await rejection).json();
  await expect(phone.getText('Failed')).toBeVisible();
  await expect(phone.getText(`The server said: ${message}`)).toBeVisible();
  await expect(phone.getText('1 item waiting')).toBeVisible();

  await runSql('alter table results drop constraint rejected_reading');
  await phone.tap('Retry Read the water temperature: 21.5 °C');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  const storedResults = await runSql(
    `select value from results
     where run_id = (select id from runs order by received_at desc limit 1) order by value`,
  );
  expect(storedResults).toEqual([{ value: '21.5' }, { value: 'true' }]);
});

test('an upload answered by a proxy’s page stays queued, and the operator stays signed in', async ({
  phone,
  server,
  runSql,
}) => {
  await phone.signIn();
  await writeLog(phone, LOG_TEXT);
  await phone.page.route(`${server.url}/logs/*`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Accept the terms of use</h1>' }),
  );

  await syncNow(phone);

  await phone.tap('Logs: 1 queued');
  await expect(phone.getText(/did not come from the Gaugewalk server/)).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap('Back');
  await syncNow(phone);

  expect(await runSql(SELECT_LOG_AUTHORS, [LOG_TEXT])).toEqual([{ email: OPERATOR.email }]);
});

test('after the session expires, work goes on through an offline restart and uploads after sign-in', async ({
  phone,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 401/);
  await phone.signIn();
  await syncNow(phone);
  await writeLog(phone, LOG_TEXT);
  await phone.openTab('Sync');
  await runSql(EXPIRE_SESSIONS);
  await phone.tap('Sync now');
  await expect(phone.getText('Your session has expired')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await writeLog(phone, LOG_TEXT);
  await phone.openTab('Sync');
  await expect(phone.getText('2 items waiting')).toBeVisible();

  await phone.goOnline();
  await phone.tap('Sign in again');
  await phone.submitSignIn(OPERATOR);
  await syncNow(phone);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await runSql(SELECT_LOG_AUTHORS, [LOG_TEXT])).toHaveLength(2);
});

test('on a shared phone, a queue is hidden from the next operator and uploads under its author', async ({
  phone,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 401/);
  await phone.signIn();
  await phone.goOffline();
  await writeLog(phone, LOG_TEXT);
  await runSql(EXPIRE_SESSIONS);
  await phone.goOnline();
  await phone.openTab('Sync');
  await phone.tap('Sign in again');

  await phone.signIn(SECOND_OPERATOR);
  await syncNow(phone);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  await phone.openTab('Logs');
  await expect(phone.getButton('New log')).toBeVisible();
  await expect(phone.page.getByText(LOG_TEXT)).toHaveCount(0);
  expect(await runSql(SELECT_LOG_AUTHORS, [LOG_TEXT])).toEqual([]);

  await phone.openTab('Settings');
  await phone.tap(/^Switch user/);
  await phone.tap('Go to sign-in');
  await phone.signIn(OPERATOR);
  await syncNow(phone);

  expect(await runSql(SELECT_LOG_AUTHORS, [LOG_TEXT])).toEqual([{ email: OPERATOR.email }]);
});
