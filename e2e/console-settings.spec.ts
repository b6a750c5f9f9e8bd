import { expect, expectNoSeriousViolations, SUPERVISOR, test } from './support';

test.beforeEach(({ consolePage }) => consolePage.goto('/console/settings'));

test('after the time zone changes, times show in the new zone', async ({ page, runSql }) => {
  await runSql("update audit_log set created_at = '2020-01-01T20:00:00Z'");

  await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Site saved', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('cell', { name: '2 Jan 2020 05:00' }).first()).toBeVisible();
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
