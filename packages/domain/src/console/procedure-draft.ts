import { z } from 'zod';

import { MAX_NODES_PER_PROCEDURE, MAX_TASKS_PER_NODE } from '../constants';
import { idSchema, textSchema } from '../schemas/primitives';
import { inputTypeSchema } from '../schemas/procedure';

export const MAX_TASKS_PER_PROCEDURE = 5000;
export const MAX_LIST_LENGTH = 100;

const textListSchema = z.array(textSchema).max(MAX_LIST_LENGTH);

const draftTaskSchema = z.object({
  id: idSchema,
  prompt: textSchema,
  input_type: inputTypeSchema,
  unit: textSchema,
  min: textSchema,
  max: textSchema,
  choices: textListSchema,
  required: z.boolean(),
  out_of_limit_instructions: textSchema,
  abnormal_values: textListSchema,
  visibility_condition: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('answer'), task_id: idSchema, values: textListSchema }),
      z.object({ type: z.literal('out_of_limit'), task_id: idSchema }),
    ])
    .nullable(),
});
export type DraftTask = z.infer<typeof draftTaskSchema>;

const draftNodeSchema = z.object({
  id: idSchema,
  title: textSchema,
  asset_id: idSchema.nullable(),
  /** Empty when the node uses the tag of its asset. */
  tag_code: textSchema,
  tasks: z.array(draftTaskSchema).max(MAX_TASKS_PER_NODE),
});
export type DraftNode = z.infer<typeof draftNodeSchema>;

const draftScheduleSchema = z.object({
  times: textListSchema,
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  minutes_before: textSchema,
  minutes_after: textSchema,
});
export type DraftSchedule = z.infer<typeof draftScheduleSchema>;

/** A procedure as typed: numbers are text and any field may be empty. See `validateDraft`. */
export const procedureDraftSchema = z
  .object({
    code: textSchema,
    title: textSchema,
    description: textSchema,
    schedule: draftScheduleSchema.nullable(),
    nodes: z.array(draftNodeSchema).max(MAX_NODES_PER_PROCEDURE),
  })
  .refine(hasUniqueIds, 'Expected each node id and task id to occur once');
export type ProcedureDraft = z.infer<typeof procedureDraftSchema>;

export const EMPTY_DRAFT: ProcedureDraft = {
  code: '',
  title: '',
  description: '',
  schedule: null,
  nodes: [],
};

export const DEFAULT_SCHEDULE: DraftSchedule = {
  times: ['08:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  minutes_before: '60',
  minutes_after: '120',
};

function getNodeAndTaskIds(nodes: readonly DraftNode[]): string[] {
  return nodes.flatMap((node) => [node.id, ...node.tasks.map((task) => task.id)]);
}

export function getAssetIds(nodes: readonly Pick<DraftNode, 'asset_id'>[]): string[] {
  return [...new Set(nodes.flatMap((node) => node.asset_id ?? []))];
}

export function countTasks(nodes: readonly { tasks: readonly unknown[] }[]): number {
  return nodes.reduce((taskCount, node) => taskCount + node.tasks.length, 0);
}

function hasUniqueIds({ nodes }: { nodes: DraftNode[] }): boolean {
  const ids = getNodeAndTaskIds(nodes);
  return new Set(ids).size === ids.length;
}
