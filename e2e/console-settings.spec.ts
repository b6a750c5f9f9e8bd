import { expect, expectNoSeriousViolations, SUPERVISOR, test } from './support';
import { refetchQueries } from './support/console';

test.beforeEach(({ consolePage }) => consolePage.goto('/console/settings'));

test('after the time zone changes, times show in the new zone', async ({ page, runSql }) => {
  await runSql("update audit_log set created_at = '2020-01-01T20:00:00Z'");

  await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Site saved', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('cell', { name: '2 Jan 2020 05:00' }).first()).toBeVisible();
});

test('renaming the site keeps the time zone that someone else has set meanwhile', async ({
  page,
  runSql,
}) => {
  await page.getByLabel('Site name').fill('North works');
  await runSql("update sites set time_zone = 'Asia/Tokyo'");

  await page.getByRole('button', { name: 'Save site' }).click();

  await expect(page.getByText('Site saved', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Site name')).toHaveValue('North works');
  await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Tokyo');
});

test('a refresh that brings another time zone keeps the typed site name', async ({
  page,
  runSql,
}) => {
  await page.getByLabel('Site name').fill('North works');
  await runSql("update sites set time_zone = 'Asia/Tokyo'");

  await refetchQueries(page);

  await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Tokyo');
  await expect(page.getByLabel('Site name')).toHaveValue('North works');
});

test('saving the site again does not repeat a change that was already saved', async ({
  page,
  runSql,
}) => {
  await page.getByLabel('Site name').fill('North works');
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Site saved', { exact: true })).toBeVisible();
  await runSql("update sites set name = 'South works'");

  await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
  await page.getByRole('button', { name: 'Save site' }).click();

  await expect(page.getByLabel('Site name')).toHaveValue('South works');
});

test('saving an unchanged site says that there are no changes', async ({ page }) => {
  await page.getByRole('button', { name: 'Save site' }).click();

  await expect(page.getByText('No changes to save', { exact: true })).toBeVisible();
});

test('changing the password keeps this browser signed in', async ({ page }) => {
  await page.getByLabel('Current password').fill(SUPERVISOR.password);
  await page.getByLabel('New password').fill('another-test-passphrase');
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('Password changed', { exact: true })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a wrong current password is reported beside its field', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await page.getByLabel('Current password').fill('wrong');
  await page.getByLabel('New password').fill('another-test-passphrase');

  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(
    'This is not your password.',
  );
});

test('the dark appearance survives a reload', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectNoSeriousViolations(page);
});
