import type { Procedure, ProcedureNode, Task } from '../schemas/procedure';
import type { ResultBatchItem } from '../schemas/uploads';
import { indexEffectiveResults } from './corrections';
import { getVisibleTasks } from './visibility';

type RunResult = Pick<
  ResultBatchItem,
  'id' | 'task_id' | 'value' | 'out_of_limit' | 'skipped' | 'corrected_result_id'
>;

export type TaskStatus = 'open' | 'done' | 'skipped' | 'out_of_limit' | 'needs_note';

export interface TaskProgress<Result> {
  task: Task;
  result: Result | undefined;
  status: TaskStatus;
  /** True while the task prevents the run from completing. */
  isBlocking: boolean;
}

export interface ProgressCounts {
  taskCount: number;
  /** Tasks with a value, within limits or not. */
  doneCount: number;
  skippedCount: number;
  outOfLimitCount: number;
  blockingCount: number;
}

export interface NodeProgress<Result> extends ProgressCounts {
  node: ProcedureNode;
  /** Visible tasks only. */
  tasks: TaskProgress<Result>[];
  /** Results recorded for tasks that are now hidden. They are kept and not counted. */
  notApplicableResults: Result[];
}

export interface RunProgress<Result> extends ProgressCounts {
  nodes: NodeProgress<Result>[];
}

export function isNoteRequired(task: Pick<Task, 'required'>, result: RunResult): boolean {
  if (result.corrected_result_id !== null) return true;
  return result.skipped ? task.required : result.out_of_limit;
}

export function getRunProgress<Result extends RunResult>(
  procedure: Pick<Procedure, 'nodes'>,
  runResults: readonly Result[],
  resultIdsWithNote: ReadonlySet<string>,
): RunProgress<Result> {
  const resultsByTaskId = indexEffectiveResults(runResults);
  const nodes = procedure.nodes.map((node) =>
    getNodeProgress(node, resultsByTaskId, resultIdsWithNote),
  );
  return { nodes, ...countTasks(nodes.flatMap((node) => node.tasks)) };
}

function getNodeProgress<Result extends RunResult>(
  node: ProcedureNode,
  resultsByTaskId: ReadonlyMap<string, Result>,
  resultIdsWithNote: ReadonlySet<string>,
): NodeProgress<Result> {
  const visibleTasks = new Set(getVisibleTasks(node.tasks, resultsByTaskId));
  const tasks = [...visibleTasks].map((task) => {
    const result = resultsByTaskId.get(task.id);
    const status = getTaskStatus(task, result, resultIdsWithNote);
    const isBlocking = status === 'needs_note' || (status === 'open' && task.required);
    return { task, result, status, isBlocking };
  });
  const notApplicableResults = node.tasks
    .filter((task) => !visibleTasks.has(task))
    .flatMap((task) => resultsByTaskId.get(task.id) ?? []);
  return { node, tasks, notApplicableResults, ...countTasks(tasks) };
}

function getTaskStatus(
  task: Task,
  result: RunResult | undefined,
  resultIdsWithNote: ReadonlySet<string>,
): TaskStatus {
  if (result === undefined) return 'open';
  if (isNoteRequired(task, result) && !resultIdsWithNote.has(result.id)) return 'needs_note';
  if (result.skipped) return 'skipped';
  return result.out_of_limit ? 'out_of_limit' : 'done';
}

function countTasks(tasks: readonly TaskProgress<RunResult>[]): ProgressCounts {
  return {
    taskCount: tasks.length,
    doneCount: tasks.filter(({ result }) => result?.skipped === false).length,
    skippedCount: tasks.filter(({ result }) => result?.skipped).length,
    outOfLimitCount: tasks.filter(({ result }) => result?.out_of_limit).length,
    blockingCount: tasks.filter(({ isBlocking }) => isBlocking).length,
  };
}
