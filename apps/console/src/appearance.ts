import { z } from 'zod';

const STORAGE_KEY = 'gaugewalk.appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

export function readAppearance(): Appearance {
  return appearanceSchema.parse(localStorage.getItem(STORAGE_KEY));
}

export function saveAppearance(appearance: Appearance): void {
  localStorage.setItem(STORAGE_KEY, appearance);
  applyAppearance(appearance);
}

/** Applies the stored appearance, and again when another tab changes it. Print is always light. */
export function watchAppearance(): void {
  const applyStoredAppearance = (): void => applyAppearance(readAppearance());
  applyStoredAppearance();
  window.addEventListener('storage', applyStoredAppearance);
  window.addEventListener('beforeprint', () => applyAppearance('light'));
  window.addEventListener('afterprint', applyStoredAppearance);
}

/** The tokens follow the system unless <html> has the class `light` or `dark`. */
function applyAppearance(appearance: Appearance): void {
  document.documentElement.className = appearance;
}
