import { createBrowserRouter, type RouteObject } from 'react-router';

import { LaunchScreen } from './components/launch-screen';
import { ConsoleLayout } from './layout/console-layout';
import { CrashPage, LayoutCrashPage } from './layout/crash-page';
import { NotFoundPage } from './layout/not-found-page';

const pageRoutes: RouteObject[] = [
  {
    index: true,
    lazy: {
      Component: async () => (await import('./features/overview/overview-page')).OverviewPage,
    },
  },
  {
    path: 'exceptions',
    lazy: {
      Component: async () => (await import('./features/exceptions/exceptions-page')).ExceptionsPage,
    },
  },
  {
    path: 'rounds',
    lazy: { Component: async () => (await import('./features/rounds/rounds-page')).RoundsPage },
  },
  {
    path: 'runs',
    lazy: { Component: async () => (await import('./features/runs/runs-page')).RunsPage },
  },
  {
    path: 'runs/:runId',
    lazy: { Component: async () => (await import('./features/runs/run-page')).RunPage },
  },
  {
    path: 'requests',
    lazy: {
      Component: async () => (await import('./features/requests/requests-page')).RequestsPage,
    },
  },
  {
    path: 'logs',
    lazy: { Component: async () => (await import('./features/logs/logs-page')).LogsPage },
  },
  {
    path: 'handover',
    lazy: {
      Component: async () => (await import('./features/handover/handover-page')).HandoverPage,
    },
  },
  {
    path: 'procedures',
    lazy: {
      Component: async () => (await import('./features/procedures/procedures-page')).ProceduresPage,
    },
  },
  {
    path: 'procedures/import',
    lazy: {
      Component: async () =>
        (await import('./features/import/procedure-import-page')).ProcedureImportPage,
    },
  },
  {
    path: 'procedures/:id',
    lazy: {
      Component: async () => (await import('./features/procedures/procedure-page')).ProcedurePage,
    },
  },
  {
    path: 'procedures/:id/versions/:version',
    lazy: {
      Component: async () => (await import('./features/procedures/procedure-page')).ProcedurePage,
    },
  },
  {
    path: 'procedures/:id/edit',
    lazy: {
      Component: async () => (await import('./features/procedures/editor/editor-page')).EditorPage,
    },
  },
  {
    path: 'assets/import',
    lazy: {
      Component: async () => (await import('./features/import/asset-import-page')).AssetImportPage,
    },
  },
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
      ErrorBoundary: LayoutCrashPage,
      HydrateFallback: LaunchScreen,
      children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
