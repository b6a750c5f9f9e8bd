import { test } from '../support';
import { publishPumpRoundNodes } from '../support/publish';
import { downloadProcedures, startRun } from '../support/rounds';
import { captureScreen } from './capture';
import { simulateFullDisk } from './database-faults';

test('Scan', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  await phone.tap(/^P-12 inlet/);
  await captureScreen(phone.page, 'scan');

  await phone.scanWithCamera('P-13');
  await captureScreen(phone.page, 'scan-mismatch');

  await phone.tap('Type code');
  await phone.getField('Tag code').fill('P-120');
  await phone.tap('Unlock');
  await captureScreen(phone.page, 'scan-unknown-tag');

  await phone.tap('Cancel');
  await phone.tap('Can’t reach it');
  await captureScreen(phone.page, 'scan-skip-node');
});

test('Scan without a camera', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  for (const permission of ['undetermined', 'denied', 'blocked'] as const) {
    await phone.setDeviceSetting('cameraPermission', permission);
    await phone.tap('Unlock node');
    await captureScreen(phone.page, `scan-permission-${permission}`);
    await phone.tap('Close');
  }

  await phone.setDeviceSetting('cameraPermission', 'granted');
  await phone.setDeviceSetting('cameraFault', 'start');
  await phone.tap('Scan any tag');
  await captureScreen(phone.page, 'scan-camera-failure');
});

test('Scan of a tag that several nodes share', async ({ phone, server }) => {
  await publishPumpRoundNodes(server.database, (nodes) =>
    nodes.map((node) => (node.tag_code === 'M-12' ? { ...node, tag_code: 'P-12' } : node)),
  );
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  await phone.tap('Scan any tag');
  await phone.scanWithCamera('P-12');
  await phone.getText('Which node?').waitFor();
  await captureScreen(phone.page, 'scan-shared-tag');
});

test('Scan on a full disk', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await startRun(phone, 'Pump round');
  await phone.tap(/^P-12 inlet/);
  await simulateFullDisk(phone);
  await phone.scanWithCamera('P-12');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone.page, 'scan-not-saved');
});
