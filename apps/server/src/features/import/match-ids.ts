import { groupByKey, indexById } from '@gaugewalk/domain';
import type { DraftNode } from '@gaugewalk/domain/console/procedure-draft';
import { replaceTaskIds } from '@gaugewalk/domain/console/procedure-edits';

import { normalizeName } from './parse-task';

/**
 * Gives imported nodes and tasks the ids of their counterparts, so that history follows them.
 * A node matches by asset and title, or else by asset alone; a task by its prompt.
 */
export function reuseIds(imported: DraftNode[], existing: readonly DraftNode[]): DraftNode[] {
  const matches = matchItems(imported, existing, [
    (node) => `${node.asset_id} ${normalizeName(node.title)}`,
    (node) => `${node.asset_id}`,
  ]);
  return imported.map((node) => {
    const match = matches.get(node.id);
    if (match === undefined) return node;
    const taskMatches = matchItems(node.tasks, match.tasks, [(task) => normalizeName(task.prompt)]);
    const tasks = replaceTaskIds(node.tasks, (id) => taskMatches.get(id)?.id ?? id);
    return { ...node, id: match.id, tasks };
  });
}

/** Lists the published nodes and tasks, which have the history, before those of the draft alone. */
export function combineNodes(published: DraftNode[], draft: DraftNode[]): DraftNode[] {
  const draftNodesById = indexById(draft);
  const nodes = published.map((node) => ({
    ...node,
    tasks: appendMissing(node.tasks, draftNodesById.get(node.id)?.tasks ?? []),
  }));
  return appendMissing(nodes, draft);
}

function appendMissing<Item extends { id: string }>(items: Item[], otherItems: Item[]): Item[] {
  const itemsById = indexById(items);
  return [...items, ...otherItems.filter(({ id }) => !itemsById.has(id))];
}

/** Pairs items one to one and in order, trying each key function on those still unpaired. */
function matchItems<Item extends { id: string }>(
  imported: readonly Item[],
  existing: readonly Item[],
  keyFunctions: ((item: Item) => string)[],
): Map<string, Item> {
  const matchesByImportedId = new Map<string, Item>();
  for (const getKey of keyFunctions) {
    const matched = new Set(matchesByImportedId.values());
    const candidates = existing.filter((item) => !matched.has(item));
    const candidatesByKey = groupByKey(candidates, getKey);
    for (const item of imported.filter(({ id }) => !matchesByImportedId.has(id))) {
      const match = candidatesByKey.get(getKey(item))?.shift();
      if (match !== undefined) matchesByImportedId.set(item.id, match);
    }
  }
  return matchesByImportedId;
}
