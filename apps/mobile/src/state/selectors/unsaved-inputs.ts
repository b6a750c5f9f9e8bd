import type { ProcedureNode, Task } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import { getTaskInputKey } from '../records';
import type { RootState } from '../reducer';
import { selectId } from './indexes';
import { selectRunProgress } from './runs';

export interface UnsavedInput {
  node: ProcedureNode;
  task: Task;
  text: string;
}

/** The visible tasks of a run whose typed text is not their saved value, in route order. */
export const selectUnsavedInputs = createSelector(
  [selectRunProgress, (state: RootState) => state.taskInputs, selectId],
  (progress, taskInputs, runId): UnsavedInput[] =>
    (progress?.nodes ?? []).flatMap(({ node, tasks }) =>
      tasks.flatMap(({ task, result }) => {
        const text = taskInputs[getTaskInputKey(runId, task.id)]?.text.trim() ?? '';
        return text === '' || text === result?.value ? [] : [{ node, task, text }];
      }),
    ),
);
