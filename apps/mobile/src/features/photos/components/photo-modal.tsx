import { DarkTheme } from '@gaugewalk/ui';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FullScreenModal } from '../../../components/full-screen-modal';

export function PhotoModal({
  children,
  ...props
}: ComponentProps<typeof FullScreenModal>): ReactNode {
  return (
    <FullScreenModal {...props}>
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <DarkTheme>{children}</DarkTheme>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}
