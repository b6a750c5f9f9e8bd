import { z } from 'zod';

import { countSchema, idSchema } from '../schemas/primitives';
import { createPageSchema } from './paging';
import {
  assetReferenceSchema,
  procedureReferenceSchema,
  reviewResultSchema,
  taskDescriptionSchema,
} from './review';

/** The drift check reads the tasks of this many procedures per page. */
export const DRIFT_PROCEDURES_PER_PAGE = 20;

export const trendPointSchema = reviewResultSchema.pick({
  id: true,
  value: true,
  out_of_limit: true,
  recorded_at: true,
});
export type TrendPoint = z.infer<typeof trendPointSchema>;

const driftSchema = z.object({
  limit: z.enum(['min', 'max']),
  limitValue: z.number(),
  readingCount: countSchema,
  roundsToLimit: countSchema,
});

const trendSchema = z.object({
  task_id: idSchema,
  task: taskDescriptionSchema,
  node_title: z.string(),
  asset: assetReferenceSchema,
  procedure: procedureReferenceSchema,
  /** Oldest first. */
  points: z.array(trendPointSchema),
  drift: driftSchema.nullable(),
});
export type Trend = z.infer<typeof trendSchema>;

export const trendPageSchema = createPageSchema(trendSchema);
