import { z } from 'zod';

import { remoteWorkOrderSchema, reviewStatusSchema } from '../schemas/downloads';
import { textSchema, versionSchema } from '../schemas/primitives';
import { prioritySchema } from '../schemas/uploads';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';
import {
  assetReferenceSchema,
  dateRangeSchema,
  describedResultSchema,
  photoSetSchema,
  reviewNoteSchema,
  uploadedRecordSchema,
} from './review';

export const workOrderFilterSchema = dateRangeSchema.extend({
  /** Matches the title, or the request number. */
  search: searchSchema,
  status: z.enum(['open', 'all', ...reviewStatusSchema.options]).default('open'),
  priority: prioritySchema.optional(),
});
export type WorkOrderFilter = z.infer<typeof workOrderFilterSchema>;

export const workOrderListQuerySchema = pageQuerySchema.extend(workOrderFilterSchema.shape);

export const workOrderListItemSchema = remoteWorkOrderSchema
  .omit({ photo_ids: true, notes: true })
  .extend({
    ...uploadedRecordSchema.shape,
    asset: assetReferenceSchema,
    reviewer_name: z.string().nullable(),
  });
export type WorkOrderListItem = z.infer<typeof workOrderListItemSchema>;
export const workOrderPageSchema = createPageSchema(workOrderListItemSchema);

export const workOrderDetailSchema = workOrderListItemSchema.extend({
  ...photoSetSchema.shape,
  notes: z.array(reviewNoteSchema),
  /** The result that the request was raised from, once it has arrived. */
  result: describedResultSchema.nullable(),
});
export type WorkOrderDetail = z.infer<typeof workOrderDetailSchema>;

const reviewDecisionSchema = reviewStatusSchema.exclude(['new']);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const rejectionCommentSchema = textSchema.trim().min(1, 'Tell the operator why.');

export const reviewInputSchema = z
  .object({
    /** `revision` and `previous_status` are what the supervisor saw. */
    revision: versionSchema,
    previous_status: reviewStatusSchema,
    status: reviewDecisionSchema,
    comment: textSchema.trim(),
  })
  .refine(
    ({ status, comment }) =>
      status !== 'rejected' || rejectionCommentSchema.safeParse(comment).success,
    { path: ['comment'], error: 'comment is required when status is rejected' },
  );
export type ReviewInput = z.infer<typeof reviewInputSchema>;
