import type { Task, VisibilityCondition } from '../schemas/procedure';

interface Answer {
  value: string;
  out_of_limit: boolean;
  skipped: boolean;
}

/**
 * Returns the tasks of one node that apply, in order. A conditional task applies only when the
 * task that it depends on applies and has an answer that meets the condition.
 */
export function getVisibleTasks<NodeTask extends Pick<Task, 'id' | 'visibility_condition'>>(
  tasks: readonly NodeTask[],
  answersByTaskId: ReadonlyMap<string, Answer>,
): NodeTask[] {
  const visibleTasksById = new Map<string, NodeTask>();
  for (const task of tasks) {
    const condition = task.visibility_condition;
    const isVisible =
      condition === null ||
      (visibleTasksById.has(condition.task_id) &&
        meetsCondition(answersByTaskId.get(condition.task_id), condition));
    if (isVisible) visibleTasksById.set(task.id, task);
  }
  return [...visibleTasksById.values()];
}

function meetsCondition(answer: Answer | undefined, condition: VisibilityCondition): boolean {
  if (answer === undefined || answer.skipped) return false;
  return condition.type === 'answer'
    ? condition.values.includes(answer.value)
    : answer.out_of_limit;
}
