import { OPERATOR, SUPERVISOR, test } from '../support';
import {
  clickDialogButton,
  getButton,
  getField,
  openSection,
  selectPageAction,
  selectUserAction,
} from '../support/console';
import { captureConsolePage } from './capture';

test('assets', async ({ consolePage: page }) => {
  await page.goto('/console/assets?search=pump');
  await captureConsolePage(page, 'assets');
  await page.getByRole('link', { name: 'Feed pump 12' }).click();
  await getButton(page, 'Edit').waitFor();
  await captureConsolePage(page, 'asset');
  await page
    .getByRole('img', { name: /^Trend/ })
    .first()
    .hover();
  await captureConsolePage(page, 'asset-trend-tooltip');
  await selectPageAction(page, 'Retire');
  await captureConsolePage(page, 'asset-in-use');
  await page.keyboard.press('Escape');
  await getButton(page, 'Edit').click();
  await getField(page, 'Tag').fill('P-99');
  await captureConsolePage(page, 'asset-edit');
});

test('a new asset', async ({ consolePage: page }) => {
  await page.goto('/console/assets?search=spare');
  await getButton(page, 'Add asset').click();
  await getField(page, 'Name').fill('Spare pump');
  await clickDialogButton(page, 'Add asset');
  await captureConsolePage(page, 'asset-add-errors');
  await clickDialogButton(page, 'Cancel');
  await captureConsolePage(page, 'form-discard');
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Tag').fill('SP-1');
  await clickDialogButton(page, 'Add asset');
  await page.getByRole('link', { name: 'Spare pump' }).click();
  await selectPageAction(page, 'Retire');
  await captureConsolePage(page, 'asset-retire');
  await clickDialogButton(page, 'Retire asset');
  await getButton(page, 'Restore').waitFor();
  await captureConsolePage(page, 'asset-retired');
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
  await clickDialogButton(page, 'Cancel');
  await getButton(page, `Actions for ${OPERATOR.display_name}`).click();
  await captureConsolePage(page, 'user-menu');
  await page.getByRole('menuitem', { name: 'Reset password' }).click();
  await captureConsolePage(page, 'user-reset-password');
});

test('a refused change of role', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 409/);
  await openSection(page, 'Users');
  await selectUserAction(page, SUPERVISOR.display_name, 'Edit');
  await getField(page, 'Role').selectOption('Operator');
  await clickDialogButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'user-edit-refused');
});

test('settings and audit log', async ({ consolePage: page }) => {
  await openSection(page, 'Settings');
  await captureConsolePage(page, 'settings');
  await getField(page, 'Site name').fill('Riverside works');
  await getField(page, 'Time zone').selectOption('America/New_York');
  await getButton(page, 'Change password').click();
  await captureConsolePage(page, 'settings-edited');
  await getButton(page, 'Save site').click();
  await page.getByText('Site saved', { exact: true }).waitFor();
  await openSection(page, 'Audit log');
  await captureConsolePage(page, 'audit-log');
});
