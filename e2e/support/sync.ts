import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Opens the Sync tab, taps Sync now, and waits for that pass to end. */
export async function syncNow(phone: Phone): Promise<void> {
  await phone.openTab('Sync');
  await phone.tap('Sync now');
  await expect(phone.getButton('Sync now')).toBeEnabled();
}

/** Writes a log from any tab, and returns to the Logs tab. */
export async function writeLog(phone: Phone, text: string, category?: string): Promise<void> {
  await phone.openTab('Logs');
  await phone.tap('New log');
  if (category) await phone.page.getByRole('radio', { name: category }).click();
  await phone.getField('What happened?').fill(text);
  await phone.tap('Save log');
  await phone.getButton('New log').waitFor();
}
