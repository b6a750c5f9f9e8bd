import { expect, OPERATOR, OTHER_SITE_OPERATOR, SUPERVISOR, test } from '../support';
import {
  clickDialogButton,
  getButton,
  getField,
  openSection,
  selectUserAction,
  submitSignIn,
} from '../support/console';
import { captureConsolePage } from './capture';

const SECTIONS_WITH_EMPTY_STATE = [
  'Overview',
  'Exceptions',
  'Rounds',
  'Runs',
  'Requests',
  'Logs',
  'Handover',
  'Procedures',
  'Assets',
];

test('sign-in', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await page.goto('/console/');
  await captureConsolePage(page, 'sign-in');
  await submitSignIn(page, { ...SUPERVISOR, password: 'wrong' });
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'sign-in-error');
});

test('assets', async ({ consolePage: page }) => {
  await page.goto('/console/assets?search=pump');
  await captureConsolePage(page, 'assets');
  await page.getByRole('link', { name: 'Feed pump 12' }).click();
  await getButton(page, 'Edit').waitFor();
  await captureConsolePage(page, 'asset');
  await getButton(page, 'Edit').click();
  await getField(page, 'Tag').fill('P-99');
  await captureConsolePage(page, 'asset-edit');
});

test('users', async ({ consolePage: page }) => {
  await openSection(page, 'Users');
  await captureConsolePage(page, 'users');
  await getButton(page, 'Add user').click();
  await clickDialogButton(page, 'Add user');
  await captureConsolePage(page, 'user-add-errors');
  await clickDialogButton(page, 'Cancel');
  await selectUserAction(page, OPERATOR.display_name, 'Deactivate');
  await captureConsolePage(page, 'user-deactivate');
});

test('settings and audit log', async ({ consolePage: page }) => {
  await openSection(page, 'Settings');
  await captureConsolePage(page, 'settings');
  await openSection(page, 'Audit log');
  await captureConsolePage(page, 'audit-log');
});

test('a site without data', async ({ page, runSql }) => {
  await runSql(`update users set role = 'supervisor' where email = $1`, [
    OTHER_SITE_OPERATOR.email,
  ]);
  await page.goto('/console/');
  await submitSignIn(page, OTHER_SITE_OPERATOR);
  for (const section of SECTIONS_WITH_EMPTY_STATE) {
    await openSection(page, section);
    await captureConsolePage(page, `empty-${section.toLowerCase()}`);
  }
});

test('a site whose phones have not synced', async ({ consolePage: page, runSql }) => {
  await runSql('update users set last_sync_at = null');
  await runSql(`update users set deactivated_at = now() where role = 'operator'`);
  await page.reload();
  await page.getByRole('link', { name: 'Add operators' }).waitFor();
  await captureConsolePage(page, 'overview-getting-started');
});

test('pages that cannot be shown', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED|status of 404/);
  await page.goto('/console/missing');
  await captureConsolePage(page, 'page-not-found');
  await page.goto(`/console/procedures/${crypto.randomUUID()}`);
  await expect(page.getByRole('main')).toContainText(/not found/i);
  await captureConsolePage(page, 'procedure-not-found');
  await page.route('**/api/users*', (route) => route.abort());
  await openSection(page, 'Users');
  await getButton(page, 'Try again').waitFor();
  await captureConsolePage(page, 'users-error');
});
