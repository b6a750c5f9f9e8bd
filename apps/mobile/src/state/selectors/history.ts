import { getVisibleTasks, type HistoryItem, type User } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { TaskResult } from '../records';
import type { RootState } from '../reducer';
import { listRows, type Tables } from '../tables';
import type { HistoryView } from '../views';
import { mergeNotes, selectNoteTables, SYNCED, type NoteTables } from './entries';
import { compareTimestamps, indexTasksById, mergeById, NO_ROWS } from './indexes';
import { indexRunResultsByTaskId, selectRunProcedure, selectRunResults } from './runs';

/** The state that `mergeHistory` reads. */
type LocalHistory = NoteTables & Pick<Tables, 'results' | 'runs' | 'procedures'> & { user: User };

export const selectLocalHistory = createSelector(
  [
    selectNoteTables,
    (state: RootState) => state.results,
    (state: RootState) => state.runs,
    (state: RootState) => state.procedures,
    (state: RootState) => state.user,
  ],
  (noteTables, results, runs, procedures, user): LocalHistory => ({
    ...noteTables,
    results,
    runs,
    procedures,
    user,
  }),
);

export function selectHistoryRevision(state: RootState): number {
  return state.syncStatus.historyRevision;
}

/** Merges `cachedItems` with this phone's results that match `isIncluded`, newest first. */
export function mergeHistory(
  cachedItems: readonly HistoryItem[],
  local: LocalHistory,
  isIncluded: (result: TaskResult) => boolean,
): HistoryView[] {
  const results = listRows(local.results).flatMap((runResults) =>
    listRows(runResults).filter(isIncluded),
  );
  return mergeResults(cachedItems, local, results);
}

/** `mergeHistory` for `taskIds`. It reads only the runs whose procedure has one of the tasks. */
export function mergeTaskHistory(
  cachedItems: readonly HistoryItem[],
  local: LocalHistory,
  taskIds: readonly string[],
): HistoryView[] {
  const taskIdSet = new Set(taskIds);
  const results = listRows(local.runs).flatMap(({ id: runId }) => {
    const procedure = selectRunProcedure(local, runId);
    const tasksById = procedure && indexTasksById(procedure);
    if (tasksById && !taskIds.some((taskId) => tasksById.has(taskId))) return NO_ROWS;
    return selectRunResults(local, runId).filter((result) => taskIdSet.has(result.task_id));
  });
  return mergeResults(cachedItems, local, results);
}

function mergeResults(
  cachedItems: readonly HistoryItem[],
  local: LocalHistory,
  localResults: readonly TaskResult[],
): HistoryView[] {
  const cachedNotesById = new Map(cachedItems.map((item) => [item.id, item.notes]));
  return mergeById<Omit<HistoryView, 'notes'>>(
    cachedItems.map((item) => ({ ...item, ...SYNCED })),
    localResults.map((result) => createLocalItem(local, result)),
    local.deletions,
  )
    .map((item) => ({ ...item, notes: mergeNotes(local, item.id, cachedNotesById.get(item.id)) }))
    .sort(
      (first, second) =>
        compareTimestamps(second.recorded_at, first.recorded_at) ||
        Number(second.corrected_result_id === first.id) -
          Number(first.corrected_result_id === second.id),
    );
}

function createLocalItem(local: LocalHistory, result: TaskResult): Omit<HistoryView, 'notes'> {
  const procedure = selectRunProcedure(local, result.run_id);
  const location = procedure && indexTasksById(procedure).get(result.task_id);
  const answers = indexRunResultsByTaskId(selectRunResults(local, result.run_id));
  return {
    ...result,
    user_id: local.user.id,
    display_name: local.user.display_name,
    unit: location?.task.unit ?? null,
    not_applicable:
      location !== undefined &&
      !getVisibleTasks(location.node.tasks, answers).includes(location.task),
  };
}
