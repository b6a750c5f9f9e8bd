import { test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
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
  await openNode(phone, { procedureTitle: 'Eyewash', nodeTitle: 'Eyewash,', tagCode: 'EW-1' });
  await typeReading(phone, '24');
  await phone.tap('Next');
  await phone.page.getByRole('radio', { name: 'Yes' }).click();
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
