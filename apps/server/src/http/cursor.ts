import type { z } from 'zod';

import { createApiError } from '../errors';

export function encodeCursor(content: object): string {
  return Buffer.from(JSON.stringify(content)).toString('base64url');
}

export function decodeCursor<Content>(schema: z.ZodType<Content>, cursor: string): Content {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createApiError('invalid_request', 'cursor must be the next_cursor of a previous page');
  }
}
