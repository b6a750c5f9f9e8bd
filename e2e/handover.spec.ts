import { expect, type Phone, SECOND_OPERATOR, test } from './support';
import { clickDialogButton, getButton, getDetails, openSection } from './support/console';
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

async function openHandoverOffline(phone: Phone): Promise<void> {
  await syncNow(phone);
  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Logs');
  await phone.tap(/^Shift handover/);
}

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
  await openHandoverOffline(dayPhone);

  await expect(dayPhone.getText(LOG_TEXT)).toBeVisible();
  await expect(dayPhone.getText(/^Updated /)).toBeVisible();
  for (const title of SECTION_TITLES) await expect(dayPhone.getText(title)).toBeVisible();
});

test('a request marked done from the console’s handover leaves the offline phone’s handover', async ({
  phone,
  consolePage,
}) => {
  const urgentRequestTitle = 'Steam leak at the crown valve';
  await phone.signIn();
  await syncNow(phone);
  await openSection(consolePage, 'Handover');
  await consolePage.getByRole('link', { name: urgentRequestTitle }).click();

  await getButton(getDetails(consolePage), 'Mark done').click();
  await clickDialogButton(consolePage, 'Mark done');
  await expect(consolePage.getByRole('dialog')).toBeHidden();
  await openHandoverOffline(phone);

  await expect(phone.getText('Seal leaking on feed pump 11')).toBeVisible();
  await expect(phone.getText(urgentRequestTitle)).toBeHidden();
});
