import { expect, type Page } from '@playwright/test';

import { getButton, getField, openSection } from './console';

export const NIGHT_ROUND_CODE = 'NIGHT-1';

/** The only node of the procedure that `createNightRound` starts. */
export const NIGHT_ROUND_NODE = {
  procedureTitle: 'Night round',
  nodeTitle: 'Feed pump 12',
  tagCode: 'P-12',
};

export const SUCTION_PRESSURE = { prompt: 'Suction pressure', unit: 'psi', min: '10', max: '50' };

/** Leaves the editor open on a new draft that has one node and no task. */
export async function createNightRound(page: Page): Promise<void> {
  await openSection(page, 'Procedures');
  await getButton(page, 'New procedure').click();
  await getField(page, 'Code').fill(NIGHT_ROUND_CODE);
  await getField(page, 'Title').fill(NIGHT_ROUND_NODE.procedureTitle);
  await getButton(page, 'Create draft').click();
  await getButton(page, 'Add node').click();
  await getField(page, 'Asset').click();
  await page.getByRole('searchbox').fill(NIGHT_ROUND_NODE.tagCode);
  await getButton(page.getByRole('dialog'), /^Feed pump 12 P-12/).click();
}

export async function addTask(page: Page, prompt: string, inputType: string): Promise<void> {
  await getButton(page, 'Add task').click();
  await getField(page, 'Prompt').fill(prompt);
  await page.getByRole('radio', { name: inputType }).click();
}

export async function addReading(page: Page, reading: typeof SUCTION_PRESSURE): Promise<void> {
  await addTask(page, reading.prompt, 'Number');
  await getField(page, 'Unit').fill(reading.unit);
  await getField(page, 'Minimum').fill(reading.min);
  await getField(page, 'Maximum').fill(reading.max);
}

/** Adds a pick-list that shows when `SUCTION_PRESSURE` is out of limit. */
export async function addDependentTask(page: Page): Promise<void> {
  await addTask(page, 'Strainer', 'Pick-list');
  await getField(page, 'Choice 1').fill('Clean');
  await getField(page, 'Choice 2').fill('Blocked');
  await getButton(page, 'Blocked').click();
  await getField(page, 'Show this task').selectOption('When “Suction pressure” is out of limit');
}

/** `time` is `HH:mm` in the site's time zone. */
export async function setDailySchedule(page: Page, time: string): Promise<void> {
  await getButton(page, /^Details and schedule/).click();
  await getField(page, 'This round is due at set times').check();
  await getField(page, 'Time 1').fill(time);
}

export async function waitUntilSaved(page: Page): Promise<void> {
  await expect(page.getByText('Draft saved')).toBeVisible();
}

export async function publishVersion(page: Page, version: number): Promise<void> {
  await getButton(page, 'Publish').click();
  await getButton(page, `Publish version ${version}`).click();
  await expect(page.getByRole('heading', { name: 'Versions' })).toBeVisible();
}

export async function openSuctionPressure(page: Page): Promise<void> {
  await getButton(page, /^Suction pressure/).click();
}

export async function openSecondEditor(page: Page): Promise<Page> {
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await openSuctionPressure(secondPage);
  return secondPage;
}
