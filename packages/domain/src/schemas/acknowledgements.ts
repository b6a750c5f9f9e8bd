import { z } from 'zod';

import { idSchema, versionSchema } from './primitives';
import { errorBodySchema } from './session';

export const acknowledgementSchema = z.object({ id: idSchema, revision: versionSchema });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

/** `work_order_number` is null when the request was deleted before it arrived. */
export const workOrderAcknowledgementSchema = acknowledgementSchema.extend({
  work_order_number: z.int().nullable(),
});
export type WorkOrderAcknowledgement = z.infer<typeof workOrderAcknowledgementSchema>;

export const photoAcknowledgementSchema = z.object({ id: idSchema, remote_key: z.string() });
export type PhotoAcknowledgement = z.infer<typeof photoAcknowledgementSchema>;

export const batchAcknowledgementSchema = z.object({
  items: z.array(
    z.union([acknowledgementSchema, z.object({ id: idSchema, error: errorBodySchema })]),
  ),
});
export type BatchAcknowledgement = z.infer<typeof batchAcknowledgementSchema>;
