import { UiProvider } from '@gaugewalk/ui';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '../device/services';
import type { SessionController } from '../session/session-controller';
import { AppearanceProvider } from './appearance-provider';
import { LaunchScreen } from './screens/launch-screen';
import { StorageFailureScreen } from './screens/storage-failure-screen';
import { ServicesContext } from './use-services';
import { SessionControllerContext, useSession } from './use-session';

interface AppProvidersProps {
  services: Services;
  sessionController: SessionController;
  children: ReactNode;
}

/** Mounts the router only once the session is loaded, so that a deep link is not redirected. */
function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { status } = useSession();
  if (status === 'launching') return <LaunchScreen />;
  if (status === 'storage_failure' || status === 'newer_schema') {
    return <StorageFailureScreen status={status} />;
  }
  return children;
}

export function AppProviders({
  services,
  sessionController,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <SessionControllerContext value={sessionController}>
        <GestureHandlerRootView>
          <UiProvider onReady={SplashScreen.hide}>
            <AppearanceProvider>
              <LaunchGate>{children}</LaunchGate>
            </AppearanceProvider>
          </UiProvider>
        </GestureHandlerRootView>
      </SessionControllerContext>
    </ServicesContext>
  );
}
