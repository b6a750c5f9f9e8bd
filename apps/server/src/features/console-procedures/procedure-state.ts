import { convertToDraft } from '@gaugewalk/domain/console/procedure-conversion';
import { getAssetIds } from '@gaugewalk/domain/console/procedure-draft';
import type { ProcedureState } from '@gaugewalk/domain/console/procedures';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import { acquireLock } from '../../database/advisory-lock';
import { CURRENT_VERSION_JOIN } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { procedureDrafts, procedures, procedureVersions, users } from '../../database/schema';
import { createApiError } from '../../errors';
import { getSiteAssets } from '../assets/queries';

export async function getProcedureState(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<ProcedureState> {
  // The draft is read first: publishing deletes it, so this order never finds neither.
  const [draft] = await database
    .select({
      revision: procedureDrafts.revision,
      content: procedureDrafts.content,
      updated_at: procedureDrafts.updated_at,
      author_name: users.display_name,
    })
    .from(procedureDrafts)
    .innerJoin(users, eq(users.id, procedureDrafts.updated_by))
    .where(and(eq(procedureDrafts.procedure_id, id), eq(procedureDrafts.site_id, siteId)));
  const [latest] = await database
    .select({ document: procedureVersions.document })
    .from(procedures)
    .innerJoin(procedureVersions, CURRENT_VERSION_JOIN)
    .where(and(eq(procedures.id, id), eq(procedures.site_id, siteId)));

  const content = draft?.content ?? (latest && convertToDraft(latest.document));
  if (content === undefined) throw createApiError('not_found', `No procedure with id ${id}`);
  return {
    id,
    revision: draft?.revision ?? `version-${latest?.document.version}`,
    content,
    assets: await getSiteAssets(database, siteId, getAssetIds(content.nodes)),
    is_code_taken: await isCodeTaken(database, siteId, { id, code: content.code }),
    has_draft: draft !== undefined,
    last_edit: draft ? { author_name: draft.author_name, updated_at: draft.updated_at } : null,
    published: latest?.document ?? null,
  };
}

/** Takes the lock that `publishProcedure` takes, until `transaction` ends. */
export async function lockProcedureState(
  transaction: Queryable,
  siteId: string,
  id: string,
): Promise<ProcedureState> {
  await acquireLock(transaction, id);
  return getProcedureState(transaction, siteId, id);
}

export function assertRevision(actual: string | undefined, expected: string | undefined): void {
  if (actual === expected) return;
  throw createApiError('draft_conflict', `Expected revision ${expected}, found ${actual}`);
}

/** Only a published procedure takes a code, so that two drafts cannot block each other. */
export async function isCodeTaken(
  database: Queryable,
  siteId: string,
  { id, code }: { id: string; code: string },
): Promise<boolean> {
  const publishedId = await findPublishedId(database, siteId, code);
  return publishedId !== undefined && publishedId !== id;
}

/** Finds the published procedure with `code`, or else a draft with it. */
export async function findProcedureId(
  database: Queryable,
  siteId: string,
  code: string,
): Promise<string | undefined> {
  const [draft] = await database
    .select({ id: procedureDrafts.procedure_id })
    .from(procedureDrafts)
    .where(and(eq(procedureDrafts.site_id, siteId), matchCode(procedureDrafts.code, code)))
    .orderBy(procedureDrafts.procedure_id)
    .limit(1);
  return (await findPublishedId(database, siteId, code)) ?? draft?.id;
}

async function findPublishedId(
  database: Queryable,
  siteId: string,
  code: string,
): Promise<string | undefined> {
  const [procedure] = await database
    .select({ id: procedures.id })
    .from(procedures)
    .where(and(eq(procedures.site_id, siteId), matchCode(procedures.code, code)));
  return procedure?.id;
}

function matchCode(column: Column, code: string): SQL {
  return sql`lower(${column}) = lower(${code.trim()})`;
}
