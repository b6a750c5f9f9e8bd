import { ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useLeaveGuard } from '../../../shell';
import { discardTaskInput } from '../../../state';
import { type EntryTarget, selectEntryText } from '../entry-selectors';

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
