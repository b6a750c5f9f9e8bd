import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Takes `shotCount` photos in the open camera, for a form that has none yet. */
export async function pressShutter(phone: Phone, shotCount: number): Promise<void> {
  for (let photoCount = 1; photoCount <= shotCount; photoCount += 1) {
    // The delay keeps the press outside the repeated-tap window of the previous one.
    await phone.getButton('Shutter').click({ delay: 400 });
    await expect(phone.getText(`${photoCount} of 5 photos`)).toBeVisible();
  }
}

export async function takePhotos(phone: Phone, shotCount: number): Promise<void> {
  await phone.tap('Take photo');
  await pressShutter(phone, shotCount);
  await phone.tap('Done');
}

export async function selectPriority(phone: Phone, priority: string): Promise<void> {
  await phone.tap(/^Priority: /);
  await phone.page.getByRole('radio', { name: priority, exact: true }).click();
}

/** Opens a blank form from the Requests tab and fills it for Feed pump 12. */
export async function fillRequest(phone: Phone, title: string, priority = 'High'): Promise<void> {
  await phone.openTab('Requests');
  await phone.tap('New request');
  await phone.tap('Asset: Choose');
  await phone.getField('Search assets').fill('Feed pump 12');
  await phone.page.getByRole('dialog').getByText('Feed pump 12', { exact: true }).click();
  await phone.getField('Title').fill(title);
  await selectPriority(phone, priority);
}
