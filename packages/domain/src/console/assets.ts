import { z } from 'zod';

import { cleanScannedCode } from '../rules/tags';
import { countSchema, createTextSchema, idSchema, nameSchema } from '../schemas/primitives';
import { assetSchema } from '../schemas/procedure';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';

export const MAX_ATTRIBUTE_COUNT = 50;
const MAX_ATTRIBUTE_VALUE_LENGTH = 500;

const tagCodeSchema = nameSchema
  .min(1, 'Enter a tag.')
  .refine((code) => cleanScannedCode(code) === code, 'Remove the tabs and line breaks.');

export const attributeNameSchema = nameSchema.min(1, 'Enter a name.');
export const attributeValueSchema = createTextSchema(MAX_ATTRIBUTE_VALUE_LENGTH).trim();

export const assetInputSchema = z.object({
  tag_code: tagCodeSchema,
  name: nameSchema.min(1, 'Enter a name.'),
  type: nameSchema,
  location: nameSchema,
  attributes: z
    .record(attributeNameSchema, attributeValueSchema)
    .refine(
      (attributes) => Object.keys(attributes).length <= MAX_ATTRIBUTE_COUNT,
      `Use at most ${MAX_ATTRIBUTE_COUNT} attributes.`,
    ),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

/** `previous` is the asset as the form loaded it. The update fails if the stored one differs. */
export const assetUpdateSchema = assetInputSchema.extend({
  previous: assetSchema.pick({
    tag_code: true,
    name: true,
    type: true,
    location: true,
    attributes: true,
  }),
});
export type AssetUpdate = z.infer<typeof assetUpdateSchema>;

const assetFilterSchema = z.object({
  search: searchSchema,
  status: z.enum(['active', 'retired']).default('active'),
});
export type AssetFilter = z.infer<typeof assetFilterSchema>;

export const assetListQuerySchema = pageQuerySchema.extend(assetFilterSchema.shape);
export const assetPageSchema = createPageSchema(assetSchema);

/** A node of the current version of a procedure that is not retired. */
const linkedNodeSchema = z.object({
  id: idSchema,
  title: z.string(),
  tag_code: z.string(),
  task_count: countSchema,
  procedure_id: idSchema,
  procedure_code: z.string(),
  procedure_title: z.string(),
});
export type LinkedNode = z.infer<typeof linkedNodeSchema>;

export const assetDetailSchema = assetSchema.extend({ nodes: z.array(linkedNodeSchema) });
export type AssetDetail = z.infer<typeof assetDetailSchema>;
