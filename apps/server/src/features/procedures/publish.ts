import { isDeepStrictEqual } from 'node:util';

import {
  type Asset,
  indexById,
  type Procedure,
  type ProcedureNode,
  type Task,
  type User,
} from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';

import { acquireLock } from '../../database/advisory-lock';
import { type Queryable, splitIntoInsertBatches } from '../../database/database';
import { isUniqueViolation } from '../../database/database-errors';
import { procedures, procedureVersions, taskVersions } from '../../database/schema';
import { createApiError } from '../../errors';
import { getSiteAssets } from '../assets/queries';
import { writeAuditEntry } from '../audit/queries';
import { findForeignId } from './queries';

export type TaskContent = Omit<Task, 'node_id' | 'order'>;
export type NodeContent = Omit<ProcedureNode, 'procedure_id' | 'order' | 'tasks'> & {
  tasks: TaskContent[];
};

/** The author-supplied fields. Array indexes give `order`. A `Procedure` is also valid content. */
export type ProcedureContent = Pick<
  Procedure,
  'id' | 'code' | 'title' | 'description' | 'schedule' | 'retired'
> & { nodes: NodeContent[] };

/** Stores `content` as the next immutable version of procedure `content.id`, starting at 1. */
export async function publishProcedure(
  transaction: Queryable,
  author: Pick<User, 'id' | 'site_id'>,
  content: ProcedureContent,
  now: Date,
): Promise<Procedure> {
  await acquireLock(transaction, content.id);
  const [previous] = await transaction
    .select()
    .from(procedures)
    .where(eq(procedures.id, content.id));
  if (previous !== undefined && previous.site_id !== author.site_id) {
    throw createApiError('not_found', `No procedure with id ${content.id}`);
  }
  await assertTaskIdsAvailable(transaction, content);

  const published_at = now.toISOString();
  const isScheduleUnchanged =
    previous?.retired === false && isDeepStrictEqual(previous.schedule, content.schedule);
  const scheduleStart = isScheduleUnchanged ? previous.schedule_starts_at : published_at;
  const procedure: Procedure = {
    id: content.id,
    site_id: author.site_id,
    code: content.code,
    title: content.title,
    description: content.description,
    version: (previous?.version ?? 0) + 1,
    published_at,
    retired: content.retired,
    schedule: content.schedule,
    schedule_starts_at: content.schedule === null ? null : scheduleStart,
    nodes: buildNodes(content),
    assets: await getNodeAssets(transaction, author.site_id, content.nodes),
  };

  await storeVersion(transaction, procedure, author.id);
  await writeAuditEntry(transaction, author, {
    action: procedure.retired ? 'retired' : 'published',
    record_type: 'procedure',
    record_id: procedure.id,
    new_content: { code: procedure.code, title: procedure.title, version: procedure.version },
  });
  return procedure;
}

function buildNodes(content: ProcedureContent): ProcedureNode[] {
  return content.nodes.map((node, nodeIndex) => ({
    ...node,
    procedure_id: content.id,
    order: nodeIndex + 1,
    tasks: node.tasks.map((task, taskIndex) => ({
      ...task,
      node_id: node.id,
      order: taskIndex + 1,
    })),
  }));
}

/** A result names only its task and version, so a task id must belong to one procedure. */
async function assertTaskIdsAvailable(
  transaction: Queryable,
  content: ProcedureContent,
): Promise<void> {
  const taskIds = content.nodes.flatMap((node) => node.tasks.map((task) => task.id));
  if (new Set(taskIds).size < taskIds.length) {
    throw createApiError('invalid_request', 'nodes contains a duplicate task id');
  }
  const foreignId = await findForeignId(transaction, content.id, 'task_id', taskIds);
  if (foreignId !== undefined) {
    throw createApiError('task_id_taken', `Task id ${foreignId} belongs to another procedure`);
  }
}

async function getNodeAssets(
  transaction: Queryable,
  siteId: string,
  nodes: readonly NodeContent[],
): Promise<Asset[]> {
  const assetIds = [...new Set(nodes.map((node) => node.asset_id))];
  const rows = await getSiteAssets(transaction, siteId, assetIds);
  const assetsById = indexById(rows);
  return assetIds.map((assetId) => {
    const asset = assetsById.get(assetId);
    if (asset === undefined) throw createApiError('unknown_asset', `No asset with id ${assetId}`);
    return asset;
  });
}

function buildTaskRows(procedure: Procedure): (typeof taskVersions.$inferInsert)[] {
  return procedure.nodes.flatMap((node) => {
    const nodeColumns = {
      procedure_id: procedure.id,
      procedure_version: procedure.version,
      site_id: procedure.site_id,
      asset_id: node.asset_id,
      node_order: node.order,
      node_title: node.title,
      node_has_conditions: node.tasks.some((task) => task.visibility_condition !== null),
    };
    return node.tasks.map(({ id, ...task }) => ({ ...task, ...nodeColumns, task_id: id }));
  });
}

async function storeVersion(
  transaction: Queryable,
  procedure: Procedure,
  authorId: string,
): Promise<void> {
  const taskRows = buildTaskRows(procedure);
  const summary = { ...procedure, node_count: procedure.nodes.length, task_count: taskRows.length };
  try {
    await transaction
      .insert(procedures)
      .values(summary)
      .onConflictDoUpdate({ target: procedures.id, set: summary });
  } catch (error) {
    if (!isUniqueViolation(error, 'procedures_code')) throw error;
    throw createApiError('procedure_code_taken', `code ${procedure.code} is already in use`);
  }

  await transaction.insert(procedureVersions).values({
    procedure_id: procedure.id,
    version: procedure.version,
    site_id: procedure.site_id,
    document: procedure,
    published_at: procedure.published_at,
    published_by: authorId,
  });
  for (const batch of splitIntoInsertBatches(taskRows)) {
    await transaction.insert(taskVersions).values(batch);
  }
}
