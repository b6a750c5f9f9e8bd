import { Banner, ListGroup, ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAccount, useAppSelector } from '../../../shell';
import { selectIsSessionExpired, selectSite } from '../../../state';
import { SignOutDialog } from './sign-out-dialog';
import { SwitchUserDialog } from './switch-user-dialog';

export function AccountSection(): ReactNode {
  const { user } = useAccount();
  const site = useAppSelector(selectSite);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [openDialog, setOpenDialog] = useState<'switch_user' | 'sign_out' | null>(null);

  return (
    <>
      {isSessionExpired && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          title="Your session has expired"
          message="Sign in again to sync."
          onPress={() => router.navigate('/sign-in-again')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="account-outline"
          tone="primary"
          title={user.display_name}
          subtitle={[user.email, site?.name].filter(Boolean).join('\n')}
        />
        <ListRow
          icon="account-switch-outline"
          tone="neutral"
          title="Switch user"
          subtitle="Keeps your work on this phone"
          onPress={() => setOpenDialog('switch_user')}
        />
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          subtitle="Clears your data from this phone"
          onPress={() => setOpenDialog('sign_out')}
        />
      </ListGroup>
      {openDialog === 'switch_user' && <SwitchUserDialog onCancel={() => setOpenDialog(null)} />}
      {openDialog === 'sign_out' && <SignOutDialog onCancel={() => setOpenDialog(null)} />}
    </>
  );
}
