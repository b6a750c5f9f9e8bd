import { createBrowserRouter, type RouteObject } from 'react-router';

import { LoadingState } from './components/states';
import { ConsoleLayout } from './layout/console-layout';
import { CrashPage } from './layout/crash-page';
import { NotFoundPage } from './layout/not-found-page';

const pageRoutes: RouteObject[] = [{ path: '*', Component: NotFoundPage }];

export const router = createBrowserRouter(
  [
    {
      Component: ConsoleLayout,
      ErrorBoundary: CrashPage,
      HydrateFallback: LoadingState,
      children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
