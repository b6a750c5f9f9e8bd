import { expect, SECOND_OPERATOR, test } from './support';
import { syncNow, writeLog } from './support/sync';

const LOG_TEXT = 'Feed pump 11 is isolated until noon.';
const SECTION_TITLES = [
  'Out-of-limit readings',
  'Skipped nodes',
  'Unfinished rounds',
  'Missed rounds',
  'Open high and urgent requests',
  'Shift and safety logs',
];

test('one operator’s shift log is in the console’s handover and on the next operator’s offline phone', async ({
  createPhone,
  consolePage,
}) => {
  const nightPhone = await createPhone();
  await nightPhone.signIn(SECOND_OPERATOR);
  await writeLog(nightPhone, LOG_TEXT, 'Shift');
  await syncNow(nightPhone);
  await consolePage.goto('/console/handover');
  await expect(consolePage.getByText(LOG_TEXT)).toBeVisible();

  const dayPhone = await createPhone();
  await dayPhone.signIn();
  await syncNow(dayPhone);
  await dayPhone.goOffline();
  await dayPhone.restart();
  await dayPhone.openTab('Logs');
  await dayPhone.tap(/^Shift handover/);

  await expect(dayPhone.getText(LOG_TEXT)).toBeVisible();
  await expect(dayPhone.getText(/^Updated /)).toBeVisible();
  for (const title of SECTION_TITLES) await expect(dayPhone.getText(title)).toBeVisible();
});
