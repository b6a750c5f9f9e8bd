import { indexById } from '../rules/collections';
import type { DraftNode, ProcedureDraft } from './procedure-draft';

interface Identified {
  id: string;
}

/**
 * Three-way merge of two edits of `base`, field by field. Where both changed the same field,
 * `local` wins. A node or task that one side deleted and the other edited is kept.
 */
export function mergeDrafts(
  base: ProcedureDraft,
  local: ProcedureDraft,
  remote: ProcedureDraft,
): ProcedureDraft {
  return {
    ...mergeFields(base, local, remote),
    nodes: mergeLists(base.nodes, local.nodes, remote.nodes, mergeNodes),
  };
}

function mergeNodes(base: DraftNode, local: DraftNode, remote: DraftNode): DraftNode {
  return {
    ...mergeFields(base, local, remote),
    tasks: mergeLists(base.tasks, local.tasks, remote.tasks, mergeFields),
  };
}

function mergeFields<Item extends object>(base: Item, local: Item, remote: Item): Item {
  const merged = { ...remote };
  for (const key of Object.keys(local) as (keyof Item)[]) {
    if (!isDeepEqual(base[key], local[key])) merged[key] = local[key];
  }
  return merged;
}

function mergeLists<Item extends Identified>(
  base: readonly Item[],
  local: readonly Item[],
  remote: readonly Item[],
  mergeItems: (base: Item, local: Item, remote: Item) => Item,
): Item[] {
  const baseById = indexById(base);
  const localById = indexById(local);
  const remoteById = indexById(remote);
  const ids = isReordered(base, local) ? mergeOrder(local, remote) : mergeOrder(remote, local);

  return ids.flatMap((id) => {
    const baseItem = baseById.get(id);
    const localItem = localById.get(id);
    const remoteItem = remoteById.get(id);
    if (baseItem && localItem && remoteItem) return [mergeItems(baseItem, localItem, remoteItem)];

    const item = localItem ?? remoteItem;
    return item === undefined || isDeepEqual(item, baseItem) ? [] : [item];
  });
}

/** Returns the ids of `primary`, with each other id of `secondary` after its predecessor. */
function mergeOrder(primary: readonly Identified[], secondary: readonly Identified[]): string[] {
  const ids = primary.map((item) => item.id);
  let previousIndex = -1;
  for (const { id } of secondary) {
    if (!ids.includes(id)) ids.splice(previousIndex + 1, 0, id);
    previousIndex = ids.indexOf(id);
  }
  return ids;
}

function isReordered(base: readonly Identified[], edited: readonly Identified[]): boolean {
  const baseById = indexById(base);
  const editedById = indexById(edited);
  return !isDeepEqual(
    [...baseById.keys()].filter((id) => editedById.has(id)),
    [...editedById.keys()].filter((id) => baseById.has(id)),
  );
}

/** Compares JSON values, whatever the order of their keys. */
function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!isObject(left) || !isObject(right)) return false;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => isDeepEqual(left[key], right[key]))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
