import { z } from 'zod';

import { MAX_NODES_PER_PROCEDURE, MAX_TASKS_PER_NODE } from '../constants';
import { parseReading } from '../rules/reading';
import { cleanScannedCode } from '../rules/tags';
import { idSchema, textSchema } from '../schemas/primitives';
import {
  inputTypeSchema,
  type Procedure,
  type Schedule,
  type Task,
  type VisibilityCondition,
} from '../schemas/procedure';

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

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function getNodeAndTaskIds(nodes: readonly DraftNode[]): string[] {
  return nodes.flatMap((node) => [node.id, ...node.tasks.map((task) => task.id)]);
}

export function getAssetIds(nodes: readonly Pick<DraftNode, 'asset_id'>[]): string[] {
  return [...new Set(nodes.flatMap((node) => node.asset_id ?? []))];
}

export function countTasks(nodes: readonly { tasks: readonly unknown[] }[]): number {
  return nodes.reduce((taskCount, node) => taskCount + node.tasks.length, 0);
}

/** Returns the stored values that a yes/no or pick-list task can have; otherwise none. */
export function getAnswerValues(task: DraftTask): string[] {
  if (task.input_type === 'boolean') return ['true', 'false'];
  return task.input_type === 'choice' ? trimValues(task.choices) : [];
}

export function canBeOutOfLimit(task: DraftTask): boolean {
  const { min, max, abnormal_values } = normalizeTask(task);
  return min !== '' || max !== '' || abnormal_values.length > 0;
}

export function convertToDraft(procedure: Procedure): ProcedureDraft {
  const tagCodesByAssetId = new Map(procedure.assets.map((asset) => [asset.id, asset.tag_code]));
  const { schedule } = procedure;
  return {
    code: procedure.code,
    title: procedure.title,
    description: procedure.description,
    schedule: schedule && {
      ...schedule,
      minutes_before: String(schedule.minutes_before),
      minutes_after: String(schedule.minutes_after),
    },
    nodes: procedure.nodes.map((node) => ({
      id: node.id,
      title: node.title,
      asset_id: node.asset_id,
      tag_code: node.tag_code === tagCodesByAssetId.get(node.asset_id) ? '' : node.tag_code,
      tasks: node.tasks.map(convertToDraftTask),
    })),
  };
}

/** Returns the draft as it would be published: trimmed, and without fields that do not apply. */
export function normalizeDraft(draft: ProcedureDraft): ProcedureDraft {
  return {
    code: draft.code.trim(),
    title: draft.title.trim(),
    description: draft.description.trim(),
    schedule: draft.schedule && {
      ...draft.schedule,
      times: [...new Set(draft.schedule.times)].sort(),
      weekdays: [...new Set(draft.schedule.weekdays)].sort(),
    },
    nodes: draft.nodes.map((node) => ({
      ...node,
      title: node.title.trim(),
      tag_code: cleanScannedCode(node.tag_code),
      tasks: node.tasks.map(normalizeTask),
    })),
  };
}

/** `task` must be normalized and valid. */
export function convertToPublishedTask(task: DraftTask): Omit<Task, 'node_id' | 'order'> {
  return {
    ...task,
    unit: task.unit || null,
    min: task.min === '' ? null : Number(task.min),
    max: task.max === '' ? null : Number(task.max),
    choices: task.input_type === 'choice' ? task.choices : null,
    out_of_limit_instructions: task.out_of_limit_instructions || null,
  };
}

/** Minutes that are not a whole number become NaN, which `scheduleSchema` rejects. */
export function convertToPublishedSchedule(schedule: DraftSchedule): Schedule {
  return {
    ...schedule,
    minutes_before: parseMinutes(schedule.minutes_before),
    minutes_after: parseMinutes(schedule.minutes_after),
  };
}

function hasUniqueIds({ nodes }: { nodes: DraftNode[] }): boolean {
  const ids = getNodeAndTaskIds(nodes);
  return new Set(ids).size === ids.length;
}

function convertToDraftTask(task: Task): DraftTask {
  return {
    id: task.id,
    prompt: task.prompt,
    input_type: task.input_type,
    unit: task.unit ?? '',
    min: task.min === null ? '' : formatPlainDecimal(task.min),
    max: task.max === null ? '' : formatPlainDecimal(task.max),
    choices: task.choices ?? [],
    required: task.required,
    out_of_limit_instructions: task.out_of_limit_instructions ?? '',
    abnormal_values: task.abnormal_values,
    visibility_condition: task.visibility_condition,
  };
}

export function normalizeTask(task: DraftTask): DraftTask {
  const isNumber = task.input_type === 'number';
  const answerValues = getAnswerValues(task);
  const abnormalValues = trimValues(task.abnormal_values);
  const hasLimits = isNumber || answerValues.length > 0;
  return {
    ...task,
    prompt: task.prompt.trim(),
    unit: isNumber ? task.unit.trim() : '',
    min: isNumber ? normalizeLimit(task.min) : '',
    max: isNumber ? normalizeLimit(task.max) : '',
    choices: task.input_type === 'choice' ? answerValues : [],
    abnormal_values: answerValues.filter((value) => abnormalValues.includes(value)),
    out_of_limit_instructions: hasLimits ? task.out_of_limit_instructions.trim() : '',
    visibility_condition: normalizeCondition(task.visibility_condition),
  };
}

function normalizeCondition(condition: VisibilityCondition | null): VisibilityCondition | null {
  if (condition?.type !== 'answer') return condition;
  return { ...condition, values: [...new Set(trimValues(condition.values))] };
}

function normalizeLimit(limit: string): string {
  const reading = parseReading(limit);
  return reading.isValid ? formatPlainDecimal(Number(reading.value)) : limit.trim();
}

const PLAIN_DECIMAL_FORMAT = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

/** Unlike `String`, never uses an exponent and drops binary rounding noise. */
export function formatPlainDecimal(value: number): string {
  return PLAIN_DECIMAL_FORMAT.format(value);
}

function trimValues(values: readonly string[]): string[] {
  return values.map((value) => value.trim()).filter((value) => value !== '');
}

function parseMinutes(minutes: string): number {
  return /^-?\d+$/.test(minutes.trim()) ? Number(minutes) : NaN;
}
