import { MAX_NAME_LENGTH } from '../constants';
import { parseReading } from '../rules/reading';
import { scheduleSchema, type Asset } from '../schemas/procedure';
import { convertToPublishedSchedule } from './procedure-conversion';
import {
  countTasks,
  MAX_TASKS_PER_PROCEDURE,
  type DraftNode,
  type DraftSchedule,
  type DraftTask,
  type ProcedureDraft,
} from './procedure-draft';
import { canBeOutOfLimit, getAnswerValues, normalizeDraft } from './procedure-normalization';

export const MAX_CODE_LENGTH = 40;
const MAX_PROMPT_LENGTH = 300;
const MAX_UNIT_LENGTH = 20;
const MIN_CHOICE_COUNT = 2;

export type DraftField = keyof (ProcedureDraft & DraftSchedule & DraftNode & DraftTask);

/** A reason why a draft cannot be published. Without ids, it concerns the procedure itself. */
export interface DraftIssue {
  nodeId?: string;
  taskId?: string;
  field: DraftField;
  message: string;
}

export interface ValidationContext {
  /** The site's assets that the draft refers to. */
  assetsById: ReadonlyMap<string, Pick<Asset, 'name' | 'retired'>>;
  /** Whether another procedure of the site has the draft's code. */
  isCodeTaken: boolean;
}

type FieldErrors = Partial<Record<DraftField, string>>;

/** The rules for publishing, shared by the editor, the importer and the server. */
export function validateDraft(
  typedDraft: ProcedureDraft,
  context: ValidationContext,
): DraftIssue[] {
  const draft = normalizeDraft(typedDraft);
  return [
    ...convertToIssues(validateProcedureFields(draft, context)),
    ...convertToIssues(validateSchedule(draft.schedule)),
    ...draft.nodes.flatMap((node) => [
      ...convertToIssues(validateNodeFields(node, context), { nodeId: node.id }),
      ...node.tasks.flatMap((task) =>
        convertToIssues(validateTask(task, node.tasks), { nodeId: node.id, taskId: task.id }),
      ),
    ]),
  ];
}

function convertToIssues(
  errors: FieldErrors,
  ids?: Pick<DraftIssue, 'nodeId' | 'taskId'>,
): DraftIssue[] {
  return Object.entries(errors)
    .filter(([, message]) => message !== undefined)
    .map(([field, message]) => ({ ...ids, field: field as DraftField, message }));
}

function validateProcedureFields(draft: ProcedureDraft, context: ValidationContext): FieldErrors {
  return {
    code: context.isCodeTaken
      ? 'Another procedure has this code.'
      : validateRequiredText(draft.code, MAX_CODE_LENGTH, 'Enter a code, such as PR-101.'),
    title: validateRequiredText(draft.title, MAX_NAME_LENGTH, 'Enter a title.'),
    nodes: validateSize(draft.nodes),
  };
}

function validateSize(nodes: readonly DraftNode[]): string | undefined {
  if (nodes.length === 0) return 'Add at least one node.';
  if (countTasks(nodes) <= MAX_TASKS_PER_PROCEDURE) return undefined;
  return `A procedure has at most ${MAX_TASKS_PER_PROCEDURE} tasks. Split this one.`;
}

function validateSchedule(schedule: DraftSchedule | null): FieldErrors {
  if (schedule === null) return {};
  const issues = scheduleSchema.safeParse(convertToPublishedSchedule(schedule)).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

function validateNodeFields(node: DraftNode, { assetsById }: ValidationContext): FieldErrors {
  const asset = assetsById.get(node.asset_id ?? '');
  const retiredMessage = asset?.retired
    ? `${asset.name} is retired. Choose another asset or restore it.`
    : undefined;
  return {
    asset_id: asset === undefined ? 'Choose an asset.' : retiredMessage,
    title: validateRequiredText(node.title, MAX_NAME_LENGTH, 'Enter a title for this node.'),
    tag_code: validateLength(node.tag_code, MAX_NAME_LENGTH),
    tasks: node.tasks.length === 0 ? 'Add at least one task.' : undefined,
  };
}

function validateTask(task: DraftTask, nodeTasks: readonly DraftTask[]): FieldErrors {
  const answerValues = getAnswerValues(task);
  const isAlwaysAbnormal =
    answerValues.length > 0 && task.abnormal_values.length === answerValues.length;
  return {
    prompt: validateRequiredText(task.prompt, MAX_PROMPT_LENGTH, 'Enter what to read or check.'),
    unit: validateLength(task.unit, MAX_UNIT_LENGTH),
    min: validateLimit(task.min),
    max: validateLimit(task.max) ?? validateLimitOrder(task),
    choices: task.input_type === 'choice' ? validateChoices(task.choices) : undefined,
    abnormal_values: isAlwaysAbnormal ? 'At least one answer must be normal.' : undefined,
    visibility_condition: validateCondition(task, nodeTasks),
  };
}

/** A limit must be a reading that the phone accepts. */
function validateLimit(limit: string): string | undefined {
  const reading = parseReading(limit);
  return reading.isValid || reading.reason === 'empty' ? undefined : reading.message;
}

function validateLimitOrder({ min, max }: DraftTask): string | undefined {
  const isReversed = min !== '' && max !== '' && Number(min) > Number(max);
  return isReversed ? `The maximum is below the minimum of ${min}.` : undefined;
}

function validateChoices(choices: readonly string[]): string | undefined {
  if (choices.length < MIN_CHOICE_COUNT) return 'Enter at least two choices.';
  if (choices.some((choice) => choice.length > MAX_NAME_LENGTH)) {
    return `Use at most ${MAX_NAME_LENGTH} characters for a choice.`;
  }
  const keys = choices.map((choice) => choice.toLowerCase());
  const duplicate = choices.find((choice, index) => keys.indexOf(choice.toLowerCase()) < index);
  return duplicate && `“${duplicate}” is listed twice.`;
}

/** A condition may only refer to an earlier task, which also rules out cycles. */
function validateCondition(task: DraftTask, nodeTasks: readonly DraftTask[]): string | undefined {
  const condition = task.visibility_condition;
  if (condition === null) return undefined;

  const source = nodeTasks.find(({ id }) => id === condition.task_id);
  if (source === undefined) return 'The task that this one depends on is no longer in this node.';
  if (source === task) return 'A task cannot depend on itself.';
  if (nodeTasks.indexOf(source) > nodeTasks.indexOf(task)) {
    return `“${source.prompt}” must come before this task.`;
  }
  if (condition.type === 'out_of_limit') {
    return canBeOutOfLimit(source)
      ? undefined
      : `“${source.prompt}” has no limits, so it is never out of limit.`;
  }

  const answerValues = getAnswerValues(source);
  if (answerValues.length === 0) return `“${source.prompt}” is not a yes/no or pick-list task.`;
  if (condition.values.length === 0) return 'Choose at least one answer.';
  const unknownValue = condition.values.find((value) => !answerValues.includes(value));
  return unknownValue && `“${unknownValue}” is not an answer to “${source.prompt}”.`;
}

function validateRequiredText(
  text: string,
  maxLength: number,
  emptyMessage: string,
): string | undefined {
  return text === '' ? emptyMessage : validateLength(text, maxLength);
}

function validateLength(text: string, maxLength: number): string | undefined {
  return text.length > maxLength ? `Use at most ${maxLength} characters.` : undefined;
}
