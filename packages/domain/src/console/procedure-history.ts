import { INPUT_TYPE_LABELS } from '../display/labels';
import type { DraftNode, DraftTask, ProcedureDraft } from './procedure-draft';
import { normalizeDraft } from './procedure-normalization';

/** A task whose new results would not be comparable with those under the same id. */
export interface HistoryWarning {
  taskId: string;
  message: string;
}

export function findHistoryWarnings(
  published: ProcedureDraft,
  draft: ProcedureDraft,
): HistoryWarning[] {
  const publishedByTaskId = new Map(
    published.nodes.flatMap((node) => node.tasks.map((task) => [task.id, { node, task }])),
  );
  return normalizeDraft(draft).nodes.flatMap((node) =>
    node.tasks.flatMap((task) => {
      const previous = publishedByTaskId.get(task.id);
      const cause = previous && describeIncompatibleChange(previous, { node, task });
      if (!cause) return [];
      const message = `“${task.prompt}” ${cause}.`;
      return [{ taskId: task.id, message }];
    }),
  );
}

function describeIncompatibleChange(
  before: { node: DraftNode; task: DraftTask },
  after: { node: DraftNode; task: DraftTask },
): string | undefined {
  if (before.task.input_type !== after.task.input_type) {
    return `changes from ${INPUT_TYPE_LABELS[before.task.input_type]} to ${INPUT_TYPE_LABELS[after.task.input_type]}`;
  }
  if (before.task.unit !== after.task.unit) {
    return `changes from ${before.task.unit || 'no unit'} to ${after.task.unit || 'no unit'}`;
  }
  return before.node.asset_id === after.node.asset_id ? undefined : 'moves to another asset';
}
