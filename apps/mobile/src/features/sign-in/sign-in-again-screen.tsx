import { formatCount } from '@gaugewalk/domain';
import { Banner, Screen, StackHeader, Text } from '@gaugewalk/ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack, useAccount, useAppSelector, useSessionController } from '../../shell';
import { selectSyncTimes, selectUnsyncedCount } from '../../state';
import { CredentialFields } from './components/credential-fields';
import { SignInFooter } from './components/sign-in-footer';
import { useSignIn } from './use-sign-in';

const SESSION_RENEWAL_TEXT = {
  title: 'Sign in again',
  explanation: 'Sign in to carry on syncing. You can go back and keep working in the meantime.',
};
const ADDRESS_CHANGE_TEXT = {
  title: 'Change server address',
  explanation: 'Enter the new address and sign in to it. Nothing changes until that succeeds.',
};

/** Sign-in over an open session: after it has expired, or to change the server address. */
export function SignInAgainScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const account = useAccount();
  const sessionController = useSessionController();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { last_sync_at } = useAppSelector(selectSyncTimes);

  const form = useSignIn(() => {
    // The screens below this one show the previous account's records.
    if (sessionController.getSnapshot().account?.key === account.key) goBack();
    else router.dismissTo('/');
  });
  const { title, explanation } = reason === 'address' ? ADDRESS_CHANGE_TEXT : SESSION_RENEWAL_TEXT;

  return (
    <Screen
      header={<StackHeader title={title} onBack={goBack} />}
      contentClassName="gap-4"
      footer={<SignInFooter form={form} lastSyncAt={last_sync_at} />}
    >
      <Text color="muted-foreground">{explanation}</Text>
      {unsyncedCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          title={`${formatCount(unsyncedCount, 'item')} waiting to be sent`}
          message="Your work is safe on this phone."
        />
      )}
      <CredentialFields form={form} />
    </Screen>
  );
}
