import type { NodeProgress, TaskProgress } from '@gaugewalk/domain';
import { useEffect, useState } from 'react';

import { type CommandRunner, useAccount, useAppSelector, useCommand } from '../../shell';
import {
  selectIsRunOpen,
  selectNodeProgress,
  selectUnsavedInputs,
  setRunPosition,
  type TaskResult,
} from '../../state';
import { useRunNavigation } from '../runs/use-run-navigation';

export interface NodeNavigation {
  /** Undefined when the node has no visible task. */
  current: TaskProgress<TaskResult> | undefined;
  currentIndex: number;
  /** Shared by the node's tasks, so that a repeated tap on Next cannot advance twice. */
  nextCommand: CommandRunner;
  openNextTask(): void;
  openPreviousTask(): void;
  openNextNode(): void;
}

/** Tracks which visible task of a node is shown, and stores it as the position that Resume opens. */
export function useNodeNavigation(
  runId: string,
  { node, tasks }: NodeProgress<TaskResult>,
  requestedTaskId: string | undefined,
): NodeNavigation {
  const { store, sync } = useAccount();
  const { advanceToRunTarget } = useRunNavigation();
  const isRunOpen = useAppSelector((state) => selectIsRunOpen(state, runId));
  const nextCommand = useCommand();

  function findInitialTaskId(): string | undefined {
    const unsavedTaskIds = selectUnsavedInputs(store.getState(), runId).map(({ task }) => task.id);
    const initial =
      tasks.find(({ task }) => task.id === requestedTaskId) ??
      tasks.find(({ task }) => unsavedTaskIds.includes(task.id)) ??
      tasks.find(({ status }) => isRunOpen && (status === 'open' || status === 'needs_note'));
    return initial?.task.id;
  }

  const [selectedTaskId, setSelectedTaskId] = useState(findInitialTaskId);
  const currentIndex = Math.max(
    0,
    tasks.findIndex(({ task }) => task.id === selectedTaskId),
  );
  const current = tasks[currentIndex];
  const taskId = current?.task.id;

  // The results of an ended run are not changed in place, so their upload need not wait.
  useEffect(
    () => (isRunOpen ? sync.holdNode(runId, node.id) : undefined),
    [sync, isRunOpen, runId, node.id],
  );

  useEffect(() => {
    if (!isRunOpen || taskId === undefined) return;
    void store.dispatch(setRunPosition({ runId, nodeId: node.id, taskId }));
  }, [store, isRunOpen, runId, node.id, taskId]);

  function openNextNode(): void {
    advanceToRunTarget({ runId, afterNodeId: node.id });
  }

  function openNextTask(): void {
    // The value that has just been saved can reveal or hide later tasks, so `tasks` is out of date.
    const next = selectNodeProgress(store.getState(), runId, node.id)?.tasks[currentIndex + 1];
    if (next) setSelectedTaskId(next.task.id);
    else openNextNode();
  }

  function openPreviousTask(): void {
    nextCommand.reset();
    setSelectedTaskId(tasks[currentIndex - 1]?.task.id);
  }

  return { current, currentIndex, nextCommand, openNextTask, openPreviousTask, openNextNode };
}
