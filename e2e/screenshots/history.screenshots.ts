import { expect, test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { addRequiredNote, PUMP_INLET_NODE } from '../support/task-entry';
import { captureScreen } from './capture';
import { interceptStatements } from './database-faults';
import { LONG_CONTENT_NODE, publishLongContentProcedure } from './long-content-procedure';

test('the history of a reading and of a yes/no task', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await expect(phone.getText(/^Previous \d/)).toBeVisible();
  await typeReading(phone, '62');
  await phone.tap('Next');
  await addRequiredNote(phone, 'Bypass is closed. Gauge steady at 62.');
  await phone.tap('History');
  await captureScreen(phone.page, 'history-number');

  await phone.page.mouse.move(200, 500);
  await phone.page.mouse.wheel(0, 900);
  await captureScreen(phone.page, 'history-photos');
  await phone.goOffline();
  await phone.page.mouse.wheel(0, 5000);
  await captureScreen(phone.page, 'history-offline');

  await phone.tap('Back');
  await phone.tap('Next');
  await expect(phone.getText('Task 2 of 5')).toBeVisible();
  await phone.tap('History');
  await captureScreen(phone.page, 'history-boolean');
});

test('a history that is empty, then long', async ({ phone, server }) => {
  await publishLongContentProcedure(server.database);
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, LONG_CONTENT_NODE);
  await phone.tap('History');
  await captureScreen(phone.page, 'history-empty');

  await phone.tap('Back');
  await phone.tap('Change sign');
  await typeReading(phone, '123456789012.345');
  await phone.tap('Next');
  await addRequiredNote(phone, 'The totalizer has rolled over. '.repeat(6));
  await phone.tap('History');
  await captureScreen(phone.page, 'history-long');
});

test('a history that is loading', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await interceptStatements(phone, 'FROM history', 'hang');
  await phone.tap('History');
  await expect(phone.getText('Loading history…')).toBeVisible();
  await captureScreen(phone.page, 'history-loading');
});

test('a history that cannot be read', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await interceptStatements(phone, 'FROM history', 'fail');
  await openNode(phone, PUMP_INLET_NODE);
  await expect(phone.getText('Previous value not available')).toBeVisible();
  await captureScreen(phone.page, 'task-entry-previous-failed');
  await phone.tap('History');
  await captureScreen(phone.page, 'history-failed');

  await phone.tap('Back');
  await typeReading(phone, '46.5');
  await phone.tap('Next');
  await phone.tap('Previous');
  await phone.tap('History');
  await captureScreen(phone.page, 'history-partly-failed');
});
