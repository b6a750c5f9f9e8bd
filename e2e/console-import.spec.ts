import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, test } from './support';
import { downloadFile, selectSpreadsheet } from './support/console';

const PROCEDURE_CSV =
  'Procedure code;Procedure title;Asset tag;Asset name;Task;Min\nCOOLER-1;Cooler round;0012;Kühler;Pressure;-0,8';

async function importProcedure(page: Page, content: string | Buffer): Promise<void> {
  await selectSpreadsheet(page, content);
  await page.getByRole('button', { name: 'Import as draft' }).click();
  await expect(page.getByText('Draft saved')).toBeVisible();
}

test('previewed assets appear in the list after the import', async ({ consolePage: page }) => {
  await page.goto('/console/assets/import');
  await selectSpreadsheet(page, '\uFEFFtag;NAME\n0012;Kühler');
  await expect(page.getByText('1 new · 0 changed · 0 unchanged')).toBeVisible();

  await page.getByRole('button', { name: 'Import 1 asset' }).click();
  await page.getByRole('searchbox').fill('0012');

  await expect(page.getByRole('link', { name: 'Kühler' })).toBeVisible();
});

test('a file with errors lists them by row and column and cannot be imported', async ({
  consolePage: page,
}) => {
  await page.goto('/console/assets/import');

  await selectSpreadsheet(page, 'Tag,Name\nX-1,Fan\nX-2,');

  await expect(page.getByRole('cell')).toHaveText(['3', 'Name', 'Enter a name.']);
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('a file over 5 MB is refused', async ({ consolePage: page }) => {
  await page.goto('/console/assets/import');

  await selectSpreadsheet(page, Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
});

test('the downloaded Excel template imports and publishes', async ({ consolePage: page }) => {
  await page.goto('/console/procedures/import');
  const template = await downloadFile(page, 'Excel template');

  await importProcedure(page, template);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish version 1' }).click();

  await expect(page.getByText('shown when “Is the pump running?” is Yes')).toBeVisible();
});

test('a file for a procedure that has a draft says that it replaces the draft', async ({
  consolePage: page,
}) => {
  await page.goto('/console/procedures/import');
  await importProcedure(page, PROCEDURE_CSV);
  await page.goto('/console/procedures/import');

  await selectSpreadsheet(page, PROCEDURE_CSV.replace('-0,8', '-0,9'));

  await expect(page.getByText('has an unpublished draft of COOLER-1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Replace the draft' })).toBeVisible();
});

test('the preview has no serious accessibility violations', async ({ consolePage: page }) => {
  await page.goto('/console/procedures/import');

  await selectSpreadsheet(page, PROCEDURE_CSV);
  await expect(page.getByText('min −0.8')).toBeVisible();

  await expectNoSeriousViolations(page);
});
