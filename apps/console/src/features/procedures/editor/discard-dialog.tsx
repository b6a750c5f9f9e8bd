import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { appendQuery, hasErrorCode, sendRequest } from '../../../api/client';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { useToast } from '../../../components/toast';
import type { Draft } from './use-draft';

export function DiscardDialog({
  draft,
  onClose,
}: {
  draft: Draft;
  onClose: () => void;
}): ReactNode {
  const { id, revision, published } = draft;
  const navigate = useNavigate();
  const showToast = useToast();
  const discardMutation = useMutation({
    mutationFn: () => sendRequest('DELETE', appendQuery(`/procedures/${id}/draft`, { revision })),
    onSuccess: () => {
      showToast('Draft discarded');
      return navigate(published ? `/procedures/${id}` : '/procedures');
    },
    onError: (error) => hasErrorCode(error, 'draft_conflict') && draft.refresh(),
  });

  return (
    <ConfirmDialog
      title="Discard this draft?"
      confirmLabel="Discard draft"
      isDestructive
      isPending={discardMutation.isPending || draft.hasUnsavedChanges}
      error={discardMutation.error ?? draft.saveError}
      onConfirm={() => discardMutation.mutate()}
      onClose={onClose}
    >
      {published
        ? `Every change since version ${published.version} is lost, also those made by other supervisors.`
        : 'This procedure has never been published, so it is deleted.'}
    </ConfirmDialog>
  );
}
