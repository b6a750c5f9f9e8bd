import { z } from 'zod';

import { idSchema } from '../schemas/primitives';
import { searchSchema } from './paging';

/** Selects the tags of one procedure, of one asset, or of the active assets that match `search`. */
export const labelQuerySchema = z.object({
  procedure_id: idSchema.optional(),
  asset_id: idSchema.optional(),
  search: searchSchema,
});
export type LabelQuery = z.infer<typeof labelQuerySchema>;
