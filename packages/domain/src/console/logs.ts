import { z } from 'zod';

import { remoteLogSchema } from '../schemas/downloads';
import { idSchema } from '../schemas/primitives';
import { logCategorySchema } from '../schemas/uploads';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';
import {
  assetReferenceSchema,
  dateRangeSchema,
  photoSetSchema,
  reviewNoteSchema,
  uploadedRecordSchema,
} from './review';

export const logFilterSchema = dateRangeSchema.extend({
  search: searchSchema,
  category: logCategorySchema.optional(),
  user_id: idSchema.optional(),
});
export type LogFilter = z.infer<typeof logFilterSchema>;

export const logListQuerySchema = pageQuerySchema.extend(logFilterSchema.shape);

export const reviewLogSchema = remoteLogSchema.extend({
  ...uploadedRecordSchema.shape,
  ...photoSetSchema.shape,
  asset: assetReferenceSchema.nullable(),
  notes: z.array(reviewNoteSchema),
  /** The text of the entry that this one corrects, once it has arrived. */
  original_text: z.string().nullable(),
  /** The text of the latest entry that corrects this one. */
  correction_text: z.string().nullable(),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;
export const logPageSchema = createPageSchema(reviewLogSchema);
