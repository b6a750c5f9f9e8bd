import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from './device/services';
import { createSessionController } from './session/session-controller';
import { AppProviders } from './shell/app-providers';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [sessionController] = useState(() => createSessionController(services));

  useEffect(() => {
    void sessionController.launch();
  }, [sessionController]);

  return (
    <AppProviders services={services} sessionController={sessionController}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
