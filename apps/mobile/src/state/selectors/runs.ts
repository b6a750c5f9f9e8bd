import {
  getRunProgress,
  indexEffectiveResults,
  type NodeProgress,
  type Procedure,
  type User,
} from '@gaugewalk/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  getProcedureKey,
  getTaskInputKey,
  isNodeUnlocked,
  isRunOpen,
  isUnsynced,
  type Run,
  type RunPosition,
  type TaskInput,
  type TaskResult,
} from '../records';
import type { RootState } from '../reducer';
import { findResult, listRows, type Tables } from '../tables';
import type { RunStatus, RunView, SiteRunView } from '../views';
import { compareTimestamps, getNotes, getPhotos, mergeById, NO_ROWS } from './indexes';
import { selectOpenRunsByProcedureId } from './procedures';

/** Counts the unsynced records among `runResults`, their notes and the photos of those. */
const countUnsyncedChildren = weakMapMemoize(
  (runResults: readonly TaskResult[], notes: Tables['notes'], photos: Tables['photos']): number => {
    const runNotes = runResults.flatMap((result) => getNotes(notes, result.id));
    const runPhotos = runNotes.flatMap((note) => getPhotos(photos, note.id));
    return [...runResults, ...runNotes, ...runPhotos].filter(isUnsynced).length;
  },
);

type RunTables = Pick<Tables, 'runs' | 'results' | 'notes' | 'photos'>;

/** Counts the run itself and its results, notes and photos. */
export function selectRunUnsyncedCount(state: RunTables, runId: string): number {
  const run = state.runs[runId];
  const childCount = countUnsyncedChildren(
    selectRunResults(state, runId),
    state.notes,
    state.photos,
  );
  return childCount + (run && isUnsynced(run) ? 1 : 0);
}

const createRunView = weakMapMemoize((run: Run, status: RunStatus): RunView => ({
  ...run,
  status,
}));

function getRunStatus(tables: RunTables, run: Run): RunStatus {
  if (run.abandoned_at !== null) return 'abandoned';
  if (run.completed_at === null) return 'in_progress';
  return selectRunUnsyncedCount(tables, run.id) > 0 ? 'completed' : 'uploaded';
}

export function selectRun(state: RootState, runId: string): RunView | undefined {
  const run = state.runs[runId];
  return run && createRunView(run, getRunStatus(state, run));
}

function compareNewestFirst(first: { started_at: string }, second: { started_at: string }): number {
  return compareTimestamps(second.started_at, first.started_at);
}

export const selectRuns = createSelector(
  [
    (state: RootState) => state.runs,
    (state: RootState) => state.results,
    (state: RootState) => state.notes,
    (state: RootState) => state.photos,
  ],
  (runs, results, notes, photos) =>
    Object.values(runs)
      .map((run) => createRunView(run, getRunStatus({ runs, results, notes, photos }, run)))
      .sort(compareNewestFirst),
);

// Separate, because this phone's runs change with every save and the downloaded ones rarely do.
const selectRemoteRunViews = createSelector(
  [(state: RootState) => state.remoteRuns],
  (remoteRuns) =>
    Object.values(remoteRuns)
      .map((run): SiteRunView => ({ ...run, is_local: false }))
      .sort(compareNewestFirst),
);

const createLocalSiteRunView = weakMapMemoize(
  (run: Run, { id: user_id, display_name }: User): SiteRunView => ({
    ...run,
    user_id,
    display_name,
    is_local: true,
  }),
);

export const selectSiteRuns = createSelector(
  [(state: RootState) => state.runs, selectRemoteRunViews, (state: RootState) => state.user],
  (runs, remoteRuns, user) =>
    mergeById(
      remoteRuns,
      listRows(runs).map((run) => createLocalSiteRunView(run, user)),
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

export function selectRunResults(
  state: Pick<Tables, 'results'>,
  runId: string,
): readonly TaskResult[] {
  const runResults = state.results[runId];
  return runResults ? listRows(runResults) : NO_ROWS;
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

export function selectNodeProgress(
  state: RootState,
  runId: string,
  nodeId: string,
): NodeProgress<TaskResult> | undefined {
  return selectRunProgress(state, runId)?.nodes.find(({ node }) => node.id === nodeId);
}

export const indexRunResultsByTaskId = weakMapMemoize((runResults: readonly TaskResult[]) =>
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
  return findResult(state, id);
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
  return isNodeUnlocked(state.runs[runId], nodeId);
}

export function selectIsRunOpen(state: RootState, runId: string): boolean {
  const run = state.runs[runId];
  return run !== undefined && isRunOpen(run);
}
