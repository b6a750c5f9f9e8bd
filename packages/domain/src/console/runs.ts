import { z } from 'zod';

import { remoteRunSchema } from '../schemas/downloads';
import { countSchema, idSchema, timestampSchema } from '../schemas/primitives';
import { procedureSchema } from '../schemas/procedure';
import { nodeUnlockSchema } from '../schemas/uploads';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';
import {
  dateRangeSchema,
  linkedWorkOrderSchema,
  procedureReferenceSchema,
  reviewNoteSchema,
  reviewResultSchema,
} from './review';

/** `awaited` is a run of which only results have arrived. */
const runStatusSchema = z.enum(['in_progress', 'completed', 'abandoned', 'awaited']);
export type RunStatus = z.infer<typeof runStatusSchema>;

export const runFilterSchema = dateRangeSchema.extend({
  /** Matches the procedure's code and title. */
  search: searchSchema,
  status: runStatusSchema.optional(),
  user_id: idSchema.optional(),
});
export type RunFilter = z.infer<typeof runFilterSchema>;

export const runListQuerySchema = pageQuerySchema.extend(runFilterSchema.shape);

/** An awaited run starts at its first result, and has no unlocks and a `result_count` of 0. */
const runHeaderSchema = remoteRunSchema.extend({
  status: runStatusSchema,
  clock_wrong: z.boolean(),
  received_at: timestampSchema,
  node_unlocks: z.array(nodeUnlockSchema),
});
export type RunHeader = z.infer<typeof runHeaderSchema>;

const runListItemSchema = runHeaderSchema.omit({ node_unlocks: true }).extend({
  procedure: procedureReferenceSchema,
  manual_unlock_count: countSchema,
  received_count: countSchema,
  done_count: countSchema,
  out_of_limit_count: countSchema,
  skipped_count: countSchema,
});
export type RunListItem = z.infer<typeof runListItemSchema>;
export const runPageSchema = createPageSchema(runListItemSchema);

const runResultSchema = reviewResultSchema.extend({ notes: z.array(reviewNoteSchema) });
export type RunResult = z.infer<typeof runResultSchema>;

const changeSchema = z.object({
  id: z.int(),
  action: z.enum(['replaced', 'deleted']),
  changed_at: timestampSchema,
});

/** An edit or deletion that reached the server, with the content from before it. */
export const runChangeSchema = z.discriminatedUnion('record_type', [
  changeSchema.extend({
    record_type: z.literal('task_result'),
    old_content: reviewResultSchema.pick({ id: true, task_id: true, value: true, skipped: true }),
  }),
  changeSchema.extend({
    record_type: z.literal('note'),
    old_content: z.object({ parent_id: idSchema, text: z.string() }),
  }),
]);
export type RunChange = z.infer<typeof runChangeSchema>;

export const runDetailSchema = runHeaderSchema.extend({
  /** The version that the run used. */
  procedure: procedureSchema,
  /** Oldest first, corrected and not applicable ones included. */
  results: z.array(runResultSchema),
  changes: z.array(runChangeSchema),
  work_orders: z.array(linkedWorkOrderSchema),
});
export type RunDetail = z.infer<typeof runDetailSchema>;
