import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudSyncOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker, useNavigate } from 'react-router';

import { getErrorMessage, hasErrorCode } from '../../../api/client';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { Icon } from '../../../components/icon';
import type { Draft } from './use-draft';

export function SaveStatus({ draft }: { draft: Draft }): ReactNode {
  const [icon, text] = describeSaveStatus(draft);
  return (
    <p role="status" className="text-muted-foreground mr-2 flex items-center gap-1.5 text-sm">
      <Icon path={icon} />
      {text}
    </p>
  );
}

function describeSaveStatus(draft: Draft): [icon: string, text: string] {
  if (!draft.hasUnsavedChanges) {
    return [mdiCloudCheckOutline, draft.hasDraft ? 'Draft saved' : 'No changes yet'];
  }
  return draft.saveError || draft.conflict
    ? [mdiCloudAlertOutline, 'Not saved']
    : [mdiCloudSyncOutline, 'Saving…'];
}

export function SaveErrorBanner({ draft }: { draft: Draft }): ReactNode {
  if (draft.saveError === null || !draft.hasUnsavedChanges) return null;
  if (hasErrorCode(draft.saveError, 'not_found')) return <DeletedDraftBanner draft={draft} />;
  return (
    <StickyBanner tone="danger" title="Your latest changes are not saved">
      {hasErrorCode(draft.saveError, 'unreachable')
        ? 'The server cannot be reached. Keep this page open: saving resumes by itself.'
        : getErrorMessage(draft.saveError)}
    </StickyBanner>
  );
}

function DeletedDraftBanner({ draft }: { draft: Draft }): ReactNode {
  const navigate = useNavigate();
  const recreation = useMutation({
    mutationFn: draft.recreate,
    onSuccess: (id) => navigate(`/procedures/${id}/edit`, { replace: true }),
  });
  return (
    <StickyBanner
      tone="danger"
      title="Someone discarded this draft"
      action={
        <Button
          size="small"
          variant="primary"
          isPending={recreation.isPending}
          onClick={() => recreation.mutate()}
        >
          Save as a new draft
        </Button>
      }
    >
      {recreation.error ? getErrorMessage(recreation.error) : 'Your work is still on this page.'}
    </StickyBanner>
  );
}

export function StickyBanner(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <div className="sticky top-2 z-10 rounded-xl shadow-md">
      <Banner {...props} />
    </div>
  );
}

/** Holds a navigation until the draft is saved, and asks if saving fails. */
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
