import { z } from 'zod';

import { idSchema, timestampSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from './paging';
import { dateRangeSchema } from './review';

const contentSchema = z.record(z.string(), z.unknown()).nullable();

const auditedRecordTypeSchema = z.enum([
  'procedure',
  'asset',
  'user',
  'site',
  'run',
  'task_result',
  'note',
  'photo',
  'work_order',
  'log',
]);
export type AuditedRecordType = z.infer<typeof auditedRecordTypeSchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  created_at: timestampSchema,
  /** Null for a change made from the command line. */
  display_name: z.string().nullable(),
  action: z.string(),
  record_type: auditedRecordTypeSchema,
  record_id: idSchema,
  /** The record's present name, for record types whose content does not name them. */
  record_name: z.string().nullable(),
  old_content: contentSchema,
  new_content: contentSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditLogQuerySchema = pageQuerySchema.extend({
  record_type: auditedRecordTypeSchema.optional(),
  record_id: idSchema.optional(),
  user_id: idSchema.optional(),
  ...dateRangeSchema.shape,
});
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema);
