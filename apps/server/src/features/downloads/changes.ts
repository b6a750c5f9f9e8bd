import { indexById } from '@gaugewalk/domain';
import { and, eq, gte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Queryable } from '../../database/database';
import {
  type assets,
  type procedures,
  tombstones,
  type UploadedRecordType,
} from '../../database/schema';
import type { RecordTable } from '../records/tables';
import type { PageContent, PageRequest } from './download-route';

const DEFAULT_PAGE_SIZE = 500;

interface ChangeSource<Item> {
  table: RecordTable | typeof assets | typeof procedures;
  /** Omitted for records that are never deleted. */
  tombstoneType?: UploadedRecordType;
  /** Narrows a download without `since`. */
  firstDownloadFilter?: SQL;
  pageSize?: number;
  loadItems: (database: Queryable, ids: string[]) => Promise<Item[]>;
}

interface Change {
  id: string;
  changed_at: string;
  isDeletion: boolean;
}

/** Pages through a site's changed and deleted records in the order of their last change. */
export async function getChangesPage<Item extends { id: string }>(
  request: PageRequest,
  source: ChangeSource<Item>,
): Promise<PageContent<Item>> {
  const { pageSize = DEFAULT_PAGE_SIZE } = source;
  const changes = [
    ...(await listUpdates(request, source, pageSize + 1)),
    ...(await listDeletions(request, source.tombstoneType, pageSize + 1)),
  ].sort(compareChanges);
  const pageChanges = changes.slice(0, pageSize);

  const updatedIds = pageChanges.filter((change) => !change.isDeletion).map(({ id }) => id);
  const updatedItems =
    updatedIds.length > 0 ? await source.loadItems(request.database, updatedIds) : [];
  const itemsById = indexById(updatedItems);

  return {
    items: pageChanges.flatMap<PageContent<Item>['items'][number]>(
      ({ id, changed_at, isDeletion }) =>
        isDeletion ? { id, deleted_at: changed_at } : (itemsById.get(id) ?? []),
    ),
    nextPosition: changes.length > pageSize ? pageChanges.at(-1) : undefined,
  };
}

/** Sorts as PostgreSQL sorts (timestamp, uuid). */
function compareChanges(first: Change, second: Change): number {
  return first.changed_at + first.id < second.changed_at + second.id ? -1 : 1;
}

function buildRangeCondition(
  { since, position }: PageRequest,
  changedAt: PgColumn,
  id: PgColumn,
): SQL | undefined {
  if (position !== undefined) {
    return sql`(${changedAt}, ${id}) > (${position.changed_at ?? null}, ${position.id})`;
  }
  return since === undefined ? undefined : gte(changedAt, since);
}

function listUpdates(
  request: PageRequest,
  { table, firstDownloadFilter }: ChangeSource<unknown>,
  limit: number,
): Promise<Change[]> {
  return request.database
    .select({ id: table.id, changed_at: table.updated_at, isDeletion: sql<boolean>`false` })
    .from(table)
    .where(
      and(
        eq(table.site_id, request.siteId),
        buildRangeCondition(request, table.updated_at, table.id),
        request.since === undefined ? firstDownloadFilter : undefined,
      ),
    )
    .orderBy(table.updated_at, table.id)
    .limit(limit);
}

async function listDeletions(
  request: PageRequest,
  type: UploadedRecordType | undefined,
  limit: number,
): Promise<Change[]> {
  if (type === undefined || request.since === undefined) return [];
  return request.database
    .select({
      id: tombstones.id,
      changed_at: tombstones.deleted_at,
      isDeletion: sql<boolean>`true`,
    })
    .from(tombstones)
    .where(
      and(
        eq(tombstones.site_id, request.siteId),
        eq(tombstones.record_type, type),
        eq(tombstones.was_stored, true),
        buildRangeCondition(request, tombstones.deleted_at, tombstones.id),
      ),
    )
    .orderBy(tombstones.deleted_at, tombstones.id)
    .limit(limit);
}
