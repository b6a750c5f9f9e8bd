import { z } from 'zod';

import { userSchema } from '../schemas/session';
import { siteSchema } from '../schemas/site';

export const consoleSessionSchema = z.object({
  user: userSchema,
  site: siteSchema.pick({ id: true, name: true, time_zone: true }),
});
export type ConsoleSession = z.infer<typeof consoleSessionSchema>;
