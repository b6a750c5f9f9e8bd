import { idSchema, textSchema, versionSchema } from '@gaugewalk/domain';
import type { Page } from '@gaugewalk/domain/console/paging';
import type {
  ProcedureListQuery,
  ProcedureSummary,
  VersionDetail,
  VersionSummary,
} from '@gaugewalk/domain/console/procedures';
import { and, desc, eq, isNotNull, lte, not, notExists, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { Queryable } from '../../database/database';
import { procedureDrafts, procedures, procedureVersions, users } from '../../database/schema';
import { createApiError } from '../../errors';
import { fetchPage } from '../console-base/paging';
import { matchSearch } from '../console-base/search';

const VERSION_PAGE_SIZE = 10;

/** Lists published procedures together with those that exist only as a draft, by code. */
export function listProcedures(
  database: Queryable,
  siteId: string,
  { search, status, cursor }: ProcedureListQuery,
): Promise<Page<ProcedureSummary>> {
  const isSameProcedure = eq(procedureDrafts.procedure_id, procedures.id);
  const published = database
    .select({
      id: procedures.id,
      code: procedures.code,
      title: procedures.title,
      version: sql<number | null>`${procedures.version}`.as('version'),
      retired: sql<boolean>`${procedures.retired}`.as('retired'),
      has_draft: sql<boolean>`${isNotNull(procedureDrafts.procedure_id)}`.as('has_draft'),
      schedule: sql<ProcedureSummary['schedule']>`${procedures.schedule}`.as('schedule'),
      node_count: procedures.node_count,
      task_count: procedures.task_count,
      changed_at: procedures.published_at,
    })
    .from(procedures)
    .leftJoin(procedureDrafts, isSameProcedure)
    .where(eq(procedures.site_id, siteId));
  const unpublished = database
    .select({
      id: procedureDrafts.procedure_id,
      code: procedureDrafts.code,
      title: procedureDrafts.title,
      version: sql<number | null>`null`.as('version'),
      retired: sql<boolean>`false`.as('retired'),
      has_draft: sql<boolean>`true`.as('has_draft'),
      schedule: sql<ProcedureSummary['schedule']>`null`.as('schedule'),
      node_count: procedureDrafts.node_count,
      task_count: procedureDrafts.task_count,
      changed_at: procedureDrafts.updated_at,
    })
    .from(procedureDrafts)
    .where(
      and(
        eq(procedureDrafts.site_id, siteId),
        notExists(database.select({ id: procedures.id }).from(procedures).where(isSameProcedure)),
      ),
    );
  const summaries = unionAll(published, unpublished).as('summaries');

  const conditionsByStatus: Record<typeof status, SQL> = {
    active: not(summaries.retired),
    draft: sql`${summaries.has_draft}`,
    retired: sql`${summaries.retired}`,
  };
  const keys = [
    { column: summaries.code, field: 'code', schema: textSchema },
    { column: summaries.id, field: 'id', schema: idSchema },
  ] as const;
  return fetchPage({ direction: 'asc', keys }, cursor, ({ afterCursor, orderBy, limit }) =>
    database
      .select()
      .from(summaries)
      .where(
        and(
          conditionsByStatus[status],
          matchSearch(search, [summaries.code, summaries.title]),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function listVersions(
  database: Queryable,
  siteId: string,
  id: string,
  cursor: string | undefined,
): Promise<Page<VersionSummary>> {
  const keys = [
    { column: procedureVersions.version, field: 'version', schema: versionSchema },
  ] as const;
  const page = await fetchPage(
    { direction: 'desc', keys },
    cursor,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({
          version: procedureVersions.version,
          retired: sql<boolean>`(${procedureVersions.document} -> 'retired')::boolean`,
          published_at: procedureVersions.published_at,
          author_name: users.display_name,
        })
        .from(procedureVersions)
        .innerJoin(users, eq(users.id, procedureVersions.published_by))
        .where(and(matchVersions(siteId, id), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
    VERSION_PAGE_SIZE,
  );
  if (page.items.length === 0) throw createApiError('not_found', `Procedure ${id} has no version`);
  return page;
}

export async function getVersion(
  database: Queryable,
  siteId: string,
  { id, version }: { id: string; version: number },
): Promise<VersionDetail> {
  const [row, previousRow] = await database
    .select({ procedure: procedureVersions.document })
    .from(procedureVersions)
    .where(and(matchVersions(siteId, id), lte(procedureVersions.version, version)))
    .orderBy(desc(procedureVersions.version))
    .limit(2);
  if (row?.procedure.version !== version) {
    throw createApiError('not_found', `Procedure ${id} has no version ${version}`);
  }
  return { ...row, previous: previousRow?.procedure ?? null };
}

function matchVersions(siteId: string, id: string): SQL | undefined {
  return and(eq(procedureVersions.site_id, siteId), eq(procedureVersions.procedure_id, id));
}
