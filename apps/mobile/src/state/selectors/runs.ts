import {
  getRunProgress,
  groupByKey,
  indexEffectiveResults,
  type Procedure,
} from '@gaugewalk/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  getProcedureKey,
  getTaskInputKey,
  isUnsynced,
  type Run,
  type RunPosition,
  type TaskInput,
  type TaskResult,
} from '../records';
import type { RootState } from '../reducer';
import type { Tables } from '../tables';
import type { RunStatus, RunView, SiteRunView } from '../views';
import {
  compareTimestamps,
  getNotes,
  getUnsyncedRows,
  indexResultsByRunId,
  mergeById,
  NO_ROWS,
} from './indexes';
import { selectOpenRunsByProcedureId } from './procedures';

/** The ids of the runs of all unsynced results, notes and photos, grouped to count them. */
const selectUnsyncedRunIds = createSelector(
  [
    (state: RootState) => state.results,
    (state: RootState) => state.notes,
    (state: RootState) => state.photos,
  ],
  (results, notes, photos) => {
    const photoNotes = getUnsyncedRows(photos).flatMap((photo) => notes[photo.parent_id] ?? []);
    const noteResults = [...getUnsyncedRows(notes), ...photoNotes].flatMap(
      (note) => results[note.parent_id] ?? [],
    );
    return groupByKey([...getUnsyncedRows(results), ...noteResults], (result) => result.run_id);
  },
);

/** Counts the run itself and its results, notes and photos. */
export function selectRunUnsyncedCount(state: RootState, runId: string): number {
  const run = state.runs[runId];
  const childCount = selectUnsyncedRunIds(state).get(runId)?.length ?? 0;
  return childCount + (run && isUnsynced(run) ? 1 : 0);
}

const createRunView = weakMapMemoize((run: Run, status: RunStatus): RunView => ({
  ...run,
  status,
}));

function getRunStatus(run: Run, hasUnsyncedChildren: () => boolean): RunStatus {
  if (run.abandoned_at !== null) return 'abandoned';
  if (run.completed_at === null) return 'in_progress';
  return isUnsynced(run) || hasUnsyncedChildren() ? 'completed' : 'uploaded';
}

export function selectRun(state: RootState, runId: string): RunView | undefined {
  const run = state.runs[runId];
  const hasUnsyncedChildren = (): boolean => selectUnsyncedRunIds(state).has(runId);
  return run && createRunView(run, getRunStatus(run, hasUnsyncedChildren));
}

function compareNewestFirst(first: { started_at: string }, second: { started_at: string }): number {
  return compareTimestamps(second.started_at, first.started_at);
}

export const selectRuns = createSelector(
  [(state: RootState) => state.runs, selectUnsyncedRunIds],
  (runs, unsyncedRunIds) =>
    Object.values(runs)
      .map((run) =>
        createRunView(
          run,
          getRunStatus(run, () => unsyncedRunIds.has(run.id)),
        ),
      )
      .sort(compareNewestFirst),
);

export const selectSiteRuns = createSelector(
  [
    (state: RootState) => state.runs,
    (state: RootState) => state.remoteRuns,
    (state: RootState) => state.user,
  ],
  (runs, remoteRuns, { id: user_id, display_name }) =>
    mergeById<SiteRunView>(
      Object.values(remoteRuns).map((run) => ({ ...run, is_local: false })),
      Object.values(runs).map((run) => ({ ...run, user_id, display_name, is_local: true })),
      {},
    ).sort(compareNewestFirst),
);

export function selectOpenRun(state: RootState, procedureId: string): RunView | undefined {
  const run = selectOpenRunsByProcedureId(state).get(procedureId);
  return run && createRunView(run, 'in_progress');
}

/** The version that the run started with. */
export function selectRunProcedure(
  state: Pick<Tables, 'runs' | 'procedures'>,
  runId: string,
): Procedure | undefined {
  const run = state.runs[runId];
  return run && state.procedures[getProcedureKey(run.procedure_id, run.procedure_version)];
}

export function selectRunResults(state: Pick<Tables, 'results'>, runId: string): TaskResult[] {
  return indexResultsByRunId(state.results).get(runId) ?? NO_ROWS;
}

export const selectRunProgress = createSelector(
  [
    (state: RootState, runId: string) => selectRunProcedure(state, runId),
    (state: RootState, runId: string) => selectRunResults(state, runId),
    (state: RootState) => state.notes,
  ],
  (procedure, results, notes) => {
    const resultsWithNote = results.filter(({ id }) => getNotes(notes, id).length > 0);
    const resultIdsWithNote = new Set(resultsWithNote.map(({ id }) => id));
    return procedure && getRunProgress(procedure, results, resultIdsWithNote);
  },
);

export const indexRunResultsByTaskId = weakMapMemoize((runResults: TaskResult[]) =>
  indexEffectiveResults(runResults),
);

/** The result that counts for the task: the correction, if there is one. */
export function selectTaskResult(
  state: RootState,
  runId: string,
  taskId: string,
): TaskResult | undefined {
  return indexRunResultsByTaskId(selectRunResults(state, runId)).get(taskId);
}

export function selectResult(state: RootState, id: string): TaskResult | undefined {
  return state.results[id];
}

export function selectTaskInput(
  state: RootState,
  runId: string,
  taskId: string,
): TaskInput | undefined {
  return state.taskInputs[getTaskInputKey(runId, taskId)];
}

export function selectRunPosition(state: RootState, runId: string): RunPosition | undefined {
  return state.runPositions[runId];
}

export function selectIsNodeUnlocked(state: RootState, runId: string, nodeId: string): boolean {
  return state.runs[runId]?.node_unlocks.some((unlock) => unlock.node_id === nodeId) ?? false;
}
