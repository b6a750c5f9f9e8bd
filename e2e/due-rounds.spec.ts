import type { Locator, Page } from '@playwright/test';

import { expect, type Phone, SECOND_OPERATOR, test } from './support';
import {
  addReading,
  createNightRound,
  NIGHT_ROUND_NODE,
  publishVersion,
  setDailySchedule,
  SUCTION_PRESSURE,
} from './support/authoring';
import { getButton, getField, openSection } from './support/console';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import { syncNow } from './support/sync';

/** Has no daylight saving time, so every time of day occurs exactly once on every date. */
const SITE_TIME_ZONE = 'Asia/Tokyo';
const MINUTE_MS = 60_000;

async function setSiteTimeZone(page: Page): Promise<void> {
  await openSection(page, 'Settings');
  await getField(page, 'Time zone').selectOption(SITE_TIME_ZONE);
  await getButton(page, 'Save site').click();
  await expect(page.getByText('Site saved', { exact: true })).toBeVisible();
}

/** Publishes a round that is due in 30 minutes, inside the default 60 minutes before. */
async function publishDueRound(page: Page): Promise<{ dueMs: number; dueLabel: string }> {
  await setSiteTimeZone(page);
  await createNightRound(page);
  await addReading(page, SUCTION_PRESSURE);
  const dueMs = Date.now() + 30 * MINUTE_MS;
  const dueTime = new Date(dueMs).toLocaleTimeString('en-GB', {
    timeZone: SITE_TIME_ZONE,
    timeStyle: 'short',
  });
  await setDailySchedule(page, dueTime);
  await publishVersion(page, 1);
  return { dueMs, dueLabel: `Due ${dueTime}` };
}

/** Sets the phone's clock, restarts the app offline, and returns the round's card. */
async function findOfflineCard(phone: Phone, timeMs: number): Promise<Locator> {
  await phone.goOffline();
  await phone.page.clock.setSystemTime(timeMs);
  await phone.restart();
  await phone.getField('Search procedures').fill(NIGHT_ROUND_NODE.procedureTitle);
  return phone.getButton(/^Night round/);
}

test('a round scheduled in the console is due, then overdue, on the offline phone', async ({
  consolePage,
  phone,
}) => {
  const { dueMs, dueLabel } = await publishDueRound(consolePage);
  await phone.signIn();
  await downloadProcedures(phone);

  await expect(await findOfflineCard(phone, dueMs - 5 * MINUTE_MS)).toContainText(dueLabel);
  await expect(await findOfflineCard(phone, dueMs + 5 * MINUTE_MS)).toContainText('Overdue');
});

test('a round completed offline counts in the console and on another operator’s offline phone', async ({
  consolePage,
  phone,
  createPhone,
}) => {
  test.slow();
  const { dueMs } = await publishDueRound(consolePage);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await openNode(phone, NIGHT_ROUND_NODE);
  await typeReading(phone, '44');
  await phone.tap('Next');
  await phone.tap('Complete');
  await phone.tap('Back to Procedures');
  await phone.goOnline();
  await syncNow(phone);

  await openSection(consolePage, 'Rounds');
  await expect(consolePage.getByRole('row', { name: 'Night round' })).toContainText('1 of 1');

  const secondPhone = await createPhone();
  await secondPhone.signIn(SECOND_OPERATOR);
  await downloadProcedures(secondPhone);
  const card = await findOfflineCard(secondPhone, dueMs + 5 * MINUTE_MS);
  // The badge is "Done" until midnight and names the next round after it. It is never "Overdue".
  await expect(card).toContainText(/Done \d|Due \w/);
});
