import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { CrashScreen } from '../screens/crash-screen';
import { AccountContext } from '../use-account';
import { useSession } from '../use-session';

export function SignedInNavigator(): ReactNode {
  const { account } = useSession();
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <Provider key={account.key} store={account.store}>
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
      </Provider>
    </AccountContext>
  );
}
