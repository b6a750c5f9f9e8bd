import {
  isValidResultValue,
  MAX_TEXT_LENGTH,
  parseReading,
  removeUnstorableCharacters,
  type Task,
} from '@gaugewalk/domain';

import { createFieldError, requireFound } from '../command-result';
import { isRunOpen, isUnsynced, type TaskResult } from '../records';
import { getNotes } from '../selectors/indexes';
import { selectNodeProgress, selectTaskInput } from '../selectors/runs';
import { createCommand, createInputCommand, type Command } from '../store';
import { findResult } from '../tables';
import type { Transaction } from '../transaction';
import { assertUnsynced, deleteRecord } from './deletions';
import {
  addResultNote,
  assertRunOpen,
  assertTaskWritable,
  getOrCreateTaskInput,
  getTaskContext,
  getUnlockedTaskContext,
  parseReason,
  putTaskInput,
  removeTaskInput,
  requireRun,
  type TaskContext,
  type TaskReference,
} from './task-context';
import {
  cancelTaskInput,
  changeResultCount,
  hasNotesWithoutResult,
  writeResult,
} from './write-result';

export function setTaskInput({ text, ...reference }: TaskReference & { text: string }): Command {
  return createInputCommand((transaction) => {
    const context = getUnlockedTaskContext(transaction.state, reference);
    assertTaskWritable(context);
    putTaskInput(transaction, { ...getOrCreateTaskInput(transaction, context), text });
  });
}

export function discardTaskInput({ runId, taskId }: TaskReference): Command {
  return createCommand((transaction) => {
    const input = selectTaskInput(transaction.state, runId, taskId);
    if (!input) return;
    if (input.corrected_result_id === null && hasNotesWithoutResult(transaction, input)) {
      putTaskInput(transaction, { ...input, text: '' });
    } else {
      cancelTaskInput(transaction, input);
    }
  });
}

/** Resolves to the id that the task's result has or will have, so a note can refer to it. */
export function reserveResultId(reference: TaskReference): Command<string> {
  return createCommand((transaction) => {
    const context = getTaskContext(transaction.state, reference);
    const existingId = context.input?.result_id ?? context.result?.id;
    if (existingId !== undefined) return existingId;

    assertRunOpen(context.run);
    const input = getOrCreateTaskInput(transaction, context);
    putTaskInput(transaction, input);
    return input.result_id;
  });
}

/** An out-of-limit value is saved too. Its task then needs a note before the run can complete. */
export function saveResult({
  value: text,
  ...reference
}: TaskReference & { value: string }): Command<TaskResult> {
  return createCommand((transaction) => {
    const context = getUnlockedTaskContext(transaction.state, reference);
    const value = parseValue(context.task, text);
    if (!context.input && context.result?.value === value) return context.result;
    return recordValue(transaction, context, value, '');
  });
}

export function skipTask({
  reason,
  ...reference
}: TaskReference & { reason: string }): Command<TaskResult> {
  return createCommand((transaction) => {
    const context = getUnlockedTaskContext(transaction.state, reference);
    if (!context.input && context.result?.skipped) return context.result;
    return recordValue(transaction, context, null, parseReason(reason));
  });
}

/** Skips each open task of the node. This is the one change that a locked node allows. */
export function skipNode(request: { runId: string; nodeId: string; reason: string }): Command {
  return createCommand((transaction) => {
    const { runId, nodeId } = request;
    const { run } = requireRun(transaction.state, runId);
    assertRunOpen(run);
    const reason = parseReason(request.reason);
    if (reason === '') throw createFieldError('reason', 'Give a reason.', 'note_required');

    const { tasks } = requireFound(selectNodeProgress(transaction.state, runId, nodeId), 'node');
    const openTasks = tasks.filter(({ status }) => status === 'open');
    for (const { task } of openTasks) {
      const context = getTaskContext(transaction.state, { runId, taskId: task.id });
      addResultNote(transaction, writeResult(transaction, context, null).result.id, reason);
    }
    changeResultCount(transaction, run, openTasks.length);
    transaction.requestSync();
  });
}

/** Opens an input for a new result that will correct the task's read-only one. */
export function startCorrection(reference: TaskReference): Command {
  return createCommand((transaction) => {
    const context = getUnlockedTaskContext(transaction.state, reference);
    const { input } = toCorrectionContext(transaction, context);
    if (input) putTaskInput(transaction, input);
  });
}

export function correctResult({
  value: text,
  reason,
  ...reference
}: TaskReference & { value: string; reason: string }): Command<TaskResult> {
  return createCommand((transaction) => {
    const context = getUnlockedTaskContext(transaction.state, reference);
    const value = parseValue(context.task, text);
    const { input, result } = context;
    if (!input && result?.corrected_result_id && result.value === value) return result;

    const correctionContext = toCorrectionContext(transaction, context);
    return recordValue(transaction, correctionContext, value, parseReason(reason));
  });
}

export function deleteResult(resultId: string): Command {
  return createCommand((transaction) => {
    const result = findResult(transaction.state, resultId);
    if (!result) return;
    const { run } = requireRun(transaction.state, result.run_id);
    assertUnsynced(result);
    assertRunOpen(run);

    deleteRecord(transaction, 'result', resultId);
    removeTaskInput(transaction, result);
    changeResultCount(transaction, run, -1);
  });
}

/** An unsynced result is changed in place, unless it is an original of a run that has ended. */
function toCorrectionContext(transaction: Transaction, context: TaskContext): TaskContext {
  const result = requireFound(context.result, 'result');
  const isEditable =
    isUnsynced(result) && (isRunOpen(context.run) || result.corrected_result_id !== null);
  if (isEditable || context.input?.corrected_result_id === result.id) return context;

  const input = {
    ...getOrCreateTaskInput(transaction, context),
    result_id: transaction.generateId(),
    corrected_result_id: result.id,
  };
  return { ...context, input };
}

function recordValue(
  transaction: Transaction,
  context: TaskContext,
  value: string | null,
  reason: string,
): TaskResult {
  assertTaskWritable(context);
  const { result, isNew } = writeResult(transaction, context, value);

  const isReasonRequired =
    result.corrected_result_id !== null || (result.skipped && context.task.required);
  if (reason !== '') {
    addResultNote(transaction, result.id, reason);
  } else if (isReasonRequired && getNotes(transaction.state.notes, result.id).length === 0) {
    throw createFieldError('reason', 'Give a reason.', 'note_required');
  }
  changeResultCount(transaction, context.run, isNew ? 1 : 0);
  return result;
}

function parseValue(task: Task, text: string): string {
  if (task.input_type === 'number') {
    const reading = parseReading(text);
    if (!reading.isValid) throw createFieldError('value', reading.message);
    return reading.value;
  }

  const value = task.input_type === 'choice' ? text : removeUnstorableCharacters(text).trim();
  if (value.length > MAX_TEXT_LENGTH) {
    throw createFieldError('value', `Use at most ${MAX_TEXT_LENGTH} characters.`);
  }
  if (!isValidResultValue(task, value)) throw createFieldError('value', 'Enter an answer.');
  return value;
}
