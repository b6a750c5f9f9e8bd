import { z } from 'zod';

import { countSchema, idSchema, timestampSchema, versionSchema } from './primitives';
import { logCategorySchema, prioritySchema } from './uploads';

export const pageQuerySchema = z.object({
  since: timestampSchema.optional(),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Items are validated one by one, so that one invalid item does not fail its page. */
export const pageSchema = z.object({
  items: z.array(z.unknown()),
  next_cursor: z.string().nullable(),
  next_since: timestampSchema,
});
export type Page<Item = unknown> = Omit<z.infer<typeof pageSchema>, 'items'> & { items: Item[] };

export const tombstoneSchema = z.object({ id: idSchema, deleted_at: timestampSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

const authorShape = { user_id: idSchema, display_name: z.string() };

export const remoteNoteSchema = z.object({
  id: idSchema,
  text: z.string(),
  created_at: timestampSchema,
  photo_ids: z.array(idSchema),
});
export type RemoteNote = z.infer<typeof remoteNoteSchema>;

export const historyItemSchema = z.object({
  id: idSchema,
  ...authorShape,
  run_id: idSchema,
  task_id: idSchema,
  procedure_version: versionSchema,
  value: z.string(),
  unit: z.string().nullable(),
  out_of_limit: z.boolean(),
  skipped: z.boolean(),
  /** True when another answer of the same run hides the task. */
  not_applicable: z.boolean(),
  corrected_result_id: idSchema.nullable(),
  recorded_at: timestampSchema,
  notes: z.array(remoteNoteSchema),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;

export const reviewStatusSchema = z.enum(['new', 'accepted', 'rejected', 'done']);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const OPEN_REVIEW_STATUSES: readonly ReviewStatus[] = ['new', 'accepted'];

export const remoteWorkOrderSchema = z.object({
  id: idSchema,
  ...authorShape,
  work_order_number: z.int(),
  asset_id: idSchema,
  task_id: idSchema.nullable(),
  result_id: idSchema.nullable(),
  title: z.string(),
  description: z.string(),
  priority: prioritySchema,
  created_at: timestampSchema,
  review_status: reviewStatusSchema,
  review_comment: z.string().nullable(),
  reviewed_at: timestampSchema.nullable(),
  photo_ids: z.array(idSchema),
  notes: z.array(remoteNoteSchema),
});
export type RemoteWorkOrder = z.infer<typeof remoteWorkOrderSchema>;

export const remoteLogSchema = z.object({
  id: idSchema,
  ...authorShape,
  category: logCategorySchema,
  text: z.string(),
  asset_id: idSchema.nullable(),
  corrected_log_id: idSchema.nullable(),
  created_at: timestampSchema,
  photo_ids: z.array(idSchema),
});
export type RemoteLog = z.infer<typeof remoteLogSchema>;

export const remoteRunSchema = z.object({
  id: idSchema,
  ...authorShape,
  procedure_id: idSchema,
  procedure_version: versionSchema,
  started_at: timestampSchema,
  completed_at: timestampSchema.nullable(),
  abandoned_at: timestampSchema.nullable(),
  abandon_reason: z.string().nullable(),
  result_count: countSchema,
});
export type RemoteRun = z.infer<typeof remoteRunSchema>;
