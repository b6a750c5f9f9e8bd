import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { openNode, typeReading } from './rounds';
import { EYEWASH_NODE, selectAnswer } from './task-entry';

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

/** Records two results of the eyewash check, the reading `21.5` first, and opens Sync. */
export async function recordEyewashCheck(phone: Phone): Promise<void> {
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '21.5');
  await phone.tap('Next');
  await selectAnswer(phone, 'Yes');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Sync');
}

/** The statement that makes the server fail to store the reading of `recordEyewashCheck`. */
export const REJECT_READING_SQL = `alter table results add constraint rejected_reading check (value <> '21.5') not valid`;

export const STORAGE_FULL_RESPONSE = {
  status: 507,
  json: { code: 'storage_full', message: 'Storage is full.' },
};
