import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './primitives';

const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 256;

export const roleSchema = z.enum(['operator', 'supervisor']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  display_name: z.string(),
  site_id: idSchema,
  role: roleSchema,
});
export type User = z.infer<typeof userSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: createTextSchema(MAX_PASSWORD_LENGTH).min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({
  token: z.string().min(1),
  expires_at: timestampSchema,
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const healthSchema = z.object({ service: z.literal('gaugewalk'), server_id: idSchema });
export type Health = z.infer<typeof healthSchema>;

/** `message` is in the user's words; `details` names the parameters and values. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
