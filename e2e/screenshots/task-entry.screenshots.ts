import { expect, type Phone, test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import {
  addRequiredNote,
  EYEWASH_NODE,
  PUMP_INLET_NODE,
  PUMP_MOTOR_NODE,
  selectAnswer,
} from '../support/task-entry';
import { captureScreen } from './capture';
import {
  LONG_CHOICE,
  LONG_CONTENT_NODE,
  publishLongContentProcedure,
  publishSingleNodeProcedure,
} from './long-content-procedure';

function captureTask(phone: Phone, state: string): Promise<void> {
  return captureScreen(phone.page, `task-entry-${state}`);
}

async function captureInstructions(phone: Phone, state: string): Promise<void> {
  await expect(phone.getText('What to do')).toBeVisible();
  await captureTask(phone, state);
}

async function openDemoNode(phone: Phone, node: typeof PUMP_INLET_NODE): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, node);
  await expect(phone.getText(/^Previous \S/)).toBeVisible();
}

async function clearReading(phone: Phone): Promise<void> {
  await phone.getButton('Backspace').click({ delay: 800 });
}

test('a reading', async ({ phone }) => {
  await openDemoNode(phone, PUMP_INLET_NODE);
  await captureTask(phone, 'number-empty');
  await typeReading(phone, '46.5');
  await captureTask(phone, 'number-in-range');
  await phone.scanWithScanner('P-12');
  await captureTask(phone, 'number-refused-scan');
  await clearReading(phone);
  await typeReading(phone, '465');
  await phone.tap('Next');
  await captureTask(phone, 'number-unusual');
  await phone.tap('Change it');
  await clearReading(phone);
  await typeReading(phone, '62');
  await captureTask(phone, 'number-out-of-limit');
  await phone.tap('Next');
  await captureInstructions(phone, 'number-needs-note');
  await addRequiredNote(phone, 'Bypass is closed. Gauge steady at 62. Control room informed.');
  await captureTask(phone, 'number-with-note');
  await phone.tap('Delete');
  await captureTask(phone, 'delete');
});

test('the other input types', async ({ phone }) => {
  await openDemoNode(phone, PUMP_INLET_NODE);
  await phone.tap('Skip');
  await captureTask(phone, 'skip-menu');
  await phone.tap(/This task/);
  await phone.tap('Gauge unreadable');
  await captureTask(phone, 'skip-reason');
  await phone.tap('Skip task');
  await captureTask(phone, 'boolean-empty');
  await phone.tap('Next');
  await captureTask(phone, 'boolean-unanswered');
  await phone.tap('Previous');
  await captureTask(phone, 'skipped');
  await phone.tap('Next');
  await selectAnswer(phone, 'No');
  await captureTask(phone, 'boolean-out-of-limit');
  await phone.tap('Next');
  await captureInstructions(phone, 'boolean-needs-note');
  await phone.tap('Change the answer');
  await selectAnswer(phone, 'Yes');
  await captureTask(phone, 'boolean-saved');
  await phone.tap('Next');
  await selectAnswer(phone, 'Dripping');
  await captureTask(phone, 'choice-out-of-limit');
  await selectAnswer(phone, 'Dry');
  await captureTask(phone, 'choice-saved');
  await phone.tap('Next');
  await captureTask(phone, 'scan-empty');
  await phone.tap('Scan with camera');
  await captureTask(phone, 'scan-camera');
  await phone.tap('Close');
  await phone.scanWithScanner('VLV-7');
  await captureTask(phone, 'scan-filled');
  await phone.tap('Next');
  await captureTask(phone, 'text-empty');
});

test('a drifting reading', async ({ phone }) => {
  await openDemoNode(phone, PUMP_MOTOR_NODE);
  await typeReading(phone, '57');
  await phone.tap('Next');
  await expect(phone.getText(/^Rising/)).toBeVisible();
  await typeReading(phone, '78.1');
  await captureTask(phone, 'number-drift');
});

test('a value that no longer applies', async ({ phone }) => {
  await openDemoNode(phone, { ...PUMP_INLET_NODE, nodeTitle: 'P-13 discharge', tagCode: 'P-13' });
  await selectAnswer(phone, 'Yes');
  await phone.tap('Next');
  await typeReading(phone, '72');
  await phone.tap('Next');
  await expect(phone.getText('Read the flow')).toBeVisible();
  await phone.tap('Previous');
  await phone.tap('Previous');
  await selectAnswer(phone, 'No');
  await captureTask(phone, 'not-applicable');
});

test('a finished run and its correction', async ({ phone }) => {
  await openDemoNode(phone, EYEWASH_NODE);
  await typeReading(phone, '21.5');
  await phone.tap('Next');
  await selectAnswer(phone, 'Yes');
  const taskUrl = phone.page.url();
  await phone.tap('Next');
  await phone.tap('Complete');
  await expect(phone.getButton('Complete')).toBeHidden();
  await phone.open(taskUrl);
  await expect(phone.getText('Sent')).toBeVisible();
  await captureTask(phone, 'number-synced');
  await phone.tap('Correct');
  await typeReading(phone, '25.1');
  await captureTask(phone, 'number-correcting');
  await phone.tap('Back');
  await captureTask(phone, 'discard-correction');
  await phone.tap('Keep correcting');
  await phone.tap('Save correction');
  await phone.tap('Typing mistake');
  await captureTask(phone, 'correction-reason');
  await phone.tap('Confirm correction');
  await captureTask(phone, 'number-corrected');
  await phone.tap('Next');
  await captureTask(phone, 'boolean-synced');
});

test('a node without tasks', async ({ phone, server }) => {
  const node = { procedureTitle: 'Walkway check', nodeTitle: 'P-12 walkway', tagCode: 'P-12' };
  await publishSingleNodeProcedure(server.database, node, []);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.getField('Search procedures').fill(node.procedureTitle);
  await phone.tap(/^Walkway check/);
  await phone.tap('Start run');
  await phone.tap('Scan any tag');
  await phone.scanWithCamera(node.tagCode);
  await expect(phone.getText('Nothing to record here')).toBeVisible();
  await captureTask(phone, 'no-tasks');
});

test('long prompts and values', async ({ phone, server }) => {
  await publishLongContentProcedure(server.database);
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, LONG_CONTENT_NODE);
  await phone.tap('Change sign');
  await typeReading(phone, '123456789012.345');
  await captureTask(phone, 'long-number');
  await phone.tap('Next');
  await captureInstructions(phone, 'long-number-needs-note');
  await addRequiredNote(phone, 'The totalizer has rolled over. '.repeat(6));
  await phone.tap('Next');
  await selectAnswer(phone, 'No');
  await captureTask(phone, 'long-boolean');
  await selectAnswer(phone, 'Yes');
  await phone.tap('Next');
  await phone.tap('Answer: Choose');
  await selectAnswer(phone, LONG_CHOICE);
  await captureTask(phone, 'long-choice');
  await phone.tap('Next');
  await captureInstructions(phone, 'long-choice-needs-note');
  await addRequiredNote(phone, 'Pump isolated.');
  await phone.tap('Next');
  await phone.getField('Code').waitFor();
  await phone.scanWithScanner(`SN-${'0123456789'.repeat(7)}`);
  await captureTask(phone, 'long-scan');
  await phone.tap('Next');
  await phone
    .getField('Answer')
    .fill('A dry rattle that comes and goes with the load. '.repeat(39));
  await captureTask(phone, 'long-text');
});
