import { useEffect, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../../../components/confirm-dialog';
import type { Draft } from './use-draft';

/** Blocks navigation until the draft is saved, and asks for confirmation if saving fails. */
export function UnsavedChangesGuard({ draft }: { draft: Draft }): ReactNode {
  const { hasUnsavedChanges } = draft;
  const blocker = useBlocker(hasUnsavedChanges);

  useEffect(() => {
    if (blocker.state === 'blocked' && !hasUnsavedChanges) blocker.proceed();
  }, [blocker, hasUnsavedChanges]);

  useBeforeUnload((event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });

  if (blocker.state !== 'blocked' || !(draft.saveError || draft.conflict)) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      confirmLabel="Leave"
      cancelLabel="Stay"
      isDestructive
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      Your latest changes could not be saved. They are lost if you leave now.
    </ConfirmDialog>
  );
}
