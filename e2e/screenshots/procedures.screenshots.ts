import { test } from '../support';
import { publishPumpRoundNodes } from '../support/publish';
import { downloadProcedures, startRun } from '../support/rounds';
import { captureScreen } from './capture';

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
  await phone.tap('Back');
  await phone.tap('Download latest');
  await phone.tap(/^Pump round/);
  await phone.getText('Newer version available').waitFor();
  await captureScreen(phone.page, 'procedure-newer-version');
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

test('Procedures during the first download', async ({ phone }) => {
  await phone.signIn();
  // The request stays unanswered, so the download stays in progress.
  await phone.page.route(/\/procedures(\?|$)/, () => undefined);
  await phone.tap('Download latest');
  await captureScreen(phone.page, 'procedures-downloading');
});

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

test('Asset info', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.tap('Scan an asset');
  await phone.tap('Browse assets');
  await captureScreen(phone.page, 'asset-picker');

  await phone.getField('Search assets').fill('feed pump 12');
  await phone.tap(/^Feed pump 12/);
  await captureScreen(phone.page, 'asset-info');

  await phone.getText('Serial number').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'asset-info-details');
});
