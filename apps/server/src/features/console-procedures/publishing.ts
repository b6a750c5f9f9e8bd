import { indexById, type Procedure } from '@gaugewalk/domain';
import {
  convertToDraft,
  convertToPublishedSchedule,
  convertToPublishedTask,
} from '@gaugewalk/domain/console/procedure-conversion';
import { getAssetIds } from '@gaugewalk/domain/console/procedure-draft';
import { normalizeDraft } from '@gaugewalk/domain/console/procedure-normalization';
import { validateDraft } from '@gaugewalk/domain/console/procedure-validation';
import type { ProcedureState } from '@gaugewalk/domain/console/procedures';

import { acquireLock } from '../../database/advisory-lock';
import type { Queryable } from '../../database/database';
import { createApiError } from '../../errors';
import { getSiteAssets } from '../assets/queries';
import { publishProcedure, type ProcedureContent } from '../procedures/publish';
import { findForeignId } from '../procedures/queries';
import { deleteDraft } from './drafts';
import type { EditContext } from './edit-context';
import { assertRevision, lockProcedureState } from './procedure-state';

/** Publishes the content at `revision`. A retired procedure is restored by it. */
export async function publishDraft(
  { transaction, author, now }: EditContext,
  id: string,
  revision: string,
): Promise<Procedure> {
  const state = await lockProcedureState(transaction, author.site_id, id);
  assertRevision(state.revision, revision);
  assertValidDraft(state);

  // Without this lock, two procedures could claim the same new node or task id at once.
  await acquireLock(transaction, 'node-and-task-ids');
  await assertNodeIdsAvailable(transaction, state);

  await deleteDraft(transaction, id);
  return publishProcedure(transaction, author, buildContent(state), now);
}

/** Publishes the current version again with another `retired` flag. A draft is left as it is. */
export async function setProcedureRetired(
  { transaction, author, now }: EditContext,
  id: string,
  retired: boolean,
): Promise<Procedure> {
  const { published } = await lockProcedureState(transaction, author.site_id, id);
  if (published === null) throw createApiError('not_found', `Procedure ${id} has no version`);
  if (published.retired === retired) return published;

  const content = convertToDraft(published);
  const assets = await getSiteAssets(transaction, author.site_id, getAssetIds(content.nodes));
  const retiredAsset = assets.find((asset) => asset.retired);
  if (!retired && retiredAsset !== undefined) {
    throw createApiError(
      'invalid_draft',
      `Asset ${retiredAsset.id} is retired`,
      `${retiredAsset.name} is retired. Restore that asset first, or edit this procedure to do without it.`,
    );
  }
  const version = { ...buildContent({ id, content, assets }), retired };
  return publishProcedure(transaction, author, version, now);
}

function assertValidDraft({ content, assets, is_code_taken }: ProcedureState): void {
  const [issue] = validateDraft(content, {
    assetsById: indexById(assets),
    isCodeTaken: is_code_taken,
  });
  if (issue === undefined) return;
  throw createApiError(
    'invalid_draft',
    `${issue.field} of ${issue.taskId ?? issue.nodeId ?? 'the procedure'} is invalid`,
    `This draft cannot be published. ${issue.message}`,
  );
}

/** `publishProcedure` makes the same check for task ids. */
async function assertNodeIdsAvailable(
  transaction: Queryable,
  { id, content, published }: ProcedureState,
): Promise<void> {
  const publishedNodesById = indexById(published?.nodes ?? []);
  const newIds = content.nodes.flatMap((node) => (publishedNodesById.has(node.id) ? [] : node.id));
  if (newIds.length === 0) return;

  const foreignId = await findForeignId(transaction, id, 'node_id', newIds);
  if (foreignId === undefined) return;
  throw createApiError('node_id_taken', `Node id ${foreignId} belongs to another procedure`);
}

function buildContent({
  id,
  content,
  assets,
}: Pick<ProcedureState, 'id' | 'content' | 'assets'>): ProcedureContent {
  const draft = normalizeDraft(content);
  const assetsById = indexById(assets);
  return {
    ...draft,
    id,
    retired: false,
    schedule: draft.schedule && convertToPublishedSchedule(draft.schedule),
    nodes: draft.nodes.map((node) => {
      const asset = assetsById.get(node.asset_id ?? '');
      if (asset === undefined) throw new Error(`Expected node ${node.id} to have an asset`);
      return {
        ...node,
        asset_id: asset.id,
        tag_code: node.tag_code || asset.tag_code,
        tasks: node.tasks.map(convertToPublishedTask),
      };
    }),
  };
}
