import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from '../schemas/primitives';
import { scheduleSchema } from '../schemas/procedure';
import { createPageSchema, pageQuerySchema } from './paging';
import { procedureReferenceSchema } from './review';

const periodSchema = z.enum(['12h', '24h', '7d']);
export type Period = z.infer<typeof periodSchema>;

export const PERIOD_HOURS: Record<Period, number> = { '12h': 12, '24h': 24, '7d': 7 * 24 };

export const periodQuerySchema = z.object({ period: periodSchema.default('12h') });

export const roundListQuerySchema = pageQuerySchema.extend({
  ...periodQuerySchema.shape,
  status: z.enum(['due', 'overdue', 'missed']).optional(),
});

/** Counts the rounds whose window overlaps the period. */
const roundCountsSchema = z.object({
  completed: countSchema,
  missed: countSchema,
  overdue: countSchema,
  due: countSchema,
  completion_rate: z.number().nullable(),
});
export type RoundCounts = z.infer<typeof roundCountsSchema>;

const roundSchema = z.object({
  due_at: timestampSchema,
  status: z.enum(['upcoming', 'due', 'overdue', 'missed', 'completed']),
  run_id: idSchema.nullable(),
});
export type Round = z.infer<typeof roundSchema>;

const scheduledProcedureSchema = procedureReferenceSchema.extend({
  schedule: scheduleSchema,
  /** Of the first node's asset. */
  asset_type: z.string(),
  last_completed_at: timestampSchema.nullable(),
  /** The operator of the latest active run. */
  active_operator_name: z.string().nullable(),
  due: z.object({ status: z.enum(['overdue', 'due', 'upcoming']), label: z.string() }),
  counts: roundCountsSchema,
  /** The latest rounds of the period, oldest first. */
  rounds: z.array(roundSchema),
  /** The latest missed rounds of the period, newest first. */
  missed_at: z.array(timestampSchema),
});
export type ScheduledProcedureStatus = z.infer<typeof scheduledProcedureSchema>;
export const scheduledProcedurePageSchema = createPageSchema(scheduledProcedureSchema);

export const overviewSchema = z.object({
  last_sync_at: timestampSchema.nullable(),
  has_procedures: z.boolean(),
  round_counts: roundCountsSchema,
  /** Completed in the period, scheduled or not. */
  completed_run_count: countSchema,
  active_run_count: countSchema,
  unlock_count: countSchema,
  manual_unlock_count: countSchema,
  /** The most urgent scheduled procedures. */
  due_procedures: z.array(scheduledProcedureSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

/** Each count is at most `MAX_OPEN_COUNT`. */
export const openCountsSchema = z.object({
  exception_count: countSchema,
  out_of_limit_count: countSchema,
  new_request_count: countSchema,
  /** New requests of high or urgent priority. */
  priority_request_count: countSchema,
});
export type OpenCounts = z.infer<typeof openCountsSchema>;
