import type { ProcedureNode, Task } from '@gaugewalk/domain';

import { indexTasksById, type RootState, selectRunProcedure } from '../../state';

/** Finds the task in the version that the run uses, or else in the latest version that has it. */
export function selectHistoryTask(
  state: RootState,
  taskId: string,
  runId: string | undefined,
): { node: ProcedureNode; task: Task } | undefined {
  const runProcedure = runId === undefined ? undefined : selectRunProcedure(state, runId);
  const procedure =
    runProcedure ??
    Object.values(state.procedures)
      .sort((first, second) => second.version - first.version)
      .find((candidate) => indexTasksById(candidate).has(taskId));
  return procedure && indexTasksById(procedure).get(taskId);
}
