import type { UserListItem } from '@gaugewalk/domain/console/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { sendRequest } from '../../api/client';
import { Banner } from '../../components/banner';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useToast } from '../../components/toast';
import { useSiteTime } from '../../hooks/use-site-time';

interface DeactivateUserDialogProps {
  user: UserListItem;
  onClose: () => void;
}

export function DeactivateUserDialog({ user, onClose }: DeactivateUserDialogProps): ReactNode {
  const showToast = useToast();
  const { formatTime } = useSiteTime();
  const deactivateMutation = useMutation({
    mutationFn: () => sendRequest('POST', `/users/${user.id}/deactivate`),
    onSuccess: () => {
      showToast(`${user.display_name} deactivated`);
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={`Deactivate ${user.display_name}?`}
      confirmLabel="Deactivate"
      isDestructive
      isPending={deactivateMutation.isPending}
      error={deactivateMutation.error}
      onConfirm={() => deactivateMutation.mutate()}
      onClose={onClose}
    >
      <p>Their sessions end at once and they cannot sign in. Everything they have sent is kept.</p>
      <Banner
        tone="warning"
        title={user.last_sync_at ? `Last sync: ${formatTime(user.last_sync_at)}` : 'Never synced'}
      >
        Any unsynced work will stay on their phone until you reactivate them. If you can, ask them
        to sync first.
      </Banner>
    </ConfirmDialog>
  );
}
