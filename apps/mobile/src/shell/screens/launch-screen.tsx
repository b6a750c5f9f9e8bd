import { Logo } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Continues the splash screen while the stored data is read. */
export function LaunchScreen(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Gaugewalk"
      className="flex-1 items-center justify-center bg-background"
    >
      <Logo size={112} />
    </View>
  );
}
