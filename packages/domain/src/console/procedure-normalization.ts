import { parseReading } from '../rules/reading';
import { cleanScannedCode } from '../rules/tags';
import type { VisibilityCondition } from '../schemas/procedure';
import type { DraftTask, ProcedureDraft } from './procedure-draft';

const PLAIN_DECIMAL_FORMAT = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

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

/** Returns the stored values that a yes/no or pick-list task can have; otherwise none. */
export function getAnswerValues(task: DraftTask): string[] {
  if (task.input_type === 'boolean') return ['true', 'false'];
  return task.input_type === 'choice' ? trimValues(task.choices) : [];
}

export function canBeOutOfLimit(task: DraftTask): boolean {
  const { min, max, abnormal_values } = normalizeTask(task);
  return min !== '' || max !== '' || abnormal_values.length > 0;
}

/** Unlike `String`, never uses an exponent and drops binary rounding noise. */
export function formatRoundedDecimal(value: number): string {
  return PLAIN_DECIMAL_FORMAT.format(value);
}

function normalizeCondition(condition: VisibilityCondition | null): VisibilityCondition | null {
  if (condition?.type !== 'answer') return condition;
  return { ...condition, values: [...new Set(trimValues(condition.values))] };
}

function normalizeLimit(limit: string): string {
  const reading = parseReading(limit);
  return reading.isValid ? formatRoundedDecimal(Number(reading.value)) : limit.trim();
}

function trimValues(values: readonly string[]): string[] {
  return values.map((value) => value.trim()).filter((value) => value !== '');
}
