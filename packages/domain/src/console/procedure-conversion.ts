import type { Procedure, Schedule, Task } from '../schemas/procedure';
import type { DraftSchedule, DraftTask, ProcedureDraft } from './procedure-draft';
import { formatRoundedDecimal } from './procedure-normalization';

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

function convertToDraftTask(task: Task): DraftTask {
  return {
    id: task.id,
    prompt: task.prompt,
    input_type: task.input_type,
    unit: task.unit ?? '',
    min: task.min === null ? '' : formatRoundedDecimal(task.min),
    max: task.max === null ? '' : formatRoundedDecimal(task.max),
    choices: task.choices ?? [],
    required: task.required,
    out_of_limit_instructions: task.out_of_limit_instructions ?? '',
    abnormal_values: task.abnormal_values,
    visibility_condition: task.visibility_condition,
  };
}

function parseMinutes(minutes: string): number {
  return /^-?\d+$/.test(minutes.trim()) ? Number(minutes) : NaN;
}
