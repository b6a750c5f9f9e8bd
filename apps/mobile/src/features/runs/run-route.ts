import type { NodeProgress } from '@gaugewalk/domain';

import {
  type RootState,
  selectIsNodeUnlocked,
  selectIsRunOpen,
  selectRunPosition,
  selectRunProgress,
  selectTaskInput,
  type TaskResult,
} from '../../state';

/** With `runId` alone, the target is where the operator left off. */
export interface RunTarget {
  runId: string;
  nodeId?: string;
  taskId?: string;
  /** Targets the next unfinished node on the route, wrapping around to earlier ones. */
  afterNodeId?: string;
}

interface RunRoute {
  pathname: '/runs/[runId]/scan' | '/runs/[runId]/nodes/[nodeId]' | '/runs/[runId]/summary';
  params: Omit<RunTarget, 'afterNodeId'>;
}

export function hasOpenTasks({ tasks }: NodeProgress<TaskResult>): boolean {
  return tasks.some(({ status }) => status === 'open');
}

/** Optional tasks keep a node unfinished only until the operator has unlocked it. */
export function isNodeFinished(progress: NodeProgress<TaskResult>, isUnlocked: boolean): boolean {
  return progress.blockingCount === 0 && (isUnlocked || !hasOpenTasks(progress));
}

/** Returns undefined when every node is finished or the run has ended. */
export function selectNextNodeId(
  state: RootState,
  runId: string,
  afterNodeId?: string,
): string | undefined {
  const nodes = selectRunProgress(state, runId)?.nodes;
  if (!nodes || !selectIsRunOpen(state, runId)) return undefined;

  const position = afterNodeId === undefined ? selectRunPosition(state, runId) : undefined;
  if (position && selectTaskInput(state, runId, position.task_id)?.text) return position.node_id;

  const startIndex = nodes.findIndex(({ node }) => node.id === (afterNodeId ?? position?.node_id));
  const route =
    startIndex < 0 ? nodes : [...nodes.slice(startIndex), ...nodes.slice(0, startIndex)];
  return route.find(
    (progress) =>
      progress.node.id !== afterNodeId &&
      !isNodeFinished(progress, selectIsNodeUnlocked(state, runId, progress.node.id)),
  )?.node.id;
}

export function getSummaryRoute(runId: string): RunRoute {
  return { pathname: '/runs/[runId]/summary', params: { runId } };
}

/** Scan for a locked node of an open run, Task entry for any other, or the summary without one. */
export function selectRunRoute(state: RootState, target: RunTarget): RunRoute {
  const { runId, afterNodeId } = target;
  const nodeId = target.nodeId ?? selectNextNodeId(state, runId, afterNodeId);
  if (nodeId === undefined) return getSummaryRoute(runId);

  const position = selectRunPosition(state, runId);
  const isResuming = target.nodeId === undefined && afterNodeId === undefined;
  const taskId = isResuming && position?.node_id === nodeId ? position.task_id : target.taskId;
  const needsUnlock = selectIsRunOpen(state, runId) && !selectIsNodeUnlocked(state, runId, nodeId);
  return {
    pathname: needsUnlock ? '/runs/[runId]/scan' : '/runs/[runId]/nodes/[nodeId]',
    params: taskId === undefined ? { runId, nodeId } : { runId, nodeId, taskId },
  };
}
