import { z } from 'zod';

import { remoteRunSchema } from '../schemas/downloads';
import { countSchema, timestampSchema } from '../schemas/primitives';
import { reviewLogSchema } from './logs';
import { describedResultSchema, procedureReferenceSchema, reviewNoteSchema } from './review';
import { workOrderListItemSchema } from './work-orders';

/** `items` holds the first of `total_count` entries. */
export interface HandoverSection<Item> {
  items: Item[];
  total_count: number;
}

function createSectionSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; total_count: typeof countSchema }> {
  return z.object({ items: z.array(itemSchema), total_count: countSchema });
}

export const handoverReportSchema = z.object({
  since: timestampSchema,
  generated_at: timestampSchema,
  last_sync_at: timestampSchema.nullable(),
  out_of_limit_readings: createSectionSchema(
    describedResultSchema.extend({ notes: z.array(reviewNoteSchema) }),
  ),
  skipped_nodes: createSectionSchema(
    z.object({
      result: describedResultSchema,
      skipped_count: countSchema,
      task_count: countSchema,
      reason: z.string(),
    }),
  ),
  unfinished_runs: createSectionSchema(
    z.object({ procedure: procedureReferenceSchema, run: remoteRunSchema }),
  ),
  missed_rounds: createSectionSchema(
    z.object({ procedure: procedureReferenceSchema, due_at: timestampSchema }),
  ),
  work_orders: createSectionSchema(workOrderListItemSchema),
  logs: createSectionSchema(reviewLogSchema),
});
export type HandoverReport = z.infer<typeof handoverReportSchema>;
