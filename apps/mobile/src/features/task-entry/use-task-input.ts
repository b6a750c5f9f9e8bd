import { parseReading } from '@gaugewalk/domain';
import { useState } from 'react';

import { useAccount, useServices } from '../../shell';
import { type CommandError, type CommandResult, saveResult, setTaskInput } from '../../state';
import {
  type EntryTarget,
  selectEntryMode,
  selectEntryText,
  selectIsEntryOutOfLimit,
} from './entry-selectors';
import { getValidationMessage } from './input-status';
import { applyKeypadKey, type KeypadKey } from './keypad-input';

type EntryError = Pick<CommandError, 'code' | 'message'>;

export interface TaskInputActions {
  /** A refused scan or a failed write. */
  error: EntryError | null;
  clearError(): void;
  changeText(text: string): void;
  pressKey(key: KeypadKey): void;
  /** Replaces the input with a scanned code. A number task refuses a code that is not a number. */
  receiveScan(code: string): void;
  /** Saves at once, because a yes/no or pick-list answer is complete and can reveal other tasks. */
  selectAnswer(value: string): void;
  /** Returns whether the input can be saved, and otherwise sets `error`. */
  validateText(): boolean;
}

/** Writes the task's durable input. It reads the store on demand and does not subscribe to it. */
export function useTaskInput(target: EntryTarget, onChange: () => void): TaskInputActions {
  const { store } = useAccount();
  const { haptics } = useServices();
  const [error, setError] = useState<EntryError | null>(null);
  const reference = { runId: target.runId, taskId: target.task.id };

  function isOutOfLimit(): boolean {
    return selectIsEntryOutOfLimit(store.getState(), target);
  }

  function reportOutcome(result: CommandResult<unknown>): void {
    setError(result.isOk ? null : result.error);
  }

  function changeText(text: string): void {
    const wasOutOfLimit = isOutOfLimit();
    void store.dispatch(setTaskInput({ ...reference, text })).then(reportOutcome);
    if (!wasOutOfLimit && isOutOfLimit()) haptics.play('warning');
    onChange();
  }

  function pressKey(key: KeypadKey): void {
    const text = selectEntryText(store.getState(), target);
    const changedText = applyKeypadKey(text, key);
    if (changedText === text) return;
    haptics.play('selection');
    changeText(changedText);
  }

  function receiveScan(code: string): void {
    if (target.task.input_type !== 'number') return changeText(code);

    const reading = parseReading(code);
    if (reading.isValid) return changeText(reading.value);
    haptics.play('error');
    onChange();
    setError({ code: 'invalid', message: reading.message });
  }

  function selectAnswer(value: string): void {
    haptics.play('selection');
    changeText(value);
    if (selectEntryMode(store.getState(), target) === 'editing') {
      void store.dispatch(saveResult({ ...reference, value })).then(reportOutcome);
    }
  }

  function validateText(): boolean {
    const message = getValidationMessage(target.task, selectEntryText(store.getState(), target));
    setError(message === null ? null : { code: 'invalid', message });
    return message === null;
  }

  return {
    error,
    clearError: () => setError(null),
    changeText,
    pressKey,
    receiveScan,
    selectAnswer,
    validateText,
  };
}
