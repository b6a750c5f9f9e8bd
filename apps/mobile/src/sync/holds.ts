import type { RecordType } from '../api/sync-api';
import type { Unsubscribe } from '../device/services';
import { isUnsynced } from '../state/records';
import type { RootState } from '../state/reducer';
import { indexTasksById } from '../state/selectors/indexes';
import { selectRunProcedure } from '../state/selectors/runs';
import { findResult } from '../state/tables';

/** How long a log stays editable before an automatic pass uploads it. */
const LOG_HOLD_MS = 10 * 60 * 1000;

/** What automatic passes leave out, so that nothing turns read-only while it is being edited. */
interface Holds {
  holdNode(runId: string, nodeId: string): Unsubscribe;
  holdRecord(recordId: string): Unsubscribe;
  /** A note or photo is held when its parent is. */
  isHeld(state: RootState, recordId: string, now: Date): boolean;
}

export function createHolds(): Holds {
  // Sets of objects, so two screens can hold the same key and release it independently.
  const nodeHolds = new Set<{ runId: string; nodeId: string }>();
  const recordHolds = new Set<{ recordId: string }>();

  function isInHeldNode(state: RootState, resultId: string): boolean {
    if (nodeHolds.size === 0) return false;
    const result = findResult(state, resultId);
    if (!result) return false;
    const procedure = selectRunProcedure(state, result.run_id);
    const node = procedure && indexTasksById(procedure).get(result.task_id)?.node;
    return [...nodeHolds].some(
      ({ runId, nodeId }) => runId === result.run_id && nodeId === node?.id,
    );
  }

  function isHeld(state: RootState, id: string, now: Date): boolean {
    if ([...recordHolds].some(({ recordId }) => recordId === id)) return true;
    const parentId = (state.photos[id] ?? state.notes[id])?.parent_id;
    if (parentId !== undefined) return isHeld(state, parentId, now);
    return isInHeldNode(state, id) || isRecentLog(state, id, now);
  }

  return {
    holdNode: (runId, nodeId) => addHold(nodeHolds, { runId, nodeId }),
    holdRecord: (recordId) => addHold(recordHolds, { recordId }),
    isHeld,
  };
}

function addHold<Hold>(holds: Set<Hold>, hold: Hold): Unsubscribe {
  holds.add(hold);
  return () => holds.delete(hold);
}

function isRecentLog(state: RootState, id: string, now: Date): boolean {
  const log = state.logs[id];
  if (!log || log.category === 'safety') return false;
  // The absolute value releases the log when the clock has been set back.
  return Math.abs(now.getTime() - Date.parse(log.created_at)) < LOG_HOLD_MS;
}

/** True for an unsynced request, follow-up note or safety log. */
export function needsImmediateUpload(state: RootState, id: string): boolean {
  const record = state.workOrders[id] ?? state.notes[id] ?? state.logs[id];
  if (!record || !isUnsynced(record)) return false;
  return (
    id in state.workOrders ||
    state.notes[id]?.parent_type === 'work_order' ||
    state.logs[id]?.category === 'safety'
  );
}

/** True for a note, or a photo of a note, on a task whose result has not been saved yet. */
export function belongsToUnsavedResult(state: RootState, type: RecordType, id: string): boolean {
  const noteId = type === 'photo' ? state.photos[id]?.parent_id : id;
  const parentId = noteId === undefined ? undefined : state.notes[noteId]?.parent_id;
  if (parentId === undefined) return false;
  const hasInput = Object.values(state.taskInputs).some((input) => input.result_id === parentId);
  return hasInput && !findResult(state, parentId);
}
