import { setAppearance, useThemeName } from '@gaugewalk/ui';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useSession } from './use-session';

/** Applies the stored appearance to the components and the status bar. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useSession();
  const themeName = useThemeName();

  useEffect(() => {
    setAppearance(appearance);
  }, [appearance]);

  return (
    <>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </>
  );
}
