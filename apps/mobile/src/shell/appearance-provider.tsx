import { setAppearance, useThemeColors, useThemeName } from '@gaugewalk/ui';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useSession } from './use-session';

/** Applies the stored appearance to the components, the navigators and the status bar. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useSession();
  const isDark = useThemeName() === 'dark';
  const { background, border, card, foreground, primary } = useThemeColors();

  useEffect(() => {
    setAppearance(appearance);
  }, [appearance]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, border, card, primary, text: foreground };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
