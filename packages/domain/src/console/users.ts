import { z } from 'zod';

import { createTextSchema, nameSchema, timestampSchema } from '../schemas/primitives';
import {
  emailSchema,
  MAX_PASSWORD_LENGTH,
  type Role,
  roleSchema,
  userSchema,
} from '../schemas/session';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';

export const MIN_PASSWORD_LENGTH = 10;

export const ROLE_LABELS: Record<Role, string> = { operator: 'Operator', supervisor: 'Supervisor' };

export const newPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const userProfileSchema = z.object({
  display_name: nameSchema.min(1, 'Enter a name.'),
  email: z
    .string()
    .trim()
    .regex(z.regexes.unicodeEmail, 'Enter an email such as name@example.com.')
    .pipe(emailSchema),
  role: roleSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** An omitted field keeps its stored value, so a stale form cannot revert it. */
export const userUpdateSchema = userProfileSchema
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Expected display_name, email or role');
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const passwordResetSchema = z.object({ password: newPasswordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const userInputSchema = userProfileSchema.extend(passwordResetSchema.shape);
export type UserInput = z.infer<typeof userInputSchema>;

const userListItemSchema = userSchema.extend({
  deactivated_at: timestampSchema.nullable(),
  last_sync_at: timestampSchema.nullable(),
});
export type UserListItem = z.infer<typeof userListItemSchema>;

export const userListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: z.enum(['active', 'deactivated', 'all']).default('active'),
});
export type UserListQuery = z.infer<typeof userListQuerySchema>;

export const userPageSchema = createPageSchema(userListItemSchema);
