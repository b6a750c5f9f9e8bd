import { formatCount } from '@gaugewalk/domain';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../shell';
import { deleteResult, type TaskResult } from '../../../state';
import { RemovalDialog } from '../../drafts/removal-dialog';
import { type EntryTarget, selectEntryNotes } from '../entry-selectors';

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
