import { formatCount, matchesTagCode, type UnlockMethod } from '@gaugewalk/domain';

import { CommandError, createFieldError, requireFound } from '../command-result';
import { createSyncFields, reviseRecord, type Run } from '../records';
import { selectLatestProcedure } from '../selectors/procedures';
import { selectIsNodeUnlocked, selectOpenRun, selectRunProgress } from '../selectors/runs';
import { selectUnsavedInputs } from '../selectors/unsaved-inputs';
import { createCommand, createInputCommand, type Command } from '../store';
import type { Transaction } from '../transaction';
import { assertRunOpen, parseReason, requireRun } from './task-context';
import { cancelTaskInput, hasNotesWithoutResult, writeSkippedResult } from './write-result';

/** Resolves to the id of the procedure's open run, which it creates if there is none. */
export function startRun(procedureId: string): Command<string> {
  return createCommand((transaction) => {
    const openRun = selectOpenRun(transaction.state, procedureId);
    if (openRun) return openRun.id;

    const procedure = requireFound(
      selectLatestProcedure(transaction.state, procedureId),
      'procedure',
    );
    if (procedure.retired) throw new CommandError('read_only', 'This procedure has been retired.');

    const id = transaction.generateId();
    transaction.put('runs', id, {
      ...createSyncFields(id),
      procedure_id: procedure.id,
      procedure_version: procedure.version,
      started_at: transaction.now,
      completed_at: null,
      abandoned_at: null,
      abandon_reason: null,
      node_unlocks: [],
      result_count: 0,
    });
    return id;
  });
}

export function unlockNode(scan: {
  runId: string;
  nodeId: string;
  code: string;
  method: UnlockMethod;
}): Command {
  return createCommand((transaction) => {
    const { run, procedure } = requireRun(transaction.state, scan.runId);
    const node = requireFound(
      procedure.nodes.find(({ id }) => id === scan.nodeId),
      'node',
    );
    assertRunOpen(run);
    if (!matchesTagCode(scan.code, node.tag_code)) {
      throw new CommandError('tag_mismatch', 'This tag does not belong to this node.');
    }
    if (selectIsNodeUnlocked(transaction.state, run.id, node.id)) return;

    const unlock = { node_id: node.id, method: scan.method, unlocked_at: transaction.now };
    transaction.put(
      'runs',
      run.id,
      reviseRecord(run, { node_unlocks: [...run.node_unlocks, unlock] }),
    );
  });
}

export function setRunPosition(position: {
  runId: string;
  nodeId: string;
  taskId: string;
}): Command {
  return createInputCommand((transaction) => {
    const { runId, nodeId, taskId } = position;
    if (transaction.state.runPositions[runId]?.task_id === taskId) return;
    transaction.put('runPositions', runId, { node_id: nodeId, task_id: taskId });
  });
}

export function completeRun(runId: string): Command {
  return createCommand((transaction) => {
    const { run } = requireRun(transaction.state, runId);
    if (run.completed_at !== null) return;

    const blockingCount = selectRunProgress(transaction.state, runId)?.blockingCount ?? 0;
    if (blockingCount > 0) {
      const message = `Finish ${formatCount(blockingCount, 'more task')} to complete this run.`;
      throw new CommandError('run_incomplete', message);
    }
    const [unsavedInput] = selectUnsavedInputs(transaction.state, runId);
    if (unsavedInput) {
      const message = `“${unsavedInput.task.prompt}” has a value that is typed but not saved. Open it and tap Next.`;
      throw new CommandError('run_incomplete', message);
    }
    endRun(transaction, run, { completed_at: transaction.now });
  });
}

export function abandonRun({ runId, reason }: { runId: string; reason: string }): Command {
  return createCommand((transaction) => {
    // Unlike `requireRun`, this accepts a run whose procedure version is unreadable.
    const run = requireFound(transaction.state.runs[runId], 'run');
    if (run.abandoned_at !== null) return;

    const abandonReason = parseReason(reason);
    if (abandonReason === '') throw createFieldError('reason', 'Give a reason.');
    endRun(transaction, run, { abandoned_at: transaction.now, abandon_reason: abandonReason });
  });
}

function endRun(transaction: Transaction, run: Run, changes: Partial<Run>): void {
  assertRunOpen(run);
  let resultCount = run.result_count;
  for (const input of Object.values(transaction.state.taskInputs)) {
    if (input.run_id !== run.id) continue;
    if (input.corrected_result_id === null && hasNotesWithoutResult(transaction, input)) {
      // A note uploads only with a result, so a task that has a note and no value is skipped.
      writeSkippedResult(transaction, run, input);
      resultCount += 1;
    } else {
      cancelTaskInput(transaction, input);
    }
  }
  transaction.put('runs', run.id, reviseRecord(run, { ...changes, result_count: resultCount }));
  transaction.remove('runPositions', run.id);
  transaction.requestSync();
}
