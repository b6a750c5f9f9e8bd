import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { LaunchScreen } from './components/launch-screen';
import { ConsoleLayout } from './layout/console-layout';
import { CrashPage, LayoutCrashPage } from './layout/crash-page';
import { NotFoundPage } from './layout/not-found-page';

/** Each page's code is fetched when its path is first visited. */
const PAGE_LOADERS_BY_PATH: Record<string, () => Promise<ComponentType>> = {
  '/': async () => (await import('./features/overview/overview-page')).OverviewPage,
  '/exceptions': async () => (await import('./features/exceptions/exceptions-page')).ExceptionsPage,
  '/rounds': async () => (await import('./features/rounds/rounds-page')).RoundsPage,
  '/runs': async () => (await import('./features/runs/runs-page')).RunsPage,
  '/runs/:runId': async () => (await import('./features/runs/run-page')).RunPage,
  '/requests': async () => (await import('./features/requests/requests-page')).RequestsPage,
  '/logs': async () => (await import('./features/logs/logs-page')).LogsPage,
  '/handover': async () => (await import('./features/handover/handover-page')).HandoverPage,
  '/procedures': async () => (await import('./features/procedures/procedures-page')).ProceduresPage,
  '/procedures/import': async () =>
    (await import('./features/import/procedure-import-page')).ProcedureImportPage,
  '/procedures/:id': async () =>
    (await import('./features/procedures/procedure-page')).ProcedurePage,
  '/procedures/:id/versions/:version': async () =>
    (await import('./features/procedures/procedure-page')).ProcedurePage,
  '/procedures/:id/edit': async () =>
    (await import('./features/procedures/editor/editor-page')).EditorPage,
  '/assets/import': async () =>
    (await import('./features/import/asset-import-page')).AssetImportPage,
  '/assets': async () => (await import('./features/assets/assets-page')).AssetsPage,
  '/assets/:assetId': async () => (await import('./features/assets/asset-page')).AssetPage,
  '/users': async () => (await import('./features/users/users-page')).UsersPage,
  '/audit-log': async () => (await import('./features/audit-log/audit-log-page')).AuditLogPage,
  '/settings': async () => (await import('./features/settings/settings-page')).SettingsPage,
};

const pageRoutes: RouteObject[] = [
  ...Object.entries(PAGE_LOADERS_BY_PATH).map(([path, loadPage]) => ({
    path,
    // The object form of `lazy` renders an empty page, not the error boundary, when it rejects.
    lazy: async () => ({ Component: await loadPage() }),
  })),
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
