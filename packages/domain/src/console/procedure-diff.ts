import { z } from 'zod';

import { INPUT_TYPE_LABELS } from '../display/labels';
import { formatCount } from '../display/values';
import { indexById } from '../rules/collections';
import type { Asset, Procedure } from '../schemas/procedure';
import { convertToDraft } from './procedure-conversion';
import {
  describeAnswers,
  describeCondition,
  describeSchedule,
  describeScheduleWindow,
} from './procedure-descriptions';
import type { DraftNode, DraftTask, ProcedureDraft } from './procedure-draft';
import { normalizeDraft } from './procedure-normalization';

const fieldChangeSchema = z.object({
  label: z.string(),
  before: z.string(),
  after: z.string(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** One added, removed or changed asset or part of a procedure, in the supervisor's words. */
export const changeSchema = z.object({
  id: z.string(),
  kind: z.enum(['added', 'removed', 'changed']),
  title: z.string(),
  detail: z.string(),
  fields: z.array(fieldChangeSchema),
});
export type Change = z.infer<typeof changeSchema>;

/** A draft or version, with the assets that its nodes refer to. */
export interface DraftWithAssets {
  content: ProcedureDraft;
  assets: readonly Asset[];
}

type LabelledValues = Record<string, string>;

/** A part of a procedure, described so that two versions compare as text. */
interface Part extends Pick<Change, 'id' | 'title' | 'detail'> {
  parentId?: string;
  values: LabelledValues;
}

export function convertToDraftWithAssets(procedure: Procedure): DraftWithAssets {
  return { content: convertToDraft(procedure), assets: procedure.assets };
}

export function diffDrafts(beforeDraft: DraftWithAssets, afterDraft: DraftWithAssets): Change[] {
  const before = describeParts(beforeDraft, afterDraft.content);
  const after = describeParts(afterDraft, beforeDraft.content);

  const changes = [...after.values()].flatMap((part) => {
    const previous = before.get(part.id);
    if (previous === undefined) return hasParent(part, before) ? [createChange('added', part)] : [];
    const fields = diffFields(previous.values, part.values);
    return fields.length > 0 ? [createChange('changed', part, fields)] : [];
  });
  const removals = [...before.values()]
    .filter((part) => !after.has(part.id) && hasParent(part, after))
    .map((part) => createChange('removed', part));
  return [...changes, ...removals];
}

export function diffFields(before: LabelledValues, after: LabelledValues): FieldChange[] {
  const beforeByLabel = new Map(Object.entries(before));
  return Object.entries(after)
    .map(([label, value]) => ({ label, before: beforeByLabel.get(label) ?? '', after: value }))
    .filter((field) => field.before !== field.after);
}

/** The tasks of an added or removed node are reported with the node, not one by one. */
function hasParent(part: Part, parts: ReadonlyMap<string, Part>): boolean {
  return part.parentId === undefined || parts.has(part.parentId);
}

function createChange(
  kind: Change['kind'],
  { id, title, detail }: Part,
  fields: FieldChange[] = [],
): Change {
  return { id, kind, title, detail, fields };
}

function describeParts(
  { content, assets }: DraftWithAssets,
  otherDraft: ProcedureDraft,
): Map<string, Part> {
  const draft = normalizeDraft(content);
  const assetsById = indexById(assets);
  const otherNodesById = indexById(otherDraft.nodes);
  const parts: Part[] = [
    describeProcedure(draft, otherDraft),
    ...draft.nodes.flatMap((node) => [
      describeNode(node, otherNodesById.get(node.id), assetsById.get(node.asset_id ?? '')),
      ...node.tasks.map((task) => describeTask(task, node)),
    ]),
  ];
  return indexById(parts);
}

function describeProcedure(draft: ProcedureDraft, otherDraft: ProcedureDraft): Part {
  return {
    id: 'procedure',
    title: 'Details and schedule',
    detail: '',
    values: {
      Code: draft.code,
      Title: draft.title,
      Description: draft.description,
      Schedule: draft.schedule ? describeSchedule(draft.schedule) : '',
      Window: draft.schedule ? describeScheduleWindow(draft.schedule) : '',
      'Node order': describeOrder(draft.nodes, otherDraft.nodes, (node) => node.title),
    },
  };
}

function describeNode(
  node: DraftNode,
  otherNode: DraftNode | undefined,
  asset: Asset | undefined,
): Part {
  return {
    id: node.id,
    title: node.title || 'Untitled node',
    detail: `Node with ${formatCount(node.tasks.length, 'task')}`,
    values: {
      Title: node.title,
      Asset: asset ? `${asset.name} (${asset.tag_code})` : '',
      'Own tag': node.tag_code,
      'Task order': describeOrder(node.tasks, otherNode?.tasks ?? [], (task) => task.prompt),
    },
  };
}

function describeTask(task: DraftTask, node: DraftNode): Part {
  return {
    id: task.id,
    parentId: node.id,
    title: task.prompt || 'Untitled task',
    detail: `Task in ${node.title || 'an untitled node'}`,
    values: {
      Prompt: task.prompt,
      Type: INPUT_TYPE_LABELS[task.input_type],
      Unit: task.unit,
      Minimum: task.min,
      Maximum: task.max,
      Choices: task.choices.join(' | '),
      'Abnormal answers': describeAnswers(task, task.abnormal_values),
      Required: task.required ? 'Yes' : 'No',
      Instructions: task.out_of_limit_instructions,
      'Shown when': describeCondition(task, node.tasks),
    },
  };
}

/** Numbers and names the items whose order differs between two versions; empty if none does. */
function describeOrder<Item extends { id: string }>(
  items: readonly Item[],
  otherItems: readonly Item[],
  getName: (item: Item) => string,
): string {
  const ids = new Set(items.map((item) => item.id));
  const otherIds = otherItems.map((item) => item.id).filter((id) => ids.has(id));
  const commonIds = new Set(otherIds);
  return items
    .filter((item) => commonIds.has(item.id))
    .filter((item, index) => item.id !== otherIds[index])
    .map((item) => `${items.indexOf(item) + 1}. ${getName(item)}`)
    .join(', ');
}
