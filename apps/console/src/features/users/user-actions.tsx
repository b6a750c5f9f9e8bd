import type { UserListItem } from '@gaugewalk/domain/console/users';
import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiLockReset,
  mdiPencilOutline,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { getErrorMessage, sendRequest } from '../../api/client';
import { Menu, type MenuItem } from '../../components/menu';
import { useToast } from '../../components/toast';
import { useSession } from '../../session/session-context';
import { DeactivateUserDialog } from './deactivate-user-dialog';
import { ResetPasswordDialog } from './reset-password-dialog';
import { UserDialog } from './user-dialog';

export function UserActions({ user }: { user: UserListItem }): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'edit' | 'password' | 'deactivate' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const reactivateMutation = useMutation({
    mutationFn: () => sendRequest('POST', `/users/${user.id}/reactivate`),
    onSuccess: () => showToast(`${user.display_name} can sign in again`),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });

  function getAccountItems(): MenuItem[] {
    if (user.id === session.user.id) {
      return [
        { label: 'Change password', icon: mdiLockReset, onSelect: () => navigate('/settings') },
      ];
    }
    if (user.deactivated_at !== null) {
      return [
        {
          label: 'Reactivate',
          icon: mdiAccountCheckOutline,
          onSelect: () => reactivateMutation.mutate(),
        },
      ];
    }
    return [
      { label: 'Reset password', icon: mdiLockReset, onSelect: () => setOpenDialog('password') },
      {
        label: 'Deactivate',
        icon: mdiAccountOffOutline,
        isDestructive: true,
        onSelect: () => setOpenDialog('deactivate'),
      },
    ];
  }

  return (
    <>
      <Menu
        label={`Actions for ${user.display_name}`}
        items={[
          { label: 'Edit', icon: mdiPencilOutline, onSelect: () => setOpenDialog('edit') },
          ...getAccountItems(),
        ]}
      />
      {openDialog === 'edit' && <UserDialog user={user} onClose={closeDialog} />}
      {openDialog === 'password' && <ResetPasswordDialog user={user} onClose={closeDialog} />}
      {openDialog === 'deactivate' && <DeactivateUserDialog user={user} onClose={closeDialog} />}
    </>
  );
}
