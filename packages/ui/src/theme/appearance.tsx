import type { PropsWithChildren, ReactNode } from 'react';
import { ScopedTheme, Uniwind, useUniwind } from 'uniwind';

export function setAppearance(appearance: 'system' | 'light' | 'dark'): void {
  Uniwind.setTheme(appearance);
}

export function useThemeName(): 'light' | 'dark' {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}

/** Renders `children` in the dark theme regardless of the appearance setting. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  return <ScopedTheme theme="dark">{children}</ScopedTheme>;
}
