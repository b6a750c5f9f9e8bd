import { expect, SECOND_OPERATOR, test } from './support';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import {
  addRequiredNote,
  EYEWASH_NODE,
  PUMP_INLET_NODE,
  syncAndResume,
} from './support/task-entry';

test("another operator's reading and note are first in History, offline", async ({
  phone,
  createPhone,
}) => {
  await phone.signIn(SECOND_OPERATOR);
  await downloadProcedures(phone);
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '15.75');
  await phone.tap('Next');
  await addRequiredNote(phone, 'Mixing valve adjusted.');
  await syncAndResume(phone, EYEWASH_NODE);

  const otherPhone = await createPhone();
  await otherPhone.signIn();
  await downloadProcedures(otherPhone);
  await openNode(otherPhone, EYEWASH_NODE);
  await expect(otherPhone.getText('15.75 °C')).toBeVisible();
  await otherPhone.goOffline();
  await otherPhone.tap('History');

  await expect(otherPhone.page.getByTestId('history-row').first()).toHaveText(
    /15\.75 °C.*Night operator.*Out of limit.*Mixing valve adjusted\./,
  );
});

test('a photo that is not on the phone says that it needs a connection', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await expect(phone.getText(/^Previous \d/)).toBeVisible();
  await phone.goOffline();
  await phone.tap('History');

  await phone.page.getByTestId('history-row').nth(5).scrollIntoViewIfNeeded();

  await expect(phone.getText(/needs a connection/i).first()).toBeAttached();
});
