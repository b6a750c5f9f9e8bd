import { Screen } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '../../shell';
import { BrandHeader } from './components/brand-header';
import { CredentialFields } from './components/credential-fields';
import { SignInFooter } from './components/sign-in-footer';
import { WaitingQueueNotice } from './components/waiting-queue-notice';
import { formatServerAddress } from './format-server-address';
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactNode {
  const { storedAccounts } = useSession();
  const form = useSignIn();

  const waitingAccounts = storedAccounts.filter((account) => account.unsynced_count > 0);
  const syncTimes = storedAccounts.flatMap((account) => account.last_sync_at ?? []);

  return (
    <Screen
      contentClassName="justify-center gap-6 pt-4"
      footer={<SignInFooter form={form} lastSyncAt={syncTimes.sort().at(-1) ?? null} />}
    >
      <BrandHeader />
      {waitingAccounts.length > 0 && (
        <View className="gap-2">
          {waitingAccounts.map((account) => (
            <WaitingQueueNotice
              key={account.key}
              account={account}
              onPress={() =>
                form.changeFields({
                  serverAddress: formatServerAddress(account.server_url),
                  email: account.user.email,
                })
              }
            />
          ))}
        </View>
      )}
      <CredentialFields form={form} />
    </Screen>
  );
}
