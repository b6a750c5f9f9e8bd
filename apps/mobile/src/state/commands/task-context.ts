import {
  removeUnstorableCharacters,
  textSchema,
  type Procedure,
  type ProcedureNode,
  type Task,
} from '@gaugewalk/domain';
import { z } from 'zod';

import { CommandError, parseFields, requireFound } from '../command-result';
import {
  createSyncFields,
  getTaskInputKey,
  isRunOpen,
  isUnsynced,
  type Run,
  type TaskInput,
  type TaskResult,
} from '../records';
import type { RootState } from '../reducer';
import { indexTasksById } from '../selectors/indexes';
import {
  selectIsNodeUnlocked,
  selectRunProcedure,
  selectTaskInput,
  selectTaskResult,
} from '../selectors/runs';
import type { Transaction } from '../transaction';

export interface TaskReference {
  runId: string;
  taskId: string;
}

export interface TaskContext {
  run: Run;
  node: ProcedureNode;
  task: Task;
  result: TaskResult | undefined;
  input: TaskInput | undefined;
}

const reasonSchema = z.object({ reason: textSchema });

export function requireRun(state: RootState, runId: string): { run: Run; procedure: Procedure } {
  return {
    run: requireFound(state.runs[runId], 'run'),
    procedure: requireFound(selectRunProcedure(state, runId), 'procedure'),
  };
}

export function assertRunOpen(run: Run): void {
  if (!isRunOpen(run)) throw new CommandError('run_ended', 'This run has ended.');
}

export function getTaskContext(state: RootState, { runId, taskId }: TaskReference): TaskContext {
  const { run, procedure } = requireRun(state, runId);
  return {
    run,
    ...requireFound(indexTasksById(procedure).get(taskId), 'task'),
    result: selectTaskResult(state, runId, taskId),
    input: selectTaskInput(state, runId, taskId),
  };
}

export function getUnlockedTaskContext(state: RootState, reference: TaskReference): TaskContext {
  const context = getTaskContext(state, reference);
  if (!selectIsNodeUnlocked(state, context.run.id, context.node.id)) {
    throw new CommandError('node_locked', 'Scan the tag to unlock this node first.');
  }
  return context;
}

/** An existing input stays writable even if its result has synced since the operator began. */
export function assertTaskWritable({ run, result, input }: TaskContext): void {
  if (input) return;
  if (result && !isUnsynced(result)) {
    throw new CommandError('read_only', 'This result has synced. Use Correct to change it.');
  }
  if (!result?.corrected_result_id) assertRunOpen(run);
}

export function getOrCreateTaskInput(
  transaction: Transaction,
  { run, task, result, input }: TaskContext,
): TaskInput {
  return (
    input ?? {
      run_id: run.id,
      task_id: task.id,
      text: '',
      result_id: result?.id ?? transaction.generateId(),
      corrected_result_id: result?.corrected_result_id ?? null,
    }
  );
}

export function putTaskInput(transaction: Transaction, input: TaskInput): void {
  transaction.put('taskInputs', getTaskInputKey(input.run_id, input.task_id), input);
}

export function removeTaskInput(
  transaction: Transaction,
  { run_id, task_id }: Pick<TaskInput, 'run_id' | 'task_id'>,
): void {
  transaction.remove('taskInputs', getTaskInputKey(run_id, task_id));
}

export function parseReason(reason: string): string {
  return parseFields(reasonSchema, { reason: removeUnstorableCharacters(reason).trim() }).reason;
}

export function addResultNote(transaction: Transaction, resultId: string, text: string): void {
  const id = transaction.generateId();
  transaction.put('notes', id, {
    ...createSyncFields(id),
    parent_type: 'task_result',
    parent_id: resultId,
    text,
    created_at: transaction.now,
    photo_count: 0,
  });
}
