import type { Procedure } from '@gaugewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { sendRequest } from '../../../api/client';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { useToast } from '../../../components/toast';

interface RetireDialogProps {
  procedure: Procedure;
  onClose: () => void;
}

/** Retires an active procedure, or restores a retired one. */
export function RetireDialog({ procedure, onClose }: RetireDialogProps): ReactNode {
  // `procedure` is refetched before the dialog closes.
  const [isRetiring] = useState(!procedure.retired);
  const showToast = useToast();
  const changeMutation = useMutation({
    mutationFn: () =>
      sendRequest('PUT', `/procedures/${procedure.id}/retired`, { retired: isRetiring }),
    onSuccess: () => {
      showToast(`${procedure.code} is ${isRetiring ? 'retired' : 'restored'}`);
      onClose();
    },
  });
  const action = isRetiring ? 'Retire' : 'Restore';

  return (
    <ConfirmDialog
      title={`${action} ${procedure.code}?`}
      confirmLabel={action}
      isDestructive={isRetiring}
      isPending={changeMutation.isPending}
      error={changeMutation.error}
      onConfirm={() => changeMutation.mutate()}
      onClose={onClose}
    >
      {isRetiring
        ? 'It leaves the phones at their next sync and is no longer due. Runs in progress can still be finished, its results are kept, and you can restore it later.'
        : 'It returns to the phones at their next sync, as a new version with the same tasks.'}
    </ConfirmDialog>
  );
}
