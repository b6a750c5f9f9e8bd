import { createBrowserRouter, type RouteObject } from 'react-router';

import { LoadingState } from './components/states';
import { ConsoleLayout } from './layout/console-layout';
import { CrashPage } from './layout/crash-page';
import { NotFoundPage } from './layout/not-found-page';

const pageRoutes: RouteObject[] = [
  {
    path: 'assets',
    lazy: { Component: async () => (await import('./features/assets/assets-page')).AssetsPage },
  },
  {
    path: 'assets/:assetId',
    lazy: { Component: async () => (await import('./features/assets/asset-page')).AssetPage },
  },
  {
    path: 'users',
    lazy: { Component: async () => (await import('./features/users/users-page')).UsersPage },
  },
  {
    path: 'audit-log',
    lazy: {
      Component: async () => (await import('./features/audit-log/audit-log-page')).AuditLogPage,
    },
  },
  {
    path: 'settings',
    lazy: {
      Component: async () => (await import('./features/settings/settings-page')).SettingsPage,
    },
  },
  { path: '*', Component: NotFoundPage },
];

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
