import { idSchema, timestampSchema } from '@gaugewalk/domain';
import { z } from 'zod';

import { createApiError } from '../../errors';

const positionSchema = z.object({ id: idSchema, changed_at: timestampSchema.optional() });

/** The last key of the previous page. */
export type Position = z.infer<typeof positionSchema>;

/** A cursor holds the whole state of a download, so any process can continue it at any time. */
const cursorSchema = z.object({
  since: timestampSchema.optional(),
  next_since: timestampSchema,
  position: positionSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createApiError('invalid_request', 'cursor must be the next_cursor of a previous page');
  }
}
