import {
  getRunProgress,
  groupByKey,
  type NodeProgress,
  type NodeUnlock,
  type ProgressCounts,
  type Task,
  type TaskStatus,
} from '@gaugewalk/domain';
import type { RunChange, RunDetail, RunResult } from '@gaugewalk/domain/console/runs';

import { countAwaitedPhotos } from '../review/awaited-photos';

export interface TaskReport {
  task: Task;
  status: TaskStatus | 'not_applicable';
  /** The latest result, which no correction supersedes. */
  result: RunResult | undefined;
  /** The results that it superseded, newest first. */
  earlierResults: RunResult[];
  /** Edits and deletions of the task's results and their notes, oldest first. */
  changes: RunChange[];
}

export interface NodeReport extends Pick<NodeProgress<RunResult>, 'node'> {
  unlock: NodeUnlock | undefined;
  tasks: TaskReport[];
}

export interface RunReport {
  counts: ProgressCounts;
  nodes: NodeReport[];
  /** What the phone has announced, or must have, but the server has not received. */
  awaited: { resultCount: number; noteCount: number; photoCount: number };
}

export function buildRunReport(run: RunDetail): RunReport {
  const resultIdsWithNote = new Set(
    run.results.filter(({ notes }) => notes.length > 0).map(({ id }) => id),
  );
  const progress = getRunProgress(run.procedure, run.results, resultIdsWithNote);
  const resultsByTaskId = groupByKey(run.results.toReversed(), (result) => result.task_id);
  const changesByTaskId = groupChangesByTask(run);
  const unlocksByNodeId = new Map(run.node_unlocks.map((unlock) => [unlock.node_id, unlock]));

  const nodes = progress.nodes.map(({ node, tasks, notApplicableResults }) => {
    const visibleTasks = new Map(tasks.map((entry) => [entry.task.id, entry]));
    const hiddenResults = new Map(notApplicableResults.map((result) => [result.task_id, result]));
    return {
      node,
      unlock: unlocksByNodeId.get(node.id),
      tasks: node.tasks.flatMap((task): TaskReport | [] => {
        const visibleTask = visibleTasks.get(task.id);
        const result = visibleTask?.result ?? hiddenResults.get(task.id);
        const changes = changesByTaskId.get(task.id) ?? [];
        if (!visibleTask && !result && changes.length === 0) return [];
        const earlierResults = (resultsByTaskId.get(task.id) ?? []).filter(
          (other) => other !== result,
        );
        return {
          task,
          status: visibleTask?.status ?? 'not_applicable',
          result,
          earlierResults,
          changes,
        };
      }),
    };
  });

  const notes = run.results.flatMap((result) => result.notes);
  const taskReports = nodes.flatMap((node) => node.tasks);
  return {
    counts: progress,
    nodes,
    awaited: {
      resultCount: Math.max(0, run.result_count - run.results.length),
      noteCount: taskReports.filter(({ status }) => status === 'needs_note').length,
      photoCount: notes.reduce((sum, note) => sum + countAwaitedPhotos(note), 0),
    },
  };
}

function groupChangesByTask({ results, changes }: RunDetail): Map<string, RunChange[]> {
  const changedResults = changes.flatMap((change) =>
    change.record_type === 'task_result' ? change.old_content : [],
  );
  const taskIdsByResultId = new Map(
    [...changedResults, ...results].map((result) => [result.id, result.task_id]),
  );
  return groupByKey(changes, (change) =>
    change.record_type === 'task_result'
      ? change.old_content.task_id
      : (taskIdsByResultId.get(change.old_content.parent_id) ?? ''),
  );
}
