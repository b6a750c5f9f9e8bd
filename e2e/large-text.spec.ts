import { expect, test } from './support';
import { restartWithLargeText } from './support/large-text';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import { PUMP_INLET_NODE } from './support/task-entry';

test.beforeEach(async ({ phone }) => {
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await restartWithLargeText(phone);
  await phone.signIn();
  await downloadProcedures(phone);
});

test('with text at 150%, a short screen shows two whole procedures', async ({ phone }) => {
  await phone.getField('Search procedures').fill('tank');

  await expect(phone.getButton(/^Fire pump test/)).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton(/^Tank farm levels/)).toBeInViewport({ ratio: 1 });
});

test('with text at 150%, a short screen shows a reading and its actions at once', async ({
  phone,
}) => {
  await openNode(phone, PUMP_INLET_NODE);

  await typeReading(phone, '62');

  for (const text of ['Read the suction pressure', '62', 'Max 50']) {
    await expect(phone.getText(text)).toBeInViewport({ ratio: 1 });
  }
  for (const name of ['Add note', 'History', 'Request', '1', 'Change sign', 'Next']) {
    await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});
