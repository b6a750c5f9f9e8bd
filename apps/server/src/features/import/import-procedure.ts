import { randomUUID } from 'node:crypto';

import type { ProcedureImport } from '@gaugewalk/domain/console/import';
import { convertToDraft } from '@gaugewalk/domain/console/procedure-conversion';
import { diffDrafts } from '@gaugewalk/domain/console/procedure-diff';
import type { ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import { normalizeDraft } from '@gaugewalk/domain/console/procedure-normalization';
import type { ProcedureState } from '@gaugewalk/domain/console/procedures';

import type { Queryable } from '../../database/database';
import { createAssets } from '../assets/queries';
import { writeAuditEntry } from '../audit/queries';
import { lockProcedureCodes, storeDraft } from '../console-procedures/drafts';
import type { EditContext } from '../console-procedures/edit-context';
import {
  assertRevision,
  findProcedureId,
  lockProcedureState,
} from '../console-procedures/procedure-state';
import { findAssetsByTagCode } from './find-assets';
import { assertNoErrors, summarizeErrors } from './import-errors';
import { combineNodes, reuseIds } from './match-ids';
import { parseProcedure, type ParsedProcedure, type ProcedureTable } from './parse-procedure';

interface ProcedureImportPlan extends ParsedProcedure {
  existing: ProcedureState | undefined;
}

export async function previewProcedureImport(
  transaction: Queryable,
  siteId: string,
  table: ProcedureTable,
): Promise<ProcedureImport> {
  const { content, assets, newAssets, errors, existing } = await planImport(
    transaction,
    siteId,
    table,
  );
  const isValid = errors.length === 0;
  return {
    ...summarizeErrors(errors),
    ignored_columns: table.otherHeadings,
    new_assets: newAssets,
    existing: existing
      ? {
          revision: existing.revision,
          version: existing.published?.version ?? null,
          draft_author_name: existing.last_edit?.author_name ?? null,
        }
      : null,
    changes: existing && isValid ? diffDrafts(existing, { content, assets }) : [],
    draft: isValid ? { content, assets } : null,
  };
}

/** `revision` is that of the previewed procedure with the same code, if there was one. */
export async function importProcedure(
  context: EditContext,
  table: ProcedureTable,
  revision: string | undefined,
): Promise<string> {
  const { transaction, author } = context;
  await lockProcedureCodes(context);
  const { content, newAssets, errors, existing } = await planImport(
    transaction,
    author.site_id,
    table,
  );
  assertNoErrors(summarizeErrors(errors));
  assertRevision(existing?.revision, revision);

  const id = existing?.id ?? randomUUID();
  await createAssets(transaction, author, newAssets);
  await storeDraft(context, id, content);
  await writeAuditEntry(transaction, author, {
    action: 'imported',
    record_type: 'procedure',
    record_id: id,
    old_content: existing?.has_draft ? existing.content : null,
    new_content: { code: content.code, title: content.title },
  });
  return id;
}

async function planImport(
  transaction: Queryable,
  siteId: string,
  table: ProcedureTable,
): Promise<ProcedureImportPlan> {
  const tagCodes = table.rows.map((row) => row.cells.asset_tag ?? '');
  const parsed = parseProcedure(table, await findAssetsByTagCode(transaction, siteId, tagCodes));
  const content = normalizeDraft(parsed.content);

  const id = await findProcedureId(transaction, siteId, content.code);
  if (id === undefined) return { ...parsed, content, existing: undefined };
  const existing = await lockProcedureState(transaction, siteId, id);
  return { ...parsed, content: applyToExisting(content, existing, table), existing };
}

/** A description or schedule that the file has no column for is kept. */
function applyToExisting(
  imported: ProcedureDraft,
  existing: ProcedureState,
  { rows: [firstRow] }: ProcedureTable,
): ProcedureDraft {
  const hasDescription = firstRow?.cells.description !== undefined;
  const hasSchedule = firstRow?.cells.times !== undefined;
  const publishedNodes = existing.published ? convertToDraft(existing.published).nodes : [];
  return {
    ...imported,
    description: hasDescription ? imported.description : existing.content.description,
    schedule: hasSchedule ? imported.schedule : existing.content.schedule,
    nodes: reuseIds(imported.nodes, combineNodes(publishedNodes, existing.content.nodes)),
  };
}
