import { expect, type Phone, test } from '../support';
import { restartWithLargeText } from '../support/large-text';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { writeLog } from '../support/sync';
import { PUMP_MOTOR_NODE, selectAnswer } from '../support/task-entry';
import { fillRequest } from '../support/work-orders';
import { captureScreen } from './capture';

function captureLargeText(phone: Phone, screenName: string): Promise<void> {
  return captureScreen(phone.page, `large-text-${screenName}`);
}

test('a round with text at 150%', async ({ phone }) => {
  await restartWithLargeText(phone);
  await captureLargeText(phone, 'sign-in');
  await phone.signIn();
  await downloadProcedures(phone);
  await captureLargeText(phone, 'procedures');
  await phone.tap(/^Pump round/);
  await captureLargeText(phone, 'procedure-overview');
  await phone.tap('Start run');
  await captureLargeText(phone, 'procedure-detail');
  await phone.tap(/^P-12 inlet/);
  await phone.scanWithCamera('P-13');
  await captureLargeText(phone, 'scan');
  await phone.scanWithCamera('P-12');
  await typeReading(phone, '62');
  await captureLargeText(phone, 'reading');
  await phone.tap('Next');
  await expect(phone.getText('What to do')).toBeVisible();
  await captureLargeText(phone, 'instructions');
  await phone.tap('Add note to continue');
  await phone.tap('Control room informed');
  await captureLargeText(phone, 'note');
  await phone.tap('Save note');
  await phone.tap('History');
  await captureLargeText(phone, 'history');
  await phone.tap('Back');
  await phone.tap('Next');
  await selectAnswer(phone, 'No');
  await captureLargeText(phone, 'boolean');
  await phone.tap('Back');
  await phone.tap('Summary');
  await captureLargeText(phone, 'run-summary');
  await phone.tap('Back');
  await phone.tap('More');
  await phone.tap(/^Abandon run/);
  await captureLargeText(phone, 'abandon');
  await phone.tap('Close');
  await phone.tap('Back');
  await captureLargeText(phone, 'procedures-in-run');
});

test('the other tasks with text at 150%', async ({ phone }) => {
  await restartWithLargeText(phone);
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_MOTOR_NODE);
  await typeReading(phone, '57');
  await phone.tap('Next');
  await expect(phone.getText(/^Rising/)).toBeAttached();
  await typeReading(phone, '78.1');
  await captureLargeText(phone, 'reading-drift');
  await phone.tap('Next');
  await expect(phone.getText('Measure the vibration')).toBeVisible();
  await typeReading(phone, '2.3');
  await phone.tap('Next');
  await selectAnswer(phone, 'Low');
  await captureLargeText(phone, 'choice');
});

test('the tabs with text at 150%', async ({ phone }) => {
  await restartWithLargeText(phone);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await fillRequest(phone, 'Flange is dripping');
  await captureLargeText(phone, 'request-form');
  await phone.tap('Submit request');
  await phone.getText('On this phone').waitFor();
  await captureLargeText(phone, 'requests');
  await phone.tap(/^Flange is dripping/);
  await captureLargeText(phone, 'request-detail');
  await phone.tap('Back');
  await writeLog(phone, 'Hose left across the walkway.');
  await captureLargeText(phone, 'logs');
  await phone.tap('New log');
  await captureLargeText(phone, 'log-editor');
  await phone.tap('Close');
  await phone.tap(/^Shift handover/);
  await captureLargeText(phone, 'handover');
  await phone.tap('Back');
  await phone.openTab('Sync');
  await captureLargeText(phone, 'sync');
  await phone.openTab('Settings');
  await captureLargeText(phone, 'settings');
});
