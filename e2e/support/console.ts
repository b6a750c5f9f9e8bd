import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials } from './accounts';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

/** The selected exception or request. */
export function getDetails(page: Page): Locator {
  return page.getByRole('region', { name: 'Details' });
}

export async function clickDialogButton(page: Page, name: string): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
}

/** Follows a link of the sidebar. */
export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name }).first().click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function selectSpreadsheet(page: Page, content: string | Buffer): Promise<void> {
  await page
    .getByLabel('Spreadsheet')
    .setInputFiles({ name: 'plant.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Submits the Add user dialog of the open Users page. */
export async function addOperator(
  page: Page,
  name: string,
  credentials: Credentials,
): Promise<void> {
  await getButton(page, 'Add user').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(credentials.email);
  await page.getByLabel('Password').fill(credentials.password);
  await clickDialogButton(page, 'Add user');
}

/** Selects `action` in the menu of the open asset or procedure. */
export async function selectPageAction(page: Page, action: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name: action }).click();
}

export async function selectUserAction(page: Page, name: string, action: string): Promise<void> {
  await getButton(page, `Actions for ${name}`).click();
  await page.getByRole('menuitem', { name: action }).click();
}

/** Clicks the link `name` and returns the content of the file that it downloads. */
export async function downloadFile(page: Page, name: string): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name }).click();
  return readFile(await (await downloadPromise).path());
}

/** Refetches the page's queries, as a return to its tab does. */
export async function refetchQueries(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
}
