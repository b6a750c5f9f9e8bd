import { z } from 'zod';

import { countSchema, idSchema, timestampSchema, versionSchema } from './primitives';

const MAX_SCHEDULE_WINDOW_MINUTES = 7 * 24 * 60;
const MAX_SCHEDULE_TIME_COUNT = 48;

export const assetSchema = z.object({
  id: idSchema,
  tag_code: z.string(),
  name: z.string(),
  type: z.string(),
  location: z.string(),
  attributes: z.record(z.string(), z.string()),
  retired: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;

export const inputTypeSchema = z.enum(['number', 'text', 'choice', 'boolean', 'scan']);
export type InputType = z.infer<typeof inputTypeSchema>;

/** `task_id` refers to an earlier task of the same node. */
const visibilityConditionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('answer'), task_id: idSchema, values: z.array(z.string()) }),
  z.object({ type: z.literal('out_of_limit'), task_id: idSchema }),
]);
export type VisibilityCondition = z.infer<typeof visibilityConditionSchema>;

export const taskSchema = z.object({
  id: idSchema,
  node_id: idSchema,
  order: countSchema,
  prompt: z.string(),
  input_type: inputTypeSchema,
  unit: z.string().nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  choices: z.array(z.string()).nullable(),
  required: z.boolean(),
  out_of_limit_instructions: z.string().nullable(),
  /** Answers that count as out of limit: choices, or `"true"` and `"false"`. */
  abnormal_values: z.array(z.string()),
  visibility_condition: visibilityConditionSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

/** `tasks` is sorted by `order`. */
const procedureNodeSchema = z.object({
  id: idSchema,
  procedure_id: idSchema,
  asset_id: idSchema,
  tag_code: z.string(),
  order: countSchema,
  title: z.string(),
  tasks: z.array(taskSchema),
});
export type ProcedureNode = z.infer<typeof procedureNodeSchema>;

const scheduleWindowSchema = z
  .int('Enter a whole number of minutes.')
  .min(0, 'Enter 0 minutes or more.')
  .max(MAX_SCHEDULE_WINDOW_MINUTES, 'Enter at most 7 days.');

export const scheduleSchema = z.object({
  /** `HH:mm` in the site's time zone. */
  times: z
    .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 08:00.'))
    .min(1, 'Add at least one time.')
    .max(MAX_SCHEDULE_TIME_COUNT, `Use at most ${MAX_SCHEDULE_TIME_COUNT} times.`),
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
  minutes_before: scheduleWindowSchema,
  minutes_after: scheduleWindowSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** One published version. `nodes` is sorted by `order`. */
export const procedureSchema = z.object({
  id: idSchema,
  site_id: idSchema,
  code: z.string(),
  title: z.string(),
  description: z.string(),
  version: versionSchema,
  published_at: timestampSchema,
  retired: z.boolean(),
  schedule: scheduleSchema.nullable(),
  /** When `schedule` was first published unchanged. No round is due before it. */
  schedule_starts_at: timestampSchema.nullable(),
  nodes: z.array(procedureNodeSchema),
  assets: z.array(assetSchema),
});
export type Procedure = z.infer<typeof procedureSchema>;
