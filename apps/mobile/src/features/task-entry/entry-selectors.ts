import type { Task } from '@gaugewalk/domain';

import {
  isUnsynced,
  type NoteView,
  type RootState,
  selectIsRunOpen,
  selectNotes,
  selectTaskInput,
  selectTaskResult,
} from '../../state';
import { getInputStatus, type InputStatus } from './input-status';

// Each selector returns a primitive or a stable array, so that a keypress renders only the
// components that show the typed text.

const NO_NOTES: NoteView[] = [];

export interface EntryTarget {
  runId: string;
  task: Task;
}

export type EntryMode = 'editing' | 'correcting' | 'read_only';

export function selectEntryMode(state: RootState, { runId, task }: EntryTarget): EntryMode {
  const input = selectTaskInput(state, runId, task.id);
  if (input) return input.corrected_result_id === null ? 'editing' : 'correcting';

  const result = selectTaskResult(state, runId, task.id);
  const isChangeable =
    !result || (isUnsynced(result) && !result.skipped && result.corrected_result_id === null);
  return isChangeable && selectIsRunOpen(state, runId) ? 'editing' : 'read_only';
}

/** The typed text if there is any, and otherwise the saved value. */
export function selectEntryText(state: RootState, { runId, task }: EntryTarget): string {
  const input = selectTaskInput(state, runId, task.id);
  return input?.text ?? selectTaskResult(state, runId, task.id)?.value ?? '';
}

export function selectInputStatus(state: RootState, target: EntryTarget): InputStatus {
  const isFinal = selectTaskInput(state, target.runId, target.task.id) === undefined;
  return getInputStatus(target.task, selectEntryText(state, target), isFinal);
}

export function selectIsEntryOutOfLimit(state: RootState, target: EntryTarget): boolean {
  return selectInputStatus(state, target) === 'out_of_limit';
}

/** The id that the task's result has, or will have once its input is saved. */
export function selectEntryResultId(
  state: RootState,
  { runId, task }: EntryTarget,
): string | undefined {
  const input = selectTaskInput(state, runId, task.id);
  return input?.result_id ?? selectTaskResult(state, runId, task.id)?.id;
}

export function selectEntryNotes(state: RootState, target: EntryTarget): NoteView[] {
  const resultId = selectEntryResultId(state, target);
  const notes = resultId === undefined ? NO_NOTES : selectNotes(state, resultId);
  return notes.length === 0 ? NO_NOTES : notes;
}

export function selectIsNoteMissing(state: RootState, target: EntryTarget): boolean {
  return (
    selectIsRunOpen(state, target.runId) &&
    selectIsEntryOutOfLimit(state, target) &&
    selectEntryNotes(state, target).length === 0
  );
}
