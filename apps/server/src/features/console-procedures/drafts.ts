import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  countTasks,
  EMPTY_DRAFT,
  type ProcedureDraft,
} from '@gaugewalk/domain/console/procedure-draft';
import type { DraftSave, NewProcedure, SavedDraft } from '@gaugewalk/domain/console/procedures';
import { eq } from 'drizzle-orm';

import { acquireLock } from '../../database/advisory-lock';
import type { Queryable } from '../../database/database';
import { procedureDrafts } from '../../database/schema';
import { createApiError } from '../../errors';
import { writeAuditEntry } from '../audit/queries';
import type { EditContext } from './edit-context';
import {
  assertRevision,
  findProcedureId,
  isCodeTaken,
  lockProcedureState,
} from './procedure-state';

/** Serializes the creation of procedures in the author's site. */
export function lockProcedureCodes({ transaction, author }: EditContext): Promise<void> {
  return acquireLock(transaction, `procedure-codes-${author.site_id}`);
}

export async function createDraft(context: EditContext, input: NewProcedure): Promise<string> {
  await lockProcedureCodes(context);
  if (await findProcedureId(context.transaction, context.author.site_id, input.code)) {
    throw createApiError('procedure_code_taken', `code ${input.code} is already in use`);
  }
  const id = randomUUID();
  await storeDraft(context, id, { ...EMPTY_DRAFT, ...input });
  return id;
}

export async function saveDraft(
  context: EditContext,
  id: string,
  { revision, content }: DraftSave,
): Promise<SavedDraft> {
  const { transaction, author } = context;
  const state = await lockProcedureState(transaction, author.site_id, id);
  // A save that is repeated after a lost response is not a conflict.
  if (isDeepStrictEqual(state.content, content)) return state;

  assertRevision(state.revision, revision);
  return {
    revision: await storeDraft(context, id, content),
    has_draft: true,
    is_code_taken: await isCodeTaken(transaction, author.site_id, { id, code: content.code }),
  };
}

export async function discardDraft(
  { transaction, author }: EditContext,
  id: string,
  revision: string,
): Promise<void> {
  const state = await lockProcedureState(transaction, author.site_id, id);
  assertRevision(state.revision, revision);
  if (!state.has_draft) return;

  await deleteDraft(transaction, id);
  await writeAuditEntry(transaction, author, {
    action: 'discarded',
    record_type: 'procedure',
    record_id: id,
    old_content: state.content,
  });
}

/** The caller must hold the procedure's lock. Returns the new revision. */
export async function storeDraft(
  { transaction, author, now }: EditContext,
  id: string,
  content: ProcedureDraft,
): Promise<string> {
  const row = {
    procedure_id: id,
    site_id: author.site_id,
    revision: randomUUID(),
    content,
    code: content.code.trim(),
    title: content.title.trim(),
    node_count: content.nodes.length,
    task_count: countTasks(content.nodes),
    updated_by: author.id,
    updated_at: now.toISOString(),
  };
  await transaction
    .insert(procedureDrafts)
    .values(row)
    .onConflictDoUpdate({ target: procedureDrafts.procedure_id, set: row });
  return row.revision;
}

export async function deleteDraft(transaction: Queryable, id: string): Promise<void> {
  await transaction.delete(procedureDrafts).where(eq(procedureDrafts.procedure_id, id));
}
