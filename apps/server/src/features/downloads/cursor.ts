import { idSchema, timestampSchema } from '@gaugewalk/domain';
import { z } from 'zod';

const positionSchema = z.object({ id: idSchema, changed_at: timestampSchema.optional() });

/** The last key of the previous page. */
export type Position = z.infer<typeof positionSchema>;

/** A cursor holds the whole state of a download, so any process can continue it at any time. */
export const cursorSchema = z.object({
  since: timestampSchema.optional(),
  next_since: timestampSchema,
  position: positionSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;
