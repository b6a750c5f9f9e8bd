import { z } from 'zod';

import { countSchema } from '../schemas/primitives';
import { assetSchema } from '../schemas/procedure';
import { changeSchema } from './procedure-diff';
import { procedureDraftSchema } from './procedure-draft';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than 5 MB. Split it into smaller files.';

export const importKindSchema = z.enum(['assets', 'procedure']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** `row` is the number that a spreadsheet program shows, and `column` the column's heading. */
const cellErrorSchema = z.object({ row: z.int(), column: z.string(), message: z.string() });
export type CellError = z.infer<typeof cellErrorSchema>;

/** `errors` holds the first of `error_count` errors. A file with any error cannot be imported. */
const importErrorsSchema = z.object({ error_count: countSchema, errors: z.array(cellErrorSchema) });
export type ImportErrors = z.infer<typeof importErrorsSchema>;

export const assetImportSchema = importErrorsSchema.extend({
  added_count: countSchema,
  changed_count: countSchema,
  unchanged_count: countSchema,
  attribute_names: z.array(z.string()),
  /** The first changes, with those to existing assets before the additions. */
  changes: z.array(changeSchema),
});
export type AssetImport = z.infer<typeof assetImportSchema>;

export const procedureImportSchema = importErrorsSchema.extend({
  ignored_columns: z.array(z.string()),
  new_assets: z.array(z.object({ tag_code: z.string(), name: z.string() })),
  /** The procedure that has this code already. */
  existing: z
    .object({
      revision: z.string(),
      version: z.int().nullable(),
      draft_author_name: z.string().nullable(),
    })
    .nullable(),
  /** Relative to the existing draft or version. */
  changes: z.array(changeSchema),
  /** What the file would become. Null when it has errors. */
  draft: z.object({ content: procedureDraftSchema, assets: z.array(assetSchema) }).nullable(),
});
export type ProcedureImport = z.infer<typeof procedureImportSchema>;
