import { MAX_IMPORT_BYTES } from '@gaugewalk/domain/console/import';
import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import {
  addDependentTask,
  addReading,
  createNightRound,
  openSecondEditor,
  setDailySchedule,
  SUCTION_PRESSURE,
  waitUntilSaved,
} from '../support/authoring';
import {
  clickDialogButton,
  getButton,
  getField,
  openSection,
  selectPageAction,
  selectSpreadsheet,
} from '../support/console';
import { captureConsolePage } from './capture';

const PROCEDURE_CSV = `Procedure code,Procedure title,Schedule times,Asset tag,Asset name,Task,Type,Unit,Min,Max,Show when task,Show when answer,Owner
PR-700,Chiller round,06:00 | 18:00,CH-7,Chiller 7,Is the chiller running?,Yes/no,,,,,,Utilities
,,,,,Read the supply temperature,Number,°C,5,9,Is the chiller running?,Yes,`;

async function openPumpRound(page: Page): Promise<void> {
  await openSection(page, 'Procedures');
  await page.getByRole('link', { name: 'Pump round' }).click();
  await page.getByRole('heading', { name: 'Versions' }).waitFor();
}

async function createSavedDraft(page: Page): Promise<void> {
  await createNightRound(page);
  await addReading(page, SUCTION_PRESSURE);
  await waitUntilSaved(page);
}

test('procedures and their versions', async ({ consolePage: page }) => {
  await openSection(page, 'Procedures');
  await captureConsolePage(page, 'procedures');
  await openPumpRound(page);
  await captureConsolePage(page, 'procedure');
  await selectPageAction(page, 'Retire');
  await captureConsolePage(page, 'procedure-retire');
  await clickDialogButton(page, 'Retire');
  await page.getByText('This procedure is retired').waitFor();
  await captureConsolePage(page, 'procedure-retired');
  await getButton(page, 'Restore').click();
  await captureConsolePage(page, 'procedure-restore');
  await clickDialogButton(page, 'Cancel');
  await page.getByRole('link', { name: /^Version 2/ }).click();
  await page.getByText('You are reading version 2').waitFor();
  await captureConsolePage(page, 'procedure-earlier-version');
});

test('editing and publishing', async ({ consolePage: page }) => {
  await openPumpRound(page);
  await page.getByRole('link', { name: 'Edit' }).click();
  await getButton(page, /P-12 inlet/).click();
  await captureConsolePage(page, 'editor-node');
  await getButton(page, 'Publish').click();
  await captureConsolePage(page, 'editor-nothing-to-publish');
  await page.keyboard.press('Escape');
  await getButton(page, /^Read the suction pressure/).click();
  await getField(page, 'Unit').fill('bar');
  await getField(page, 'Maximum').fill('3.5');
  await captureConsolePage(page, 'editor-invalid-task');
  await getButton(page, 'Publish').click();
  await captureConsolePage(page, 'editor-problems');
  await page.keyboard.press('Escape');
  await getField(page, 'Minimum').fill('0.7');
  await waitUntilSaved(page);
  await getButton(page, 'Publish').click();
  await captureConsolePage(page, 'editor-publish');
  await page.keyboard.press('Escape');
  await getButton(page, /^Details and schedule/).click();
  await captureConsolePage(page, 'editor-schedule');
  await page.getByRole('link', { name: 'Current version' }).click();
  await page.getByText('There is an unpublished draft').waitFor();
  await captureConsolePage(page, 'procedure-with-draft');
});

test('an empty draft', async ({ consolePage: page }) => {
  await openSection(page, 'Procedures');
  await getButton(page, 'New procedure').click();
  await getField(page, 'Code').fill('PR-700');
  await getField(page, 'Title').fill('Chiller round');
  await captureConsolePage(page, 'procedure-new');
  await clickDialogButton(page, 'Create draft');
  await getButton(page, 'Add node').waitFor();
  await captureConsolePage(page, 'editor-empty');
});

test('deleting from a draft', async ({ consolePage: page }) => {
  await createSavedDraft(page);
  for (const [buttonName, name] of [
    ['Delete task', 'editor-delete-task'],
    ['Delete node', 'editor-delete-node'],
    ['Discard draft', 'editor-discard'],
  ] as const) {
    await getButton(page, buttonName).click();
    await captureConsolePage(page, name);
    await clickDialogButton(page, 'Cancel');
  }
});

test('a draft that cannot be saved', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await createSavedDraft(page);
  await page.route('**/draft', (route) => route.abort());
  await getField(page, 'Maximum').fill('45');
  await page.getByText('Your latest changes are not saved').waitFor();
  await captureConsolePage(page, 'editor-save-error');
  await page.getByRole('main').getByRole('link', { name: 'Procedures' }).click();
  await captureConsolePage(page, 'editor-leave');
});

test('a draft that someone else discarded', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 404/);
  await createSavedDraft(page);
  const secondPage = await openSecondEditor(page);
  await getButton(page, 'Discard draft').click();
  await clickDialogButton(page, 'Discard draft');
  await page.waitForURL('**/procedures');
  await getField(secondPage, 'Maximum').fill('45');
  await getButton(secondPage, 'Save as a new draft').waitFor();
  await captureConsolePage(secondPage, 'editor-discarded');
});

test('a new procedure', async ({ consolePage: page }) => {
  await createNightRound(page);
  await captureConsolePage(page, 'editor-empty-node');
  await getField(page, 'Asset').click();
  await captureConsolePage(page, 'editor-asset-picker');
  await page.keyboard.press('Escape');
  await addReading(page, SUCTION_PRESSURE);
  await addDependentTask(page);
  await captureConsolePage(page, 'editor-condition');
  await setDailySchedule(page, '22:00');
  await getButton(page, 'Publish').click();
  await captureConsolePage(page, 'editor-first-publish');
});

test('two editors of one draft', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 409/);
  await createSavedDraft(page);
  const secondPage = await openSecondEditor(page);
  await getField(page, 'Minimum').fill('15');
  await waitUntilSaved(page);
  await getField(secondPage, 'Maximum').fill('45');
  await getButton(secondPage, 'Keep both').waitFor();
  await captureConsolePage(secondPage, 'editor-conflict');
  await secondPage.keyboard.press('Escape');
  await captureConsolePage(secondPage, 'editor-conflict-banner');
});

test('importing assets', async ({ consolePage: page }) => {
  await page.goto('/console/assets/import');
  await captureConsolePage(page, 'import-assets');
  await selectSpreadsheet(page, 'Tag,Name\nX-1,Fan\nX-2,\nx-1,Second fan');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureConsolePage(page, 'import-errors');
  await selectSpreadsheet(page, 'Tag,Name,Maker\nCH-7,Chiller 7,Acme\nP-12,Main feed pump,Acme');
  await expect(page.getByText('Ready to import')).toBeVisible();
  await captureConsolePage(page, 'import-assets-preview');
  await selectSpreadsheet(page, 'Tag,Name\nP-12,Feed pump 12');
  await page.getByText('Your assets already match this file').waitFor();
  await captureConsolePage(page, 'import-assets-unchanged');
  await selectSpreadsheet(page, Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'import-too-large');
});

test('importing a procedure', async ({ consolePage: page }) => {
  await page.goto('/console/procedures/import');
  await captureConsolePage(page, 'import-procedure');
  await selectSpreadsheet(page, PROCEDURE_CSV);
  await getButton(page, 'Import as draft').waitFor();
  await captureConsolePage(page, 'import-procedure-preview');
  await getButton(page, 'Import as draft').click();
  await waitUntilSaved(page);
  await page.goto('/console/procedures/import');
  await selectSpreadsheet(page, PROCEDURE_CSV);
  await page.getByText('PR-700 already matches this file').waitFor();
  await captureConsolePage(page, 'import-procedure-unchanged');
  await selectSpreadsheet(page, PROCEDURE_CSV.replace(',5,9,', ',4,9,'));
  await getButton(page, 'Replace the draft').waitFor();
  await captureConsolePage(page, 'import-procedure-replace');
});
