import {
  detectDrift,
  type Drift,
  getComparableResults,
  getCountedResults,
} from '@gaugewalk/domain';

import { useAppSelector } from '../../shell';
import { type HistoryView, selectRun } from '../../state';
import { type TaskHistory, useTaskHistory } from '../history/use-task-history';
import type { EntryTarget } from './entry-selectors';

export interface PastValues {
  status: TaskHistory['status'];
  previous: HistoryView | undefined;
  /** Oldest first, in the task's current unit. Empty unless the task is a number. */
  recentReadings: string[];
  drift: Drift | null;
}

/** Returns what other runs recorded for the task. For an ended run, only what came before its end. */
export function usePastValues({ runId, task }: EntryTarget): PastValues {
  const { status, itemsByTaskId } = useTaskHistory([task.id]);
  const endedAt = useAppSelector((state) => {
    const run = selectRun(state, runId);
    return run?.completed_at ?? run?.abandoned_at ?? null;
  });

  const items = getCountedResults(itemsByTaskId.get(task.id) ?? []).filter(
    (item) => item.run_id !== runId && (endedAt === null || item.recorded_at < endedAt),
  );
  const readings = task.input_type === 'number' ? getComparableResults(task, items) : [];
  const recentReadings = readings.map((item) => item.value);
  const drift = endedAt === null ? detectDrift(task, recentReadings) : null;
  return { status, previous: items[0], recentReadings, drift };
}
