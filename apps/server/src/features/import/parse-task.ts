import { randomUUID } from 'node:crypto';

import { INPUT_TYPE_LABELS, type InputType, type VisibilityCondition } from '@gaugewalk/domain';
import { MAX_LIST_LENGTH, type DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import { getAnswerValues } from '@gaugewalk/domain/console/procedure-normalization';

import { parseLimit } from './parse-limit';
import {
  splitList,
  type ProcedureCells,
  type ProcedureColumnKey,
  type ReportError,
} from './procedure-columns';
import { normalizeKeyword } from './spreadsheet/read-table';

const KEYWORDS_BY_INPUT_TYPE: [InputType, string[]][] = [
  ['number', ['number', 'numeric', 'reading']],
  ['text', ['text']],
  ['choice', ['picklist', 'choice', 'list']],
  ['boolean', ['yesno', 'yn', 'boolean']],
  ['scan', ['scan']],
];
const TRUE_KEYWORDS = ['yes', 'y', 'true', '1'];
const FALSE_KEYWORDS = ['no', 'n', 'false', '0'];

const INPUT_TYPES_BY_COLUMN: [ProcedureColumnKey, InputType[]][] = [
  ['unit', ['number']],
  ['min', ['number']],
  ['max', ['number']],
  ['choices', ['choice']],
  ['abnormal_values', ['choice', 'boolean']],
  ['out_of_limit_instructions', ['number', 'choice', 'boolean']],
];

/** `earlierTasks` are those above this row in the same node. */
export function parseTask(
  cells: ProcedureCells,
  earlierTasks: readonly DraftTask[],
  reportError: ReportError,
): DraftTask {
  const choices = splitList(cells.choices);
  if (choices.length > MAX_LIST_LENGTH) {
    reportError('choices', `Use at most ${MAX_LIST_LENGTH} choices.`);
  }
  const task: DraftTask = {
    id: randomUUID(),
    prompt: cells.prompt ?? '',
    input_type: parseInputType(cells, reportError),
    unit: cells.unit ?? '',
    min: parseLimit(cells.min, cells.unit),
    max: parseLimit(cells.max, cells.unit),
    choices: choices.slice(0, MAX_LIST_LENGTH),
    required: parseRequired(cells.required, reportError),
    out_of_limit_instructions: cells.out_of_limit_instructions ?? '',
    abnormal_values: [],
    visibility_condition: parseCondition(cells, earlierTasks, reportError),
  };
  return { ...task, abnormal_values: parseAnswers(cells, 'abnormal_values', task, reportError) };
}

/** Makes names that differ only in case, spacing or Unicode composition compare equal. */
export function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
}

function parseInputType(cells: ProcedureCells, reportError: ReportError): InputType {
  const keyword = normalizeKeyword(cells.input_type || inferInputType(cells));
  const [inputType] = KEYWORDS_BY_INPUT_TYPE.find(([, names]) => names.includes(keyword)) ?? [];
  if (inputType === undefined) {
    reportError('input_type', `Enter one of ${Object.values(INPUT_TYPE_LABELS).join(', ')}.`);
    return 'text';
  }
  for (const [key, inputTypes] of INPUT_TYPES_BY_COLUMN) {
    if (!cells[key] || inputTypes.includes(inputType)) continue;
    reportError(
      key,
      `A ${INPUT_TYPE_LABELS[inputType]} task does not use this column. Clear the cell or change the type.`,
    );
  }
  return inputType;
}

function inferInputType(cells: ProcedureCells): InputType | '' {
  if (cells.choices) return 'choice';
  return cells.unit || cells.min || cells.max ? 'number' : '';
}

function parseBoolean(text: string): boolean | undefined {
  if (TRUE_KEYWORDS.includes(text.toLowerCase())) return true;
  return FALSE_KEYWORDS.includes(text.toLowerCase()) ? false : undefined;
}

function parseRequired(cell: string | undefined, reportError: ReportError): boolean {
  const isRequired = cell ? parseBoolean(cell) : true;
  if (isRequired === undefined) reportError('required', 'Enter Yes or No.');
  return isRequired ?? true;
}

function parseAnswers(
  cells: ProcedureCells,
  key: 'abnormal_values' | 'condition_answer',
  task: DraftTask,
  reportError: ReportError,
): string[] {
  const valuesByName = new Map(getAnswerValues(task).map((value) => [normalizeName(value), value]));
  if (valuesByName.size === 0) return [];

  const isBoolean = task.input_type === 'boolean';
  const values = splitList(cells[key]).flatMap((answer) => {
    const value = valuesByName.get(isBoolean ? `${parseBoolean(answer)}` : normalizeName(answer));
    if (value !== undefined) return [value];
    const expected = isBoolean ? 'Yes or No' : 'one of its choices';
    reportError(key, `“${answer}” is not an answer to “${task.prompt}”. Enter ${expected}.`);
    return [];
  });
  return [...new Set(values)];
}

function parseCondition(
  cells: ProcedureCells,
  earlierTasks: readonly DraftTask[],
  reportError: ReportError,
): VisibilityCondition | null {
  if (!cells.condition_task && !cells.condition_answer) return null;

  const sourceName = normalizeName(cells.condition_task ?? '');
  const source = earlierTasks.findLast((task) => normalizeName(task.prompt) === sourceName);
  if (source === undefined) {
    reportError('condition_task', 'Enter the wording of an earlier task of the same node.');
    return null;
  }
  const isChoice = source.choices.includes(cells.condition_answer ?? '');
  if (!isChoice && /^outoflimits?$/.test(normalizeKeyword(cells.condition_answer ?? ''))) {
    return { type: 'out_of_limit', task_id: source.id };
  }
  const values = parseAnswers(cells, 'condition_answer', source, reportError);
  return { type: 'answer', task_id: source.id, values };
}
