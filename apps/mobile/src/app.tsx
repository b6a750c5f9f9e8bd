import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect } from 'react';

import type { Services } from './device/services';
import { createSessionController } from './session/session-controller';
import { AppProviders } from './shell/app-providers';

void SplashScreen.preventAutoHideAsync();

/**
 * Returns the root component. The session lives outside it: when Android recreates the activity,
 * it mounts the root again in the same JavaScript runtime, and a second session would run a second
 * store and sync engine on the same database.
 */
export function createApp(
  services: Services,
  routes = require.context('../app', true, /\.tsx$/),
): ComponentType {
  const sessionController = createSessionController(services);

  return function App(): ReactNode {
    useEffect(() => {
      void sessionController.launch();
    }, []);

    return (
      <AppProviders services={services} sessionController={sessionController}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
