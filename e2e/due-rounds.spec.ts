import type { Locator, Page } from '@playwright/test';

import { expect, type Phone, SECOND_OPERATOR, test } from './support';
import {
  addReading,
  createNightRound,
  NIGHT_ROUND_CODE,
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

/** A round's default window is from 60 minutes before it is due to 120 minutes after. */
async function publishDailyRound(
  page: Page,
  minutesUntilDue: number,
): Promise<{ dueMs: number; dueTime: string }> {
  await setSiteTimeZone(page);
  await createNightRound(page);
  await addReading(page, SUCTION_PRESSURE);
  const dueMs = Date.now() + minutesUntilDue * MINUTE_MS;
  const dueTime = new Date(dueMs).toLocaleTimeString('en-GB', {
    timeZone: SITE_TIME_ZONE,
    timeStyle: 'short',
  });
  await setDailySchedule(page, dueTime);
  await publishVersion(page, 1);
  return { dueMs, dueTime };
}

async function restartOfflineAt(phone: Phone, timeMs: number): Promise<void> {
  await phone.goOffline();
  await phone.page.clock.setSystemTime(timeMs);
  await phone.restart();
}

async function findOfflineCard(phone: Phone, timeMs: number): Promise<Locator> {
  await restartOfflineAt(phone, timeMs);
  await phone.getField('Search procedures').fill(NIGHT_ROUND_NODE.procedureTitle);
  return phone.getButton(/^Night round/);
}

test('a round scheduled in the console is due, then overdue, on the offline phone', async ({
  consolePage,
  phone,
}) => {
  const { dueMs, dueTime } = await publishDailyRound(consolePage, 30);
  await phone.signIn();
  await downloadProcedures(phone);

  await expect(await findOfflineCard(phone, dueMs - 5 * MINUTE_MS)).toContainText(`Due ${dueTime}`);
  await expect(await findOfflineCard(phone, dueMs + 5 * MINUTE_MS)).toContainText('Overdue');
});

test('a round completed offline counts in the console and on another operator’s offline phone', async ({
  consolePage,
  phone,
  createPhone,
}) => {
  test.slow();
  const { dueMs } = await publishDailyRound(consolePage, 30);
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

test('a round whose window closes without a run is missed in the offline phone’s handover', async ({
  consolePage,
  phone,
}) => {
  const { dueMs } = await publishDailyRound(consolePage, 30);
  await phone.signIn();
  await downloadProcedures(phone);

  await restartOfflineAt(phone, dueMs + 125 * MINUTE_MS);
  await phone.open('/handover');

  await expect(phone.getButton(/^Night round/)).toContainText('Was due');
});

test('a round whose window has closed without a run is missed in the console', async ({
  consolePage,
  runSql,
}) => {
  const { dueTime } = await publishDailyRound(consolePage, -125);
  // A schedule starts when it is published, and the server's clock cannot be set.
  await runSql(
    `update procedures set schedule_starts_at = now() - interval '3 hours' where code = $1`,
    [NIGHT_ROUND_CODE],
  );

  await openSection(consolePage, 'Rounds');

  await expect(consolePage.getByRole('row', { name: 'Night round' })).toContainText(
    new RegExp(`Missed .*${dueTime}.*0 of 1`),
  );
});
