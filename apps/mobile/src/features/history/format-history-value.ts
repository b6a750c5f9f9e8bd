import { formatResultValue, isValidResultValue, type Task } from '@gaugewalk/domain';

import type { HistoryView } from '../../state';

/** Formats `item` in the unit, and as the input type, that `task` had when it was recorded. */
export function formatHistoryValue(
  task: Task,
  item: Pick<HistoryView, 'value' | 'skipped' | 'unit'>,
): string {
  return formatResultValue({ input_type: inferInputType(task, item), unit: item.unit }, item);
}

/** A history item has no input type, and a later version can change the task's. */
function inferInputType(task: Task, item: Pick<HistoryView, 'value' | 'unit'>): Task['input_type'] {
  if (item.unit !== null) return 'number';
  if (isValidResultValue(task, item.value)) return task.input_type;
  return item.value === 'true' || item.value === 'false' ? 'boolean' : 'text';
}
