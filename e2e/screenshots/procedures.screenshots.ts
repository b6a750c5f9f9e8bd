import { test } from '../support';
import { publishPumpRound, publishPumpRoundNodes } from '../support/publish';
import { downloadAndReopen, downloadProcedures, startRun } from '../support/rounds';
import { captureScreen } from './capture';
import { corruptProcedureWrites } from './database-faults';

const DAY_MS = 86_400_000;
const PROCEDURES_URL = /\/procedures(\?|$)/;

test('Procedures', async ({ phone }) => {
  await phone.signIn();
  await captureScreen(phone.page, 'procedures-empty');

  await downloadProcedures(phone);
  await captureScreen(phone.page, 'procedures');

  await phone.getField('Search procedures').fill('tank');
  await captureScreen(phone.page, 'procedures-search');

  await phone.getField('Search procedures').fill('turbine');
  await captureScreen(phone.page, 'procedures-no-match');

  await phone.tap('Show all procedures');
  await phone.page.getByRole('radio', { name: 'Completed today' }).click();
  await captureScreen(phone.page, 'procedures-completed-today');
});

test('Procedures with filters that match nothing', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await phone.restart();
  await phone.page.getByRole('radio', { name: 'In progress' }).click();
  await phone.getText('No runs in progress').waitFor();
  await captureScreen(phone.page, 'procedures-none-in-progress');

  await phone.page.getByRole('radio', { name: 'Completed today' }).click();
  await captureScreen(phone.page, 'procedures-none-completed');
});

test('Procedure detail', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.getField('Search procedures').fill('PR-101');
  await phone.tap(/^Pump round/);
  await captureScreen(phone.page, 'procedure-detail');

  await phone.tap(/^P-11 inlet/);
  await captureScreen(phone.page, 'procedure-node-preview');

  await phone.tap('Close');
  await phone.tap('Start run');
  await phone.tap('More');
  await captureScreen(phone.page, 'procedure-menu');

  await phone.tap(/^Abandon run/);
  await captureScreen(phone.page, 'procedure-abandon');

  await phone.tap('Called away');
  await phone.tap('Abandon run');
  await phone.tap(/^Started today/);
  await captureScreen(phone.page, 'run-summary-abandoned');
});

test('Procedure detail with a newer version', async ({ phone, server }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  await publishPumpRoundNodes(server.database, (nodes) => nodes.slice(0, -1));
  await downloadAndReopen(phone, 'Pump round');
  await phone.getText('Newer version available').waitFor();
  await captureScreen(phone.page, 'procedure-newer-version');
});

test('A run whose procedure version is unreadable', async ({ phone, server }) => {
  await phone.signIn();
  await corruptProcedureWrites(phone, 3);
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  await publishPumpRoundNodes(server.database, (nodes) => nodes.slice(0, -1));
  await downloadAndReopen(phone, 'Pump round');
  await phone.getText('Newer version available').waitFor();
  await phone.restart();
  await phone.tap(/^Pump round/);
  await phone.getButton('Abandon this run').waitFor();
  await captureScreen(phone.page, 'procedure-unreadable-run');

  await phone.tap('Abandon this run');
  await phone.tap('End of shift');
  await phone.tap('Abandon run');
  await phone.tap(/^Started today/);
  await captureScreen(phone.page, 'run-summary-unreadable');
});

test('Procedure detail of a retired procedure', async ({ phone, server }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  await publishPumpRound(server.database, () => ({ retired: true }));
  await downloadAndReopen(phone, 'Pump round');
  await phone.getText('This procedure has been retired').waitFor();
  await captureScreen(phone.page, 'procedure-retired');
});

test('Procedures after a download that fails', async ({ phone, browserMonitor }) => {
  browserMonitor.allowMessage(/status of (401|500)/);
  await phone.signIn();
  await phone.page.route(PROCEDURES_URL, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } }),
  );
  await phone.tap('Download latest');
  await phone.getText('Download didn’t finish').waitFor();
  await captureScreen(phone.page, 'procedures-download-failed');

  await phone.page.route(PROCEDURES_URL, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Sign in again.' } }),
  );
  await phone.tap('Download latest');
  await phone.getText('Sign in again to download').waitFor();
  await captureScreen(phone.page, 'procedures-session-expired');
});

test('Procedures during the first download', async ({ phone }) => {
  await phone.signIn();
  // The request stays unanswered, so the download stays in progress.
  await phone.page.route(PROCEDURES_URL, () => undefined);
  await phone.tap('Download latest');
  await captureScreen(phone.page, 'procedures-downloading');
});
