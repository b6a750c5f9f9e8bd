import { z } from 'zod';

import { nameSchema } from '../schemas/primitives';
import { credentialsSchema } from '../schemas/session';
import { newPasswordSchema } from './users';

/** A bare UTC offset is refused: it has no daylight saving rules. */
function isNamedTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const timeZoneSchema = nameSchema.refine(
  isNamedTimeZone,
  'Choose a time zone such as Europe/Berlin.',
);

export const siteInputSchema = z.object({
  name: nameSchema.min(1, 'Enter the site’s name.'),
  time_zone: timeZoneSchema,
});

/** An omitted field keeps its stored value, so a stale form cannot revert it. */
export const siteUpdateSchema = siteInputSchema
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Expected name or time_zone');
export type SiteUpdate = z.infer<typeof siteUpdateSchema>;

export const passwordChangeSchema = z.object({
  current_password: credentialsSchema.shape.password,
  new_password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
