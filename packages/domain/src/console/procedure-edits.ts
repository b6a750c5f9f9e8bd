import type { VisibilityCondition } from '../schemas/procedure';
import type { DraftNode, DraftTask } from './procedure-draft';

export function createNode(id: string): DraftNode {
  return { id, title: '', asset_id: null, tag_code: '', tasks: [] };
}

export function createTask(id: string): DraftTask {
  return {
    id,
    prompt: '',
    input_type: 'number',
    unit: '',
    min: '',
    max: '',
    choices: [],
    required: true,
    out_of_limit_instructions: '',
    abnormal_values: [],
    visibility_condition: null,
  };
}

/** Replaces task ids together with the conditions that refer to them. */
export function replaceTaskIds(
  tasks: readonly DraftTask[],
  getNewId: (id: string) => string,
): DraftTask[] {
  const newIdsById = new Map(tasks.map((task) => [task.id, getNewId(task.id)]));
  const remapId = (id: string): string => newIdsById.get(id) ?? id;
  return tasks.map(({ visibility_condition: condition, ...task }) => ({
    ...task,
    id: remapId(task.id),
    visibility_condition: condition && { ...condition, task_id: remapId(condition.task_id) },
  }));
}

export function duplicateNode(node: DraftNode, createId: () => string): DraftNode {
  return { ...node, id: createId(), tasks: replaceTaskIds(node.tasks, () => createId()) };
}

/** Renames a choice, or removes it if `text` is null. Updates the references to it. */
export function editChoice(
  tasks: readonly DraftTask[],
  { taskId, index, text }: { taskId: string; index: number; text: string | null },
): DraftTask[] {
  const source = tasks.find((task) => task.id === taskId);
  const oldText = source?.choices[index];
  if (source === undefined || oldText === undefined) return [...tasks];

  const replacement = text === null ? [] : [text];
  const editValues = (values: readonly string[]): string[] => {
    const valueIndex = findValueIndex(values, source.choices, index);
    return valueIndex === -1 ? [...values] : values.toSpliced(valueIndex, 1, ...replacement);
  };
  return tasks.map((task) => {
    if (task === source) {
      const choices = task.choices.toSpliced(index, 1, ...replacement);
      return { ...task, choices, abnormal_values: editValues(task.abnormal_values) };
    }
    const condition = task.visibility_condition;
    if (condition?.type !== 'answer' || condition.task_id !== taskId) return task;
    const edited: VisibilityCondition = { ...condition, values: editValues(condition.values) };
    return { ...task, visibility_condition: edited };
  });
}

/**
 * While “Low low” is typed it briefly equals the choice “Low”, and must not change the
 * references to that choice: they are updated only if `values` has one for each equal choice.
 */
function findValueIndex(values: readonly string[], choices: string[], index: number): number {
  const isEqual = (text: string): boolean => text === choices[index];
  const isUnambiguous = values.filter(isEqual).length >= choices.filter(isEqual).length;
  return isUnambiguous ? values.findIndex(isEqual) : -1;
}
