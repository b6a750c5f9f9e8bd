import { expect, test } from './support';
import { downloadProcedures, getRunId, startRun } from './support/rounds';

const FIRST_PROMPT = 'Read the suction pressure';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
});

test('a wrong tag names its asset and offers its node', async ({ phone }) => {
  await phone.tap(/^P-12 inlet/);

  await phone.scanWithCamera('P-13');
  await expect(phone.getText('Tag belongs to Transfer pump 13, not this node')).toBeVisible();
  await phone.tap('Go to P-13 discharge');

  await expect(phone.getText('Is the pump running?')).toBeVisible();
});

test('a scanner with a Tab suffix keeps the focus for its next scan', async ({ phone }) => {
  await phone.tap(/^P-12 inlet/);

  await phone.scanWithScanner('P-120', 'Tab');
  await expect(phone.getText('Unknown tag')).toBeVisible();
  await phone.scanWithScanner('p-12', 'Tab');

  await expect(phone.getText(FIRST_PROMPT)).toBeVisible();
});

test('with the camera denied, a typed code reaches the server as a manual unlock', async ({
  phone,
  runSql,
}) => {
  await phone.setDeviceSetting('cameraPermission', 'blocked');
  await phone.tap('Scan any tag');
  await expect(phone.getButton('Open system settings')).toBeVisible();

  await phone.tap('Type code');
  await phone.getField('Tag code').fill('P-12');
  await phone.tap('Unlock');
  await expect(phone.getText(FIRST_PROMPT)).toBeVisible();
  const runId = getRunId(phone);
  await phone.open('/sync');
  await phone.tap('Sync now');

  await expect
    .poll(() => runSql('select node_unlocks from runs where id = $1', [runId]))
    .toMatchObject([{ node_unlocks: [{ method: 'manual' }] }]);
});
