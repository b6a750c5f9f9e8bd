import { router } from 'expo-router';

import { useAccount, useCommand } from '../../shell';
import { type CommandError, type CommandResult, reserveResultId, saveResult } from '../../state';
import { useOpenNote } from '../notes/use-open-note';
import { useOpenWorkOrderForm } from '../work-orders/use-open-work-order-form';
import {
  type EntryTarget,
  selectEntryMode,
  selectEntryText,
  selectInputStatus,
} from './entry-selectors';

export interface TaskLinks {
  error: CommandError | null;
  addNote(): void;
  openHistory(): void;
  openRequestForm(): void;
}

/** Opens the screens that Task entry leads to and returns from. */
export function useTaskLinks(target: EntryTarget): TaskLinks {
  const { store } = useAccount();
  const { run, error } = useCommand();
  const noteOpener = useOpenNote();
  const requestOpener = useOpenWorkOrderForm();
  const reference = { runId: target.runId, taskId: target.task.id };

  /** Saves a complete value, so that a note or request that is about it has a result to link to. */
  async function saveCompleteValue(): Promise<CommandResult<unknown>> {
    const state = store.getState();
    const status = selectInputStatus(state, target);
    const isComplete = status === 'in_range' || status === 'out_of_limit';
    if (!isComplete || selectEntryMode(state, target) !== 'editing') {
      return { isOk: true, value: undefined };
    }
    return store.dispatch(saveResult({ ...reference, value: selectEntryText(state, target) }));
  }

  async function saveOrReserveResult(): Promise<CommandResult<string>> {
    const outcome = await saveCompleteValue();
    return outcome.isOk ? store.dispatch(reserveResultId(reference)) : outcome;
  }

  return {
    error: error ?? noteOpener.error ?? requestOpener.error,
    addNote: () =>
      void run(saveOrReserveResult, (resultId) => noteOpener.openNewNote('task_result', resultId)),
    openHistory: () => router.navigate({ pathname: '/tasks/[taskId]/history', params: reference }),
    openRequestForm: () =>
      void run(saveCompleteValue, () => requestOpener.openTaskRequest(reference)),
  };
}
