import { useAccount } from '../../shell';
import {
  type CommandError,
  openEditDraft,
  openWorkOrderDraft,
  selectTaskInput,
  selectTaskResult,
  type TaskReference,
} from '../../state';
import { selectTaskLocation } from '../drafts/task-subject';
import { useOpenEditor } from '../drafts/use-open-editor';
import { buildTaskPrefill } from './task-prefill';

interface WorkOrderFormOpener {
  error: CommandError | null;
  openNewRequest(assetId?: string): void;
  /** Pre-fills the form from the task and its saved result. */
  openTaskRequest(reference: TaskReference): void;
  /** `workOrderId` identifies a draft or an unsynced request. */
  openExistingRequest(workOrderId: string): void;
}

export function useOpenWorkOrderForm(): WorkOrderFormOpener {
  const { store } = useAccount();
  const { openEditor, error } = useOpenEditor('/requests/edit');

  return {
    error,
    openNewRequest: (assetId) => openEditor(openWorkOrderDraft({ asset_id: assetId })),
    openExistingRequest: (id) => openEditor(openEditDraft({ type: 'work_order', id })),
    openTaskRequest(reference) {
      const state = store.getState();
      const location = selectTaskLocation(state, reference);
      const result = selectTaskResult(state, reference.runId, reference.taskId);
      // A task without a value can have notes, which belong to the result id it has reserved.
      const reservedResultId = selectTaskInput(state, reference.runId, reference.taskId)?.result_id;
      const fields = location && buildTaskPrefill({ ...location, result });
      const params = !result && reservedResultId ? { noteParentId: reservedResultId } : undefined;
      openEditor(openWorkOrderDraft(fields), params);
    },
  };
}
