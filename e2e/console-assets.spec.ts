import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, test } from './support';
import { downloadFile, selectPageAction } from './support/console';

async function fillNewAsset(page: Page, name: string, tagCode: string): Promise<void> {
  await page.getByRole('button', { name: 'Add asset' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Tag', { exact: true }).fill(tagCode);
}

async function addAttribute(
  page: Page,
  rowNumber: number,
  name: string,
  value: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Add attribute' }).click();
  await page.getByLabel(`Attribute ${rowNumber} name`).fill(name);
  await page.getByLabel(`Attribute ${rowNumber} value`).fill(value);
}

async function submitNewAsset(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Add asset' }).click();
}

async function openAsset(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await page.waitForURL(/search=/);
  await page.getByRole('link', { name }).click();
}

test.beforeEach(({ consolePage }) => consolePage.goto('/console/assets'));

test('an added asset shows its attributes on its page', async ({ page }) => {
  await fillNewAsset(page, 'Spare pump', 'SP-1');
  await addAttribute(page, 1, 'Maker', 'Müller <b>');
  await submitNewAsset(page);

  await openAsset(page, 'Spare pump');

  await expect(page.getByText('Müller <b>')).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('a tag in use in another case is reported beside its field', async ({
  page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 409/);
  await fillNewAsset(page, 'Spare pump', 'p-12');

  await submitNewAsset(page);

  await expect(page.getByLabel('Tag', { exact: true })).toHaveAccessibleDescription(
    /already has this tag/,
  );
});

test('a repeated attribute name is reported beside its field', async ({ page }) => {
  await fillNewAsset(page, 'Spare pump', 'SP-1');
  await addAttribute(page, 1, 'Maker', 'A');
  await addAttribute(page, 2, 'maker', 'B');

  await submitNewAsset(page);

  await expect(page.getByLabel('Attribute 2 name')).toHaveAccessibleDescription(/already used/);
});

test('closing a form with input asks first, and can keep the input', async ({ page }) => {
  await fillNewAsset(page, 'Spare pump', 'SP-1');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Spare pump');
});

test('"Show more" appends the next page', async ({ page, runSql }) => {
  await runSql(`
    insert into assets (site_id, tag_code, normalized_tag_code, name, type, location)
    select sites.id, 'Z-' || number, 'z-' || number, 'Paged valve', '', ''
    from sites, generate_series(1, 60) as number`);
  await page.goto('/console/assets?search=paged');

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('link', { name: 'Paged valve' })).toHaveCount(60);
});

test('clearing a search without matches empties the search field', async ({ page }) => {
  await page.getByRole('searchbox').fill('no such asset');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('changing a tag names the procedures that will be published again', async ({ page }) => {
  await openAsset(page, 'Feed pump 12');
  await page.getByRole('button', { name: 'Edit' }).click();

  await page.getByLabel('Tag', { exact: true }).fill('P-99');

  await expect(page.getByRole('dialog')).toContainText(/publishes a new version of .*PR-101/);
});

test('saving an asset that someone else has changed is refused, and shows their change', async ({
  page,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 409/);
  await openAsset(page, 'Feed pump 12');
  await page.getByRole('button', { name: 'Edit' }).click();
  await runSql(`update assets set location = 'North yard' where tag_code = 'P-12'`);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText('Someone else has just changed this asset');
  await expect(page.getByText('North yard').first()).toBeVisible();
});

test('retiring an asset that a procedure visits says what to do first', async ({ page }) => {
  await openAsset(page, 'Feed pump 12');

  await selectPageAction(page, 'Retire');

  await expect(page.getByRole('dialog', { name: 'still in use' })).toContainText('PR-101');
});

test('an unused asset can be retired and restored', async ({ page }) => {
  await fillNewAsset(page, 'Spare pump', 'SP-1');
  await submitNewAsset(page);
  await openAsset(page, 'Spare pump');
  await selectPageAction(page, 'Retire');
  await page.getByRole('button', { name: 'Retire asset' }).click();

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('This asset is retired')).toBeHidden();
});

test('"QR labels" downloads a PDF', async ({ page }) => {
  const content = await downloadFile(page, 'QR labels');

  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});
