import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../shell';
import type { WorkOrderView } from '../../state';
import { selectTaskSubject, type TaskSubject } from '../drafts/task-subject';
import { selectHistoryTask } from '../history/select-history-task';

/** The task of a request. It has a result only if this phone holds that result. */
export function useLinkedTask({
  task_id: taskId,
  result_id: resultId,
}: Pick<WorkOrderView, 'task_id' | 'result_id'>): TaskSubject | undefined {
  return useAppSelector((state) => {
    const subject = resultId === null ? undefined : selectTaskSubject(state, resultId);
    if (subject || taskId === null) return subject;
    const location = selectHistoryTask(state, taskId, undefined);
    return location && { ...location, result: undefined };
  }, shallowEqual);
}
