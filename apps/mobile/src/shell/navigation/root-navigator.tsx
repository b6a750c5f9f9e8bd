import { useThemeColors, useThemeName } from '@gaugewalk/ui';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../use-session';

function useNavigationTheme(): typeof DefaultTheme {
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { background, border, card, foreground, primary } = useThemeColors();
  const colors = { ...baseTheme.colors, background, border, card, primary, text: foreground };
  return { ...baseTheme, colors };
}

export function RootNavigator(): ReactNode {
  const isSignedIn = useSession().account !== null;
  const theme = useNavigationTheme();
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
