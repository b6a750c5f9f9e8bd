import { expect, type Phone, test } from '../support';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { PUMP_INLET_NODE } from '../support/task-entry';
import { pressShutter } from '../support/work-orders';
import { captureScreen } from './capture';
import { interceptStatements } from './database-faults';

async function openNoteEditor(phone: Phone): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '62');
  await phone.tap('Add note');
}

test('a note with photos', async ({ phone }) => {
  const { page } = phone;
  await openNoteEditor(phone);
  await phone.tap('Save note');
  await captureScreen(page, 'note-empty');
  await phone.getField('What did you find?').fill('Bypass is closed. Small drip at the flange.');
  await phone.tap('Control room informed');
  await phone.tap('Take photo');
  await pressShutter(phone, 2);
  await captureScreen(page, 'camera');
  await phone.tap('Review photos');
  await captureScreen(page, 'camera-review');
  await phone.tap('Keep');
  await phone.tap('Done');
  await captureScreen(page, 'note');
  await phone.tap('View photo 1');
  await phone.tap('Zoom in');
  await captureScreen(page, 'photo-viewer-zoomed');
  await phone.tap('Remove this photo');
  await captureScreen(page, 'photo-removal');
  await phone.tap('Cancel');
  await phone.tap('Close');
  await captureScreen(page, 'note-discard');

  await phone.restart();
  await phone.tap('Resume Pump round');
  await captureScreen(page, 'note-unsaved');
  await phone.tap('Finish your unsaved note');
  await phone.tap('Save note');
  await phone.getButton('Edit note').waitFor();
  await phone.getButton('View photo 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'note-saved');
  await phone.tap('Edit note');
  await phone.tap('Delete note');
  await phone.tap('Delete');
  await captureScreen(page, 'note-required');
});

test('camera states', async ({ phone }) => {
  const { page } = phone;
  await openNoteEditor(phone);
  await phone.setDeviceSetting('cameraPermission', 'undetermined');
  await phone.setDeviceSetting('cameraPromptAnswer', 'blocked');
  await phone.tap('Take photo');
  await captureScreen(page, 'camera-not-asked');
  await phone.tap('Allow camera');
  await captureScreen(page, 'camera-blocked');
  await phone.tap('Open system settings');
  await phone.setDeviceSetting('cameraFault', 'capture');
  await phone.tap('Shutter');
  await captureScreen(page, 'camera-capture-failed');
  await phone.setDeviceSetting('cameraFault', 'none');
  await pressShutter(phone, 5);
  await captureScreen(page, 'camera-full');
  await phone.tap('Done');
  await phone.getField('What did you find?').fill('The gauge needle flutters. '.repeat(80));
  await phone.getButton('View photo 5').scrollIntoViewIfNeeded();
  await captureScreen(page, 'note-full');
});

test('a camera that starts slowly, fails, then stores slowly', async ({ phone }) => {
  await openNoteEditor(phone);
  await phone.setDeviceSetting('cameraFault', 'slow_start');
  await phone.tap('Take photo');
  await expect(phone.getText('Starting the camera…')).toBeVisible();
  await captureScreen(phone.page, 'camera-starting');
  await phone.tap('Done');

  await phone.setDeviceSetting('cameraFault', 'start');
  await phone.tap('Take photo');
  await captureScreen(phone.page, 'camera-failed');
  await phone.setDeviceSetting('cameraFault', 'none');
  await phone.tap('Try again');

  await interceptStatements(phone, 'INSERT INTO records', 'hang');
  await phone.tap('Shutter');
  await captureScreen(phone.page, 'camera-storing');
});

test('a link to a note that is closed', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/notes/edit?draftId=unknown');
  await captureScreen(phone.page, 'note-closed');
});
