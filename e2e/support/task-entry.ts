import { expect } from '@playwright/test';

import type { Phone } from './phone';

export const PUMP_INLET_NODE = {
  procedureTitle: 'Pump round',
  nodeTitle: 'P-12 inlet',
  tagCode: 'P-12',
};
export const PUMP_MOTOR_NODE = { ...PUMP_INLET_NODE, nodeTitle: 'P-12 motor', tagCode: 'M-12' };
export const EYEWASH_NODE = {
  procedureTitle: 'Eyewash station check',
  nodeTitle: 'Eyewash',
  tagCode: 'EW-1',
};

export async function selectAnswer(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

/** Adds a note from the instructions that a blocked Next shows, and returns to Task entry. */
export async function addRequiredNote(phone: Phone, text: string): Promise<void> {
  await phone.tap('Add note to continue');
  await phone.getField('What did you find?').fill(text);
  await phone.tap('Save note');
  await phone.getButton('Next').waitFor();
}

/** Leaves Task entry, uploads everything, and returns to the task that was open. */
export async function syncAndResume(
  phone: Phone,
  { procedureTitle }: { procedureTitle: string },
): Promise<void> {
  await phone.tap('Back');
  await phone.getButton('Summary').waitFor();
  await phone.tap('Back');
  await phone.openTab('Sync');
  await phone.tap('Sync now');
  await expect(phone.getText(/^Everything is sent/)).toBeVisible();
  await phone.openTab('Procedures');
  await phone.tap(`Resume ${procedureTitle}`);
}
