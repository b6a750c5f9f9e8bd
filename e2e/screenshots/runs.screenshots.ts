import { test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { syncNow } from '../support/sync';
import {
  addRequiredNote,
  EYEWASH_NODE,
  PUMP_INLET_NODE,
  selectAnswer,
} from '../support/task-entry';
import { captureScreen } from './capture';

test('A run in progress', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await openNode(phone, { procedureTitle: 'Pump round', nodeTitle: 'P-11 motor', tagCode: 'M-11' });
  await typeReading(phone, '69');
  await phone.tap('Back');
  await phone.tap(/^P-11 inlet/);
  await phone.tap('Can’t reach it');
  await phone.tap('Locked out');
  await phone.tap('Skip node');
  await phone.getButton('Next').waitFor();
  await phone.tap('Back');
  await captureScreen(phone.page, 'procedure-detail-in-run');

  await phone.tap('Summary');
  await phone.tap('Complete');
  await captureScreen(phone.page, 'run-summary-blocked');

  await phone.restart();
  await phone.tap('Download latest');
  await captureScreen(phone.page, 'procedures-offline');
});

test('Completing a run', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '24');
  await phone.tap('Next');
  await selectAnswer(phone, 'Yes');
  await phone.tap('Next');
  await phone.getButton('Complete').waitFor();
  await captureScreen(phone.page, 'run-summary');

  await phone.tap('Complete');
  await captureScreen(phone.page, 'run-summary-queued');

  await phone.goOnline();
  await phone.getText('Run completed and uploaded').waitFor();
  await captureScreen(phone.page, 'run-summary-uploaded');

  await phone.tap('Back');
  await captureScreen(phone.page, 'procedure-detail-finished-runs');
});

test('A run completed after the session has expired', async ({ phone, runSql, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '24');
  await phone.tap('Next');
  await selectAnswer(phone, 'Yes');
  await runSql('delete from sessions');
  await phone.tap('Next');
  await phone.tap('Complete');
  await phone.getText('Sign in again to upload it.').waitFor();
  await captureScreen(phone.page, 'run-summary-session-expired');
});

test('A run with a value that is typed and not saved', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '46.5');
  await phone.tap('Skip');
  await phone.tap(/^The rest of/);
  await captureScreen(phone.page, 'task-entry-skip-node-unsaved');

  await phone.getField('Reason').fill('Scaffolding in the way');
  await phone.tap('Close');
  await captureScreen(phone.page, 'task-entry-discard-reason');

  await phone.tap('Discard');
  await phone.tap('Back');
  await phone.tap('Summary');
  await captureScreen(phone.page, 'run-summary-unsaved');

  await phone.tap('Back');
  await phone.tap('More');
  await phone.tap(/^Abandon run/);
  await captureScreen(phone.page, 'procedure-abandon-unsaved');

  await phone.tap('Called away');
  await phone.tap('Abandon run');
  await phone.tap(/^Started today/);
  await phone
    .getButton(/^Read the suction pressure/)
    .first()
    .click();
  await captureScreen(phone.page, 'task-entry-not-recorded');
});

test('A run with exceptions whose upload fails', async ({ phone, server, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 507/);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.page.route(`${server.url}/results/*`, (route) =>
    route.fulfill({ status: 507, json: { code: 'storage_full', message: 'Storage is full.' } }),
  );
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '15.75');
  await phone.tap('Next');
  await addRequiredNote(phone, 'Mixing valve adjusted.');
  await phone.tap('Next');
  await phone.getText('Task 2 of 2').waitFor();
  await phone.tap('Skip');
  await phone.tap(/This task/);
  await phone.tap('No safe access');
  await phone.tap('Skip task');
  await phone.getButton('Complete').waitFor();
  await captureScreen(phone.page, 'run-summary-exceptions');

  const summaryUrl = phone.page.url();
  await phone.tap('Complete');
  await phone.tap('Back to Procedures');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await syncNow(phone);
  await phone.open(summaryUrl);
  await phone.getText(/part of it was not sent$/).waitFor();
  await captureScreen(phone.page, 'run-summary-failed-upload');
});
