import { formatCount, formatResultValue } from '@gaugewalk/domain';
import { ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useLeaveGuard } from '../../../shell';
import { deleteResult, discardTaskInput, type TaskResult } from '../../../state';
import { RemovalDialog } from '../../drafts/removal-dialog';
import { type EntryTarget, selectEntryNotes, selectEntryText } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';

interface UnusualReadingDialogProps {
  target: EntryTarget;
  entry: TaskEntry;
}

export function UnusualReadingDialog({ target, entry }: UnusualReadingDialogProps): ReactNode {
  const text = useAppSelector((state) => selectEntryText(state, target));
  const formatReading = (value: string): string =>
    formatResultValue(target.task, { value, skipped: false });
  const lastReading = formatReading(entry.pastValues.recentReadings.at(-1) ?? '');

  return (
    <ConfirmDialog
      visible
      title="Is this right?"
      message={`${formatReading(text)} is far from the recent readings. The last one was ${lastReading}.`}
      confirmLabel="Yes, it is right"
      cancelLabel="Change it"
      onConfirm={() => {
        entry.dismissUnusualReading();
        entry.submitValue();
      }}
      onCancel={entry.dismissUnusualReading}
    />
  );
}

interface DeleteResultDialogProps {
  target: EntryTarget;
  result: TaskResult;
  onClose(): void;
}

export function DeleteResultDialog({
  target,
  result,
  onClose,
}: DeleteResultDialogProps): ReactNode {
  const noteCount = useAppSelector((state) => selectEntryNotes(state, target).length);
  const outcome =
    result.corrected_result_id === null
      ? 'The task will be open again.'
      : 'The earlier entry will count again.';
  const noteWarning =
    noteCount === 0 ? '' : ` This also deletes ${formatCount(noteCount, 'note')}.`;

  return (
    <RemovalDialog
      title={result.skipped ? 'Undo the skip?' : 'Delete this result?'}
      message={`${outcome}${noteWarning}`}
      confirmLabel={result.skipped ? 'Undo the skip' : 'Delete result'}
      command={deleteResult(result.id)}
      onRemoved={onClose}
      onCancel={onClose}
    />
  );
}

/** Rendered while correcting. A correction needs a reason, so leaving cannot save it. */
export function DiscardCorrectionDialog({ target }: { target: EntryTarget }): ReactNode {
  const dispatch = useAppDispatch();
  const hasText = useAppSelector((state) => selectEntryText(state, target) !== '');
  const guard = useLeaveGuard(hasText);

  function discardCorrection(): void {
    guard.confirmLeave();
    void dispatch(discardTaskInput({ runId: target.runId, taskId: target.task.id }));
  }

  return (
    <ConfirmDialog
      visible={guard.isAsking}
      destructive
      title="Discard the correction?"
      message="It has not been saved. The earlier entry stays as it is."
      confirmLabel="Discard"
      cancelLabel="Keep correcting"
      onConfirm={discardCorrection}
      onCancel={guard.cancelLeave}
    />
  );
}
