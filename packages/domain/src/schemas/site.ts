import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

/** The UTC offset that applies from `starts_at` until the next period starts. */
const utcOffsetPeriodSchema = z.object({
  starts_at: timestampSchema,
  offset_minutes: z.int(),
});
export type UtcOffsetPeriod = z.infer<typeof utcOffsetPeriodSchema>;

export const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  time_zone: z.string(),
  /** In ascending order. Computed by the server because Hermes lacks time zone support. */
  utc_offset_periods: z.array(utcOffsetPeriodSchema).min(1),
});
export type Site = z.infer<typeof siteSchema>;
