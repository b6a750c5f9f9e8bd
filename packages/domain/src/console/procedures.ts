import { z } from 'zod';

import {
  countSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  versionSchema,
} from '../schemas/primitives';
import { assetSchema, procedureSchema, scheduleSchema } from '../schemas/procedure';
import { createPageSchema, pageQuerySchema, searchSchema } from './paging';
import { procedureDraftSchema } from './procedure-draft';
import { MAX_CODE_LENGTH } from './procedure-validation';

/** An opaque token that changes with each save. A write must name the revision it is based on. */
export const revisionSchema = z.object({ revision: nameSchema });

export const procedureListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: z.enum(['active', 'draft', 'retired']).default('active'),
});

export type ProcedureListQuery = z.infer<typeof procedureListQuerySchema>;

const procedureSummarySchema = z.object({
  id: idSchema,
  code: z.string(),
  title: z.string(),
  /** Null until the first publication. */
  version: versionSchema.nullable(),
  retired: z.boolean(),
  has_draft: z.boolean(),
  schedule: scheduleSchema.nullable(),
  node_count: countSchema,
  task_count: countSchema,
  changed_at: timestampSchema,
});
export type ProcedureSummary = z.infer<typeof procedureSummarySchema>;
export const procedurePageSchema = createPageSchema(procedureSummarySchema);

export const newProcedureSchema = z.object({
  code: createTextSchema(MAX_CODE_LENGTH).trim().min(1, 'Enter a code, such as PR-101.'),
  title: nameSchema.min(1, 'Enter a title.'),
});
export type NewProcedure = z.infer<typeof newProcedureSchema>;

export const savedDraftSchema = revisionSchema.extend({
  has_draft: z.boolean(),
  is_code_taken: z.boolean(),
});
export type SavedDraft = z.infer<typeof savedDraftSchema>;

export const procedureStateSchema = savedDraftSchema.extend({
  id: idSchema,
  /** The draft, or without one the published version as a draft. */
  content: procedureDraftSchema,
  /** The assets of `content` as they are now. */
  assets: z.array(assetSchema),
  /** Who saved the draft last. */
  last_edit: z.object({ author_name: z.string(), updated_at: timestampSchema }).nullable(),
  published: procedureSchema.nullable(),
});
export type ProcedureState = z.infer<typeof procedureStateSchema>;

export const draftSaveSchema = revisionSchema.extend({ content: procedureDraftSchema });
export type DraftSave = z.infer<typeof draftSaveSchema>;

export const publishedVersionSchema = z.object({ version: versionSchema });

const versionSummarySchema = publishedVersionSchema.extend({
  retired: z.boolean(),
  published_at: timestampSchema,
  author_name: z.string(),
});
export type VersionSummary = z.infer<typeof versionSummarySchema>;
export const versionPageSchema = createPageSchema(versionSummarySchema);

export const versionDetailSchema = z.object({
  procedure: procedureSchema,
  previous: procedureSchema.nullable(),
});
export type VersionDetail = z.infer<typeof versionDetailSchema>;
