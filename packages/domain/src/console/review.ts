import { z } from 'zod';

import { remoteNoteSchema } from '../schemas/downloads';
import { countSchema, idSchema, timestampSchema, versionSchema } from '../schemas/primitives';
import { taskSchema } from '../schemas/procedure';

/** The upper bound of a count of open items, so that its cost does not depend on the backlog. */
export const MAX_OPEN_COUNT = 100;

const filterDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '9999', 'Expected a year from 1900 to 9998');

/** Calendar days in the site's time zone, both inclusive. */
export const dateRangeSchema = z.object({
  from: filterDateSchema.optional(),
  to: filterDateSchema.optional(),
});
export type DateRange = z.infer<typeof dateRangeSchema>;

export const procedureReferenceSchema = z.object({
  id: idSchema,
  code: z.string(),
  title: z.string(),
});

export const assetReferenceSchema = z.object({
  id: idSchema,
  name: z.string(),
  tag_code: z.string(),
});

export const taskDescriptionSchema = taskSchema.pick({
  prompt: true,
  input_type: true,
  unit: true,
  min: true,
  max: true,
});

/** `photo_count` exceeds the length of `photo_ids` while photos are still to arrive. */
export const photoSetSchema = z.object({ photo_ids: z.array(idSchema), photo_count: countSchema });
export type PhotoSet = z.infer<typeof photoSetSchema>;

export const reviewNoteSchema = remoteNoteSchema.extend(photoSetSchema.shape);
export type ReviewNote = z.infer<typeof reviewNoteSchema>;

export const uploadedRecordSchema = z.object({
  id: idSchema,
  revision: versionSchema,
  display_name: z.string(),
  received_at: timestampSchema,
  clock_wrong: z.boolean(),
});

export const reviewResultSchema = uploadedRecordSchema.extend({
  run_id: idSchema,
  task_id: idSchema,
  value: z.string(),
  out_of_limit: z.boolean(),
  skipped: z.boolean(),
  not_applicable: z.boolean(),
  corrected: z.boolean(),
  corrected_result_id: idSchema.nullable(),
  recorded_at: timestampSchema,
  acknowledged_at: timestampSchema.nullable(),
  acknowledger_name: z.string().nullable(),
  acknowledgement_comment: z.string().nullable(),
});

/** A result with the task, node, asset and procedure that it was recorded for. */
export const describedResultSchema = reviewResultSchema.extend({
  task: taskDescriptionSchema,
  node: z.object({ id: idSchema, title: z.string() }),
  asset: assetReferenceSchema,
  procedure: procedureReferenceSchema,
});
export type DescribedResult = z.infer<typeof describedResultSchema>;

export const linkedWorkOrderSchema = z.object({
  id: idSchema,
  work_order_number: z.int(),
  result_id: idSchema.nullable(),
});
export type LinkedWorkOrder = z.infer<typeof linkedWorkOrderSchema>;
