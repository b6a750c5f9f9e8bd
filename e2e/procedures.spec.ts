import { expect, SECOND_OPERATOR, test } from './support';
import { publishPumpRoundNodes } from './support/publish';
import { downloadAndReopen, downloadProcedures, startRun } from './support/rounds';
import { syncNow } from './support/sync';

test('a search finds a downloaded procedure offline by its asset', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await phone.restart();

  await phone.getField('Search procedures').fill('DEAERATOR');

  await expect(phone.getButton(/^Boiler shift log/)).toContainText('Asset: Deaerator');
  await expect(phone.getButton(/^Pump round/)).toBeHidden();
});

test.describe('a version that is published during a run', () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.signIn();
    await downloadProcedures(phone);
    await startRun(phone, 'Pump round');
    await publishPumpRoundNodes(server.database, (nodes) => nodes.slice(0, -1));
    await downloadAndReopen(phone, 'Pump round');
    await expect(phone.getText('Newer version available')).toBeVisible();
  });

  test('leaves the open run on its version', async ({ phone }) => {
    await expect(phone.getText('0 of 22 tasks')).toBeVisible();
  });

  test('applies to the next run', async ({ phone }) => {
    await phone.tap('More');
    await phone.tap(/^Abandon run/);
    await phone.tap('Started by mistake');
    await phone.tap('Abandon run');
    await phone.tap('Start run');

    await expect(phone.getText(/^Version 4 · /)).toBeVisible();
    await expect(phone.getText('0 of 19 tasks')).toBeVisible();
  });
});

test('a round that one operator has started is shown to another', async ({
  phone,
  createPhone,
}) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Eyewash station check');
  await phone.tap('Back');
  await syncNow(phone);

  const secondPhone = await createPhone();
  await secondPhone.signIn(SECOND_OPERATOR);
  await downloadProcedures(secondPhone);
  await secondPhone.getField('Search procedures').fill('eyewash');

  await expect(secondPhone.getButton(/^Eyewash/)).toContainText('has this in progress');
});
