import { formatCount, formatResultValue } from '@gaugewalk/domain';
import { Banner, ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand, useLeaveGuard } from '../../../shell';
import { deleteResult, discardTaskInput, type TaskResult } from '../../../state';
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
  const dispatch = useAppDispatch();
  const { run, error } = useCommand();
  const noteCount = useAppSelector((state) => selectEntryNotes(state, target).length);
  const outcome =
    result.corrected_result_id === null
      ? 'The task is open again.'
      : 'The earlier entry counts again.';
  const noteWarning =
    noteCount === 0 ? '' : ` This also deletes ${formatCount(noteCount, 'note')}.`;

  return (
    <ConfirmDialog
      visible
      destructive
      title={result.skipped ? 'Undo the skip?' : 'Delete this result?'}
      message={`${outcome}${noteWarning}`}
      confirmLabel={result.skipped ? 'Undo the skip' : 'Delete result'}
      onConfirm={() => void run(() => dispatch(deleteResult(result.id)), onClose)}
      onCancel={onClose}
    >
      {error && <Banner tone="danger" title={error.message} />}
    </ConfirmDialog>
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
