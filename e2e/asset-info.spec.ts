import { expect, test } from './support';
import { downloadProcedures } from './support/rounds';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await phone.tap('Scan an asset');
  await phone.scanWithCamera('P-12');
});

test('a scanned tag shows the asset’s attributes and latest readings offline', async ({
  phone,
}) => {
  await expect(phone.getText('0048212')).toBeVisible();
  await expect(phone.getButton(/^Read the suction pressure/)).toContainText(/\d psi/);
});

test('a linked node opens unlocked, and Back leads to its procedure', async ({ phone }) => {
  await phone.tap(/^P-12 inlet/);
  await phone.tap('Start run');
  await expect(phone.getText('Task 1 of 5')).toBeVisible();

  await phone.tap('Back');

  await expect(phone.getButton(/^P-12 inlet.*, unlocked/)).toBeVisible();
});
