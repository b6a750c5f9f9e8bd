import { z } from 'zod';

import { idSchema, nameSchema } from '../schemas/primitives';

const MAX_CURSOR_LENGTH = 2000;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the following page, or null on the last page. */
  next_cursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(MAX_CURSOR_LENGTH).optional() });
export const searchSchema = nameSchema.default('');
export const idParamsSchema = z.object({ id: idSchema });

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}
