import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, test } from './support';
import {
  addDependentTask,
  addReading,
  createNightRound,
  openSecondEditor,
  openSuctionPressure,
  publishVersion,
  setDailySchedule,
  SUCTION_PRESSURE,
  waitUntilSaved,
} from './support/authoring';
import {
  clickDialogButton,
  downloadFile,
  getButton,
  getField,
  selectPageAction,
} from './support/console';

async function editPublishedReading(page: Page): Promise<void> {
  await publishVersion(page, 1);
  await page.getByRole('link', { name: 'Edit' }).click();
  await openSuctionPressure(page);
}

test.beforeEach(async ({ consolePage }) => {
  await createNightRound(consolePage);
  await addReading(consolePage, SUCTION_PRESSURE);
  await waitUntilSaved(consolePage);
});

test('a procedure with a schedule and a condition is published as written', async ({ page }) => {
  await addDependentTask(page);
  await setDailySchedule(page, '22:00');
  await getButton(page, 'Sun').click();

  await publishVersion(page, 1);

  await expect(page.getByText('Mon, Tue, Wed, Thu, Fri and Sat at 22:00')).toBeVisible();
  await expect(page.getByText('Clean / Blocked · abnormal: Blocked')).toBeVisible();
  await expect(page.getByText('shown when “Suction pressure” is out of limit')).toBeVisible();
});

test('the editor has no serious accessibility violations', async ({ page }) => {
  await addDependentTask(page);

  await expectNoSeriousViolations(page);
});

test('the published page has no serious accessibility violations', async ({ page }) => {
  await addDependentTask(page);

  await publishVersion(page, 1);

  await expectNoSeriousViolations(page);
});

test('an ambiguous limit gets its message beside the field', async ({ page }) => {
  await getField(page, 'Maximum').fill('1,234');

  await expect(getField(page, 'Maximum')).toHaveAccessibleDescription(/1\.234 or 1234/);
});

test('moving a task above the one it depends on blocks publishing', async ({ page }) => {
  await addDependentTask(page);
  await getButton(page, 'Move task up').last().click();

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('dialog')).toContainText('“Suction pressure” must come before');
});

test('dragging a task onto another moves it to that index', async ({ page }) => {
  await addDependentTask(page);

  await getButton(page, /^Strainer/).dragTo(getButton(page, /^Suction pressure/));

  const taskRows = page.getByRole('list', { name: 'Tasks' }).getByRole('listitem');
  await expect(taskRows).toContainText([/^Strainer/, /^Suction pressure/]);
});

test('leaving immediately after typing saves the draft first', async ({ page }) => {
  await getField(page, 'Maximum').fill('45');

  await page.getByRole('main').getByRole('link', { name: 'Procedures' }).click();
  await page.getByRole('link', { name: 'Night round' }).click();

  await expect(getButton(page, /^Suction pressure/)).toContainText('10–45 psi');
});

test('a change made offline is saved when the connection returns', async ({
  page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED/);
  await page.context().setOffline(true);
  await getField(page, 'Maximum').fill('45');
  await expect(page.getByText('Your latest changes are not saved')).toBeVisible();

  await page.context().setOffline(false);
  await waitUntilSaved(page);
  await page.reload();

  await expect(getButton(page, /^Suction pressure/)).toContainText('10–45 psi');
});

for (const [resolution, expectedLimits] of [
  ['Keep both', '15–45 psi'],
  ['Undo their changes', '10–45 psi'],
  ['Drop my changes', '15–50 psi'],
] as const) {
  test(`when two editors change one draft, "${resolution}" saves ${expectedLimits}`, async ({
    page,
    browserMonitor,
  }) => {
    browserMonitor.allowMessage(/status of 409/);
    const secondPage = await openSecondEditor(page);
    await getField(page, 'Minimum').fill('15');
    await waitUntilSaved(page);

    await getField(secondPage, 'Maximum').fill('45');
    await getButton(secondPage, resolution).click();
    await waitUntilSaved(secondPage);
    await page.reload();

    await expect(getButton(page, /^Suction pressure/)).toContainText(expectedLimits);
  });
}

test('when someone discards the draft being edited, it can be saved as a new one', async ({
  page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 404/);
  const secondPage = await openSecondEditor(page);
  const discardedUrl = page.url();
  await getButton(page, 'Discard draft').click();
  await getButton(page.getByRole('dialog'), 'Discard draft').click();
  await expect(page.getByText('Draft discarded').first()).toBeVisible();

  await getField(secondPage, 'Maximum').fill('45');
  await getButton(secondPage, 'Save as a new draft').click();
  await expect(secondPage).not.toHaveURL(discardedUrl);
  await secondPage.reload();

  await expect(getButton(secondPage, /^Suction pressure/)).toContainText('10–45 psi');
});

test('after a second version, the first can still be read', async ({ page }) => {
  await editPublishedReading(page);
  await getField(page, 'Maximum').fill('40');
  await publishVersion(page, 2);

  await page.getByRole('link', { name: /^Version 1/ }).click();

  await expect(page.getByText('10–50 psi')).toBeVisible();
});

test('publishing a changed unit warns that the history would mix units', async ({ page }) => {
  await editPublishedReading(page);
  await getField(page, 'Unit').fill('bar');

  await getButton(page, 'Publish').click();

  await expect(page.getByText('“Suction pressure” changes from psi to bar.')).toBeVisible();
});

test('"Start a new history" publishes the changed task under a new id', async ({
  page,
  runSql,
}) => {
  await editPublishedReading(page);
  await getField(page, 'Unit').fill('bar');
  await getButton(page, 'Publish').click();

  await getButton(page, 'Start a new history').click();
  await getButton(page, 'Publish version 2').click();
  await expect(page.getByRole('heading', { name: 'Versions' })).toBeVisible();

  const taskIds = await runSql(
    `select distinct task_id from task_versions
     join procedures on procedures.id = procedure_id where code = 'NIGHT-1'`,
  );
  expect(taskIds).toHaveLength(2);
});

test('"QR labels" of a published procedure downloads a PDF', async ({ page }) => {
  await publishVersion(page, 1);

  const content = await downloadFile(page, 'QR labels');

  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});

test('retiring and restoring each add a version', async ({ page }) => {
  await publishVersion(page, 1);

  await selectPageAction(page, 'Retire');
  await clickDialogButton(page, 'Retire');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Restore').click();
  await clickDialogButton(page, 'Restore');

  await expect(page.getByRole('link', { name: /^Version \d/ })).toHaveCount(3);
});
