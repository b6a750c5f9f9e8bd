import { isUnusualReading, parseReading } from '@gaugewalk/domain';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount, useAppSelector, useServices } from '../../shell';
import {
  discardTaskInput,
  isUnsynced,
  saveResult,
  setTaskInput,
  startCorrection,
} from '../../state';
import {
  type EntryMode,
  type EntryTarget,
  selectEntryMode,
  selectEntryText,
  selectIsEntryOutOfLimit,
  selectIsNoteMissing,
} from './entry-selectors';
import type { NodeNavigation } from './use-node-navigation';
import { type PastValues, usePastValues } from './use-past-values';
import { type TaskInputActions, useTaskInput } from './use-task-input';

type EntryOverlay =
  | 'unusual_reading'
  | 'skip_menu'
  | 'skip_task'
  | 'skip_node'
  | 'delete_result'
  | 'correction_reason'
  | 'code_scanner';

export interface TaskEntry {
  mode: EntryMode;
  input: TaskInputActions;
  pastValues: PastValues;
  /** Why the input is not a value of the task. */
  validationMessage: string | undefined;
  /** Why a write failed. */
  failureMessage: string | undefined;
  overlay: EntryOverlay | null;
  setOverlay(overlay: EntryOverlay | null): void;
  /** True from a tap on a blocked Next until the value changes or a note is added. */
  areInstructionsVisible: boolean;
  hideInstructions(): void;
  /** Handles Next and Save correction. */
  submitValue(): void;
  /** Closes "Is this right?", which is not asked again for the same reading. */
  dismissUnusualReading(): void;
  openPreviousTask(): void;
  openCorrection(): void;
  cancelCorrection(): void;
}

export function useTaskEntry(target: EntryTarget, navigation: NodeNavigation): TaskEntry {
  const { store } = useAccount();
  const { haptics } = useServices();
  const routeNavigation = useNavigation();
  const { task } = target;
  const reference = { runId: target.runId, taskId: task.id };
  const { nextCommand } = navigation;
  const result = navigation.current?.result;

  const mode = useAppSelector((state) => selectEntryMode(state, target));
  const pastValues = usePastValues(target);
  const [overlay, setOverlay] = useState<EntryOverlay | null>(null);
  const [hasRequestedInstructions, setHasRequestedInstructions] = useState(false);
  const areInstructionsVisible = useAppSelector(
    (state) => hasRequestedInstructions && selectIsNoteMissing(state, target),
  );
  /** The reading that needs no "Is this right?": the saved one, or the last one asked about. */
  const checkedTextRef = useRef(result?.value);
  const input = useTaskInput(target, resetFeedback);

  function resetFeedback(): void {
    nextCommand.reset();
    setHasRequestedInstructions(false);
  }

  /** Returns whether it opened the dialog. */
  function openDialogIfUnusual(text: string): boolean {
    const reading = parseReading(text);
    if (!reading.isValid || text === checkedTextRef.current) return false;
    if (!isUnusualReading(reading.value, pastValues.recentReadings)) return false;
    haptics.play('warning');
    setOverlay('unusual_reading');
    return true;
  }

  function dismissUnusualReading(): void {
    checkedTextRef.current = selectEntryText(store.getState(), target);
    setOverlay(null);
  }

  function advanceUnlessNoteMissing(): void {
    if (selectIsNoteMissing(store.getState(), target)) {
      haptics.play('warning');
      setHasRequestedInstructions(true);
    } else {
      navigation.openNextTask();
    }
  }

  function submitValue(): void {
    const value = selectEntryText(store.getState(), target);
    const isOptionalAndEmpty = !task.required && value.trim() === '';
    input.clearError();

    if (mode === 'correcting') {
      if (input.validateText() && !openDialogIfUnusual(value)) setOverlay('correction_reason');
    } else if (mode === 'editing' && isOptionalAndEmpty && result) {
      setOverlay('delete_result');
    } else if (mode === 'read_only' || isOptionalAndEmpty) {
      void nextCommand.run(
        () => store.dispatch(discardTaskInput(reference)),
        advanceUnlessNoteMissing,
      );
    } else if (!openDialogIfUnusual(value)) {
      void nextCommand.run(
        () => store.dispatch(saveResult({ ...reference, value })),
        advanceUnlessNoteMissing,
      );
    }
  }

  /**
   * A value that is shown as out of limit is saved on leaving, which marks the task as needing a
   * note. Any other input, or one whose write fails, stays a draft that blocks the run's completion.
   */
  function saveIfOutOfLimit(): void {
    const state = store.getState();
    if (mode !== 'editing' || !selectIsEntryOutOfLimit(state, target)) return;
    void store.dispatch(saveResult({ ...reference, value: selectEntryText(state, target) }));
  }

  const handleBeforeRemove = useEffectEvent(() => {
    saveIfOutOfLimit();
    if (mode === 'correcting' && selectEntryText(store.getState(), target) === '') {
      void store.dispatch(discardTaskInput(reference));
    }
  });
  useEffect(
    () => routeNavigation.addListener('beforeRemove', () => handleBeforeRemove()),
    [routeNavigation],
  );

  function openPreviousTask(): void {
    saveIfOutOfLimit();
    navigation.openPreviousTask();
  }

  function openCorrection(): void {
    const isPendingCorrection = result?.corrected_result_id && isUnsynced(result);
    const command = isPendingCorrection
      ? setTaskInput({ ...reference, text: result.value })
      : startCorrection(reference);
    resetFeedback();
    void nextCommand.run(() => store.dispatch(command));
  }

  function cancelCorrection(): void {
    input.clearError();
    void nextCommand.run(() => store.dispatch(discardTaskInput(reference)));
  }

  const error = nextCommand.error ?? input.error;
  return {
    mode,
    input,
    pastValues,
    validationMessage: error?.code === 'invalid' ? error.message : undefined,
    failureMessage: error?.code === 'invalid' ? undefined : error?.message,
    overlay,
    setOverlay,
    areInstructionsVisible,
    hideInstructions: resetFeedback,
    submitValue,
    dismissUnusualReading,
    openPreviousTask,
    openCorrection,
    cancelCorrection,
  };
}
