import { isOutOfLimit } from '@gaugewalk/domain';

import {
  createSyncFields,
  isRunOpen,
  reviseRecord,
  type Draft,
  type Run,
  type TaskInput,
  type TaskResult,
} from '../records';
import { selectDrafts } from '../selectors/entries';
import { getNotes } from '../selectors/indexes';
import type { Transaction } from '../transaction';
import { getOrCreateTaskInput, removeTaskInput, type TaskContext } from './task-context';

interface WrittenResult {
  result: TaskResult;
  isNew: boolean;
}

/** The result that `input` changes, or undefined when it will create one. */
function getInputResult({ state }: Transaction, input: TaskInput): TaskResult | undefined {
  return state.results[input.run_id]?.[input.result_id];
}

/** Turns the task's input into its result. `value` is a valid value, or null to skip the task. */
export function writeResult(
  transaction: Transaction,
  context: TaskContext,
  value: string | null,
): WrittenResult {
  const { run, task } = context;
  const input = getOrCreateTaskInput(transaction, context);
  if (value === null) return writeSkippedResult(transaction, run, input);
  const fields = { value, skipped: false, out_of_limit: isOutOfLimit(task, value) };
  return putResult(transaction, run, input, fields);
}

/** Does not read the run's procedure version, whose stored row may be unreadable. */
export function writeSkippedResult(
  transaction: Transaction,
  run: Run,
  input: TaskInput,
): WrittenResult {
  return putResult(transaction, run, input, { value: '', skipped: true, out_of_limit: false });
}

function putResult(
  transaction: Transaction,
  run: Run,
  input: TaskInput,
  fields: Pick<TaskResult, 'value' | 'skipped' | 'out_of_limit'>,
): WrittenResult {
  const existingResult = getInputResult(transaction, input);
  const content = { ...fields, recorded_at: transaction.now };

  removeTaskInput(transaction, input);
  if (existingResult?.value === content.value) return { result: existingResult, isNew: false };

  const result = existingResult
    ? reviseRecord(existingResult, content)
    : {
        ...createSyncFields(input.result_id),
        ...content,
        run_id: run.id,
        task_id: input.task_id,
        procedure_version: run.procedure_version,
        corrected_result_id: input.corrected_result_id,
      };
  transaction.put('results', result.id, result);
  return { result, isNew: existingResult === undefined };
}

/** A run that has ended takes no new revision, so a later correction is not counted. */
export function changeResultCount(transaction: Transaction, run: Run, difference: number): void {
  if (difference === 0 || !isRunOpen(run)) return;
  transaction.put(
    'runs',
    run.id,
    reviseRecord(run, { result_count: run.result_count + difference }),
  );
}

function getNoteDrafts({ state }: Transaction, parentId: string): Draft<'note'>[] {
  return selectDrafts(state, 'note').filter((draft) => draft.fields.parent_id === parentId);
}

/** Whether notes, saved or in draft, refer to the result that `input` has not yet created. */
export function hasNotesWithoutResult(transaction: Transaction, input: TaskInput): boolean {
  return (
    !getInputResult(transaction, input) &&
    (getNotes(transaction.state.notes, input.result_id).length > 0 ||
      getNoteDrafts(transaction, input.result_id).length > 0)
  );
}

/** Removes `input`. Notes written for an unsaved correction move to the original result. */
export function cancelTaskInput(transaction: Transaction, input: TaskInput): void {
  removeTaskInput(transaction, input);
  if (input.corrected_result_id === null || !hasNotesWithoutResult(transaction, input)) return;
  for (const note of getNotes(transaction.state.notes, input.result_id)) {
    transaction.put('notes', note.id, reviseRecord(note, { parent_id: input.corrected_result_id }));
  }
  for (const draft of getNoteDrafts(transaction, input.result_id)) {
    const fields = { ...draft.fields, parent_id: input.corrected_result_id };
    transaction.put('drafts', draft.id, { ...draft, fields });
  }
}
