import { z } from 'zod';

import { MAX_TASKS_PER_NODE } from '../constants';
import { textSchema } from '../schemas/primitives';
import { nodeUnlockSchema } from '../schemas/uploads';
import { createPageSchema, pageQuerySchema } from './paging';
import {
  dateRangeSchema,
  describedResultSchema,
  linkedWorkOrderSchema,
  reviewNoteSchema,
  uploadedRecordSchema,
} from './review';
import { trendPointSchema } from './trends';

export const exceptionFilterSchema = dateRangeSchema.extend({
  status: z.enum(['open', 'acknowledged', 'all']).default('open'),
  kind: z.enum(['out_of_limit', 'skipped']).optional(),
});
export type ExceptionFilter = z.infer<typeof exceptionFilterSchema>;

export const exceptionListQuerySchema = pageQuerySchema.extend(exceptionFilterSchema.shape);
export const exceptionPageSchema = createPageSchema(describedResultSchema);

const resultRevisionSchema = uploadedRecordSchema.pick({ id: true, revision: true });

export const exceptionDetailSchema = describedResultSchema.extend({
  notes: z.array(reviewNoteSchema),
  /** Null until the run arrives. */
  unlock: nodeUnlockSchema.nullable(),
  /** The task's results around this one, oldest first. */
  points: z.array(trendPointSchema),
  work_orders: z.array(linkedWorkOrderSchema),
  /** For a skipped result: the other unacknowledged skips of its node in the same run. */
  other_skips: z.array(resultRevisionSchema.extend({ prompt: z.string() })),
});
export type ExceptionDetail = z.infer<typeof exceptionDetailSchema>;

export const acknowledgementInputSchema = z.object({
  /** Each result with the revision that the supervisor saw. */
  results: z.array(resultRevisionSchema).min(1).max(MAX_TASKS_PER_NODE),
  comment: textSchema.trim(),
});
export type AcknowledgementInput = z.infer<typeof acknowledgementInputSchema>;
