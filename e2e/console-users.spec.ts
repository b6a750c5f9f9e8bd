import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, OPERATOR, SUPERVISOR, test } from './support';
import { addOperator, clickDialogButton, getField, selectUserAction } from './support/console';

const NEW_PASSWORD = 'another-test-passphrase';

function addUser(page: Page, email: string): Promise<void> {
  return addOperator(page, 'Relief operator', { email, password: NEW_PASSWORD });
}

async function getLoginStatus(page: Page, email: string, password: string): Promise<number> {
  return (await page.request.post('/auth/login', { data: { email, password } })).status();
}

test.beforeEach(({ consolePage }) => consolePage.goto('/console/users'));

test('an added operator is listed and can sign in', async ({ page }) => {
  await addUser(page, 'relief@example.com');

  await expect(page.getByRole('row', { name: 'Relief operator' })).toContainText('Never');
  expect(await getLoginStatus(page, 'relief@example.com', NEW_PASSWORD)).toBe(200);
});

test('an email that is in use is reported beside its field', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 409/);

  await addUser(page, OPERATOR.email);

  await expect(page.getByLabel('Email', { exact: true })).toHaveAccessibleDescription(
    /already uses this email/,
  );
  await expectNoSeriousViolations(page);
});

test('a change of role shows in the audit log with before and after', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Edit');
  await page.getByLabel('Role').selectOption('Supervisor');
  await clickDialogButton(page, 'Save');

  await page.getByRole('link', { name: 'Audit log' }).click();

  const row = page.getByRole('row', { name: `Edited user ${OPERATOR.display_name}` });
  await expect(row).toContainText('Role: Operator changed to Supervisor');
  await expectNoSeriousViolations(page);
});

test('renaming a user keeps the role that someone else has set meanwhile', async ({
  page,
  runSql,
}) => {
  await selectUserAction(page, OPERATOR.display_name, 'Edit');
  await runSql(`update users set role = 'supervisor' where email = $1`, [OPERATOR.email]);
  await getField(page, 'Name').fill('Shift lead');

  await clickDialogButton(page, 'Save');

  await expect(page.getByRole('row', { name: 'Shift lead' })).toContainText('Supervisor');
});

test('saving an unchanged user closes the dialog', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Edit');

  await clickDialogButton(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the only supervisor cannot become an operator', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 409/);
  await selectUserAction(page, SUPERVISOR.display_name, 'Edit');
  await page.getByLabel('Role').selectOption('Operator');

  await clickDialogButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The site needs an active supervisor');
});

test('a reset password works for sign-in', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Reset password');
  await page.getByLabel('New password').fill(NEW_PASSWORD);

  await clickDialogButton(page, 'Reset password');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getLoginStatus(page, OPERATOR.email, NEW_PASSWORD)).toBe(200);
});

test('deactivating first warns about unsynced work', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Deactivate');

  await expect(page.getByRole('dialog')).toContainText('unsynced work will stay on their phone');
});

test('a deactivated user can be reactivated from the deactivated list', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Deactivate');
  await clickDialogButton(page, 'Deactivate');
  await page.getByRole('radio', { name: 'Deactivated' }).click();

  await selectUserAction(page, OPERATOR.display_name, 'Reactivate');

  await expect(page.getByText('No deactivated users')).toBeVisible();
});

test('closing a dialog returns focus to the menu that opened it', async ({ page }) => {
  await selectUserAction(page, OPERATOR.display_name, 'Edit');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(
    page.getByRole('button', { name: `Actions for ${OPERATOR.display_name}` }),
  ).toBeFocused();
});
