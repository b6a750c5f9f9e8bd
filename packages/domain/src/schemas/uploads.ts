import { z } from 'zod';

import {
  MAX_NODES_PER_PROCEDURE,
  MAX_PHOTOS_PER_PARENT,
  MAX_WORK_ORDER_TITLE_LENGTH,
  MIN_WORK_ORDER_TITLE_LENGTH,
} from '../constants';
import {
  countSchema,
  createTextSchema,
  idSchema,
  textSchema,
  timestampSchema,
  versionSchema,
} from './primitives';

const revisionSchema = versionSchema.default(1);
const optionalIdSchema = idSchema.nullable().default(null);
const optionalTimestampSchema = timestampSchema.nullable().default(null);
const photoCountSchema = countSchema.max(MAX_PHOTOS_PER_PARENT).default(0);

const noteParentTypeSchema = z.enum(['task_result', 'log', 'work_order']);
export type NoteParentType = z.infer<typeof noteParentTypeSchema>;

const photoParentTypeSchema = z.enum(['note', 'log', 'work_order']);
export type PhotoParentType = z.infer<typeof photoParentTypeSchema>;

export const logCategorySchema = z.enum(['shift', 'observation', 'safety', 'other']);
export type LogCategory = z.infer<typeof logCategorySchema>;

export const prioritySchema = z.enum(['low', 'medium', 'high', 'urgent']);
export type Priority = z.infer<typeof prioritySchema>;

const unlockMethodSchema = z.enum(['camera', 'peripheral', 'manual']);
export type UnlockMethod = z.infer<typeof unlockMethodSchema>;

export const photoUploadSchema = z.object({
  parent_type: photoParentTypeSchema,
  parent_id: idSchema,
});
export type PhotoUpload = z.infer<typeof photoUploadSchema>;

/** `text` may be empty: a note can consist of photos alone. */
export const noteUploadSchema = z.object({
  revision: revisionSchema,
  parent_type: noteParentTypeSchema,
  parent_id: idSchema,
  text: textSchema,
  created_at: timestampSchema,
  photo_count: photoCountSchema,
});
export type NoteUpload = z.infer<typeof noteUploadSchema>;

export const resultUploadSchema = z.object({
  revision: revisionSchema,
  run_id: idSchema,
  task_id: idSchema,
  procedure_version: versionSchema,
  value: textSchema,
  out_of_limit: z.boolean(),
  skipped: z.boolean().default(false),
  corrected_result_id: optionalIdSchema,
  recorded_at: timestampSchema,
});
export type ResultUpload = z.infer<typeof resultUploadSchema>;

export const resultBatchItemSchema = resultUploadSchema.extend({ id: idSchema });
export type ResultBatchItem = z.infer<typeof resultBatchItemSchema>;

export const logUploadSchema = z.object({
  revision: revisionSchema,
  category: logCategorySchema,
  text: textSchema.trim().min(1, 'Write what happened.'),
  asset_id: optionalIdSchema,
  corrected_log_id: optionalIdSchema,
  created_at: timestampSchema,
  photo_count: photoCountSchema,
});
export type LogUpload = z.infer<typeof logUploadSchema>;

export const workOrderUploadSchema = z.object({
  revision: revisionSchema,
  asset_id: idSchema,
  task_id: optionalIdSchema,
  result_id: optionalIdSchema,
  title: createTextSchema(MAX_WORK_ORDER_TITLE_LENGTH)
    .trim()
    .min(
      MIN_WORK_ORDER_TITLE_LENGTH,
      `Enter a title of at least ${MIN_WORK_ORDER_TITLE_LENGTH} characters.`,
    ),
  description: textSchema,
  priority: prioritySchema,
  created_at: timestampSchema,
  photo_count: photoCountSchema,
});
export type WorkOrderUpload = z.infer<typeof workOrderUploadSchema>;

export const nodeUnlockSchema = z.object({
  node_id: idSchema,
  method: unlockMethodSchema,
  unlocked_at: timestampSchema,
});
export type NodeUnlock = z.infer<typeof nodeUnlockSchema>;

export const runUploadSchema = z.object({
  revision: revisionSchema,
  procedure_id: idSchema,
  procedure_version: versionSchema,
  started_at: timestampSchema,
  completed_at: optionalTimestampSchema,
  abandoned_at: optionalTimestampSchema,
  abandon_reason: textSchema.nullable().default(null),
  node_unlocks: z.array(nodeUnlockSchema).max(MAX_NODES_PER_PROCEDURE),
  /** The number of results that the phone holds for the run, corrections included. */
  result_count: countSchema,
});
export type RunUpload = z.infer<typeof runUploadSchema>;
