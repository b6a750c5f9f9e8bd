import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../use-session';

export function RootNavigator(): ReactNode {
  const isSignedIn = useSession().account !== null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
