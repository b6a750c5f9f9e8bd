import type { ProcedureNode, Task } from '@gaugewalk/domain';

import {
  indexTasksById,
  type RootState,
  selectResult,
  selectRunProcedure,
  type TaskReference,
  type TaskResult,
} from '../../state';

/** The task that a note or request is about. Select it with `shallowEqual`. */
export interface TaskSubject {
  node: ProcedureNode;
  task: Task;
  /** Undefined while the task has no saved value. */
  result: TaskResult | undefined;
}

export function selectTaskLocation(
  state: RootState,
  { runId, taskId }: TaskReference,
): Omit<TaskSubject, 'result'> | undefined {
  const procedure = selectRunProcedure(state, runId);
  return procedure && indexTasksById(procedure).get(taskId);
}

/** `resultId` identifies a result on this phone, or is the id that a task input has reserved. */
export function selectTaskSubject(state: RootState, resultId: string): TaskSubject | undefined {
  const result = selectResult(state, resultId);
  const owner =
    result ?? Object.values(state.taskInputs).find((input) => input.result_id === resultId);
  const location =
    owner && selectTaskLocation(state, { runId: owner.run_id, taskId: owner.task_id });
  return location && { ...location, result };
}
