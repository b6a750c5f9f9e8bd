import {
  formatCount,
  formatResultValue,
  type NodeProgress,
  type TaskProgress,
} from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';

import type { Section } from '../../components/section-list';
import { isRunOpen, type Run, type TaskResult, type UnsavedInput } from '../../state';

export interface SummaryRow {
  key: string;
  nodeId: string;
  /** Undefined for a row that cannot be opened. */
  taskId: string | undefined;
  title: string;
  /** The parts of the subtitle. */
  details: string[];
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** The result whose note or request the row mentions. */
  resultId?: string;
}

type RunNodeProgress = NodeProgress<TaskResult>;
type RunTaskProgress = TaskProgress<TaskResult>;

const OUT_OF_LIMIT = { icon: 'alert-outline', tone: 'danger' } as const;
const SKIPPED = { icon: 'debug-step-over', tone: 'warning' } as const;

function createTaskRow(
  sectionKey: string,
  { node }: RunNodeProgress,
  { task, result }: RunTaskProgress,
): SummaryRow {
  return {
    key: `${sectionKey}:${task.id}`,
    nodeId: node.id,
    taskId: task.id,
    title: task.prompt,
    details: [node.title],
    value: result && formatResultValue(task, result),
  };
}

/** A locked node is one row, because one scan opens all of its tasks. */
function listBlockingTaskRows(progress: RunNodeProgress, isUnlocked: boolean): SummaryRow[] {
  const rows = progress.tasks
    .filter(({ isBlocking }) => isBlocking)
    .map((task): SummaryRow => {
      const row = createTaskRow('blocking', progress, task);
      return task.status === 'needs_note'
        ? { ...row, ...OUT_OF_LIMIT, details: [...row.details, 'needs a note'] }
        : { ...row, icon: 'pencil-outline', tone: 'primary' };
    });
  if (isUnlocked || !rows[0]) return rows;

  const details = ['Locked', `${formatCount(rows.length, 'task')} to do`];
  return [
    { ...rows[0], title: progress.node.title, details, icon: 'lock-outline', tone: 'neutral' },
  ];
}

/** A node that was skipped whole is one row. */
function listExceptionRows(progress: RunNodeProgress, includesMissingNotes: boolean): SummaryRow[] {
  const rows = progress.tasks
    .filter(({ result }) => result?.out_of_limit || result?.skipped)
    .filter(({ status }) => includesMissingNotes || status !== 'needs_note')
    .map((task): SummaryRow => ({
      ...createTaskRow('exception', progress, task),
      ...(task.result?.skipped ? SKIPPED : OUT_OF_LIMIT),
      resultId: task.result?.id,
    }));
  if (!rows[0] || rows.length === 1 || progress.skippedCount < progress.taskCount) return rows;
  return [{ ...rows[0], title: progress.node.title, details: [formatCount(rows.length, 'task')] }];
}

function createUnsavedRow({ node, task, text }: UnsavedInput): SummaryRow {
  return {
    key: `unsaved:${task.id}`,
    nodeId: node.id,
    taskId: task.id,
    title: task.prompt,
    details: [node.title, 'typed, not saved'],
    icon: 'pencil-outline',
    tone: 'warning',
    value: formatResultValue(task, { value: text, skipped: false }),
  };
}

function listReadingRows(progress: RunNodeProgress): SummaryRow[] {
  const visibleRows = progress.tasks.map((task): SummaryRow => {
    const row = createTaskRow('reading', progress, task);
    if (!task.result) return { ...row, details: ['Not recorded'] };
    return task.result.out_of_limit
      ? { ...row, tone: 'danger', details: ['Out of limit'], resultId: task.result.id }
      : { ...row, details: [], resultId: task.result.id };
  });
  const hiddenRows = progress.notApplicableResults.flatMap((result): SummaryRow[] => {
    const task = progress.node.tasks.find(({ id }) => id === result.task_id);
    if (!task) return [];
    const row = createTaskRow('reading', progress, {
      task,
      result,
      status: 'done',
      isBlocking: false,
    });
    return [{ ...row, taskId: undefined, details: ['Not applicable'] }];
  });
  return [...visibleRows, ...hiddenRows];
}

/** Lists what prevents an open run from completing: unsaved input first, then the route's order. */
export function listBlockingRows(
  run: Run,
  nodes: RunNodeProgress[],
  unsavedInputs: readonly UnsavedInput[],
): SummaryRow[] {
  if (!isRunOpen(run)) return [];
  const unlockedNodeIds = new Set(run.node_unlocks.map((unlock) => unlock.node_id));
  const unsavedTaskIds = new Set(unsavedInputs.map(({ task }) => task.id));
  const taskRows = nodes
    .flatMap((progress) => listBlockingTaskRows(progress, unlockedNodeIds.has(progress.node.id)))
    .filter(({ taskId = '' }) => !unsavedTaskIds.has(taskId));
  return [...unsavedInputs.map(createUnsavedRow), ...taskRows];
}

/** Every reading is listed once nothing blocks the run, to check before and after completing it. */
export function buildSummarySections(
  nodes: RunNodeProgress[],
  blockingRows: SummaryRow[],
): Section<SummaryRow>[] {
  const isBlocked = blockingRows.length > 0;
  const exceptionSection = {
    title: 'Worth a second look',
    rows: nodes.flatMap((progress) => listExceptionRows(progress, !isBlocked)),
  };
  if (isBlocked) {
    return [{ title: 'Before you can complete', rows: blockingRows }, exceptionSection];
  }
  return [
    exceptionSection,
    ...nodes.map((progress) => ({ title: progress.node.title, rows: listReadingRows(progress) })),
  ];
}
