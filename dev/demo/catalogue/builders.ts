import type {
  Procedure,
  ProcedureNode,
  Schedule,
  Task,
  VisibilityCondition,
} from '@gaugewalk/domain';

import { createDemoId } from '../demo-id';
import { createAssetId } from './assets';

/** What an operator normally records. The decimals of `typical` set a reading's precision. */
interface ValueProfile {
  typical: string;
  standardDeviation?: number;
  /** Makes the task a meter that counts up from `typical`. */
  increasePerDay?: number;
}

type DemoTask = Task & { profile: ValueProfile };
type DemoNode = Omit<ProcedureNode, 'tasks'> & { tasks: DemoTask[] };
export type DemoProcedure = Pick<
  Procedure,
  'id' | 'code' | 'title' | 'description' | 'schedule'
> & { nodes: DemoNode[] };

/** A condition refers to the nearest earlier task that has no condition itself. */
type ConditionDefinition = { type: 'answer'; values: string[] } | { type: 'out_of_limit' };

type TaskDefinition = Pick<DemoTask, 'prompt' | 'input_type' | 'profile'> &
  Partial<Task> & { condition?: ConditionDefinition };

interface NodeDefinition {
  assetTagCode: string;
  tagCode: string;
  title: string;
  tasks: TaskDefinition[];
}

export function defineReading(
  prompt: string,
  unit: string | null,
  [min, max]: [min: number | null, max: number | null],
  [typical, standardDeviation]: [typical: string, standardDeviation: number],
  instructions: string | null = null,
): TaskDefinition {
  const profile = { typical, standardDeviation };
  return {
    prompt,
    input_type: 'number',
    unit,
    min,
    max,
    out_of_limit_instructions: instructions,
    profile,
  };
}

export function defineMeter(
  prompt: string,
  unit: string,
  typical: string,
  increasePerDay: number,
): TaskDefinition {
  return { prompt, input_type: 'number', unit, profile: { typical, increasePerDay } };
}

/** A yes/no task for which both answers are normal. */
export function defineQuestion(prompt: string): TaskDefinition {
  return { prompt, input_type: 'boolean', profile: { typical: 'true' } };
}

/** A yes/no task for which "No" is abnormal. */
export function defineCheck(prompt: string, instructions: string): TaskDefinition {
  return {
    ...defineQuestion(prompt),
    abnormal_values: ['false'],
    out_of_limit_instructions: instructions,
  };
}

export function defineChoice(
  prompt: string,
  normalChoices: [typical: string, ...others: string[]],
  abnormalChoices: string[] = [],
  instructions: string | null = null,
): TaskDefinition {
  return {
    prompt,
    input_type: 'choice',
    choices: [...normalChoices, ...abnormalChoices],
    abnormal_values: abnormalChoices,
    out_of_limit_instructions: instructions,
    profile: { typical: normalChoices[0] },
  };
}

export function defineScan(prompt: string, typical: string): TaskDefinition {
  return { prompt, input_type: 'scan', profile: { typical } };
}

export function defineOptionalText(prompt: string, typical: string): TaskDefinition {
  return { prompt, input_type: 'text', required: false, profile: { typical } };
}

export function showIfAnswer(value: string, task: TaskDefinition): TaskDefinition {
  return { ...task, condition: { type: 'answer', values: [value] } };
}

export function showIfOutOfLimit(task: TaskDefinition): TaskDefinition {
  return { ...task, condition: { type: 'out_of_limit' } };
}

export function defineNode(
  assetTagCode: string,
  title: string,
  tasks: TaskDefinition[],
  tagCode = assetTagCode,
): NodeDefinition {
  return { assetTagCode, tagCode, title, tasks };
}

export function defineSchedule(
  times: string[],
  [minutes_before, minutes_after]: [minutesBefore: number, minutesAfter: number],
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): Schedule {
  return { times, weekdays, minutes_before, minutes_after };
}

export function buildProcedure(
  header: Omit<DemoProcedure, 'id' | 'nodes'>,
  nodes: NodeDefinition[],
): DemoProcedure {
  const id = createDemoId('procedure', header.code);
  return { id, ...header, nodes: nodes.map((node, order) => buildNode(id, node, order)) };
}

function buildNode(procedureId: string, definition: NodeDefinition, order: number): DemoNode {
  const id = createDemoId(procedureId, definition.title);
  const tasks: DemoTask[] = [];
  for (const { condition, ...task } of definition.tasks) {
    tasks.push({
      id: createDemoId(id, task.prompt),
      node_id: id,
      order: tasks.length,
      unit: null,
      min: null,
      max: null,
      choices: null,
      required: true,
      out_of_limit_instructions: null,
      abnormal_values: [],
      visibility_condition: condition ? buildCondition(condition, tasks) : null,
      ...task,
    });
  }
  return {
    id,
    procedure_id: procedureId,
    asset_id: createAssetId(definition.assetTagCode),
    tag_code: definition.tagCode,
    order,
    title: definition.title,
    tasks,
  };
}

function buildCondition(condition: ConditionDefinition, earlierTasks: Task[]): VisibilityCondition {
  const source = earlierTasks.findLast((task) => task.visibility_condition === null);
  if (!source) throw new Error(`Condition of type "${condition.type}" has no earlier task.`);
  return { ...condition, task_id: source.id };
}
