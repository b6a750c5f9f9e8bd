import { mdiCloudOffOutline } from '@mdi/js';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { Banner } from '../components/banner';
import { SessionGate } from '../session/session-gate';
import { Sidebar } from './sidebar';

export function ConsoleLayout(): ReactNode {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  return (
    <SessionGate>
      <a
        href="#content"
        className="link bg-card fixed top-2 left-2 z-30 px-3 py-2 not-focus:sr-only"
      >
        Skip to content
      </a>
      <div className="flex min-h-dvh print:block">
        <div className="bg-card shrink-0 print:hidden">
          <Sidebar />
        </div>
        <main id="content" className="min-w-0 flex-1 p-4 lg:px-7 lg:py-6 print:p-0">
          <div className="mx-auto flex max-w-360 flex-col gap-4">
            {!isOnline && (
              <Banner tone="neutral" icon={mdiCloudOffOutline}>
                You are offline. This page updates when the connection returns.
              </Banner>
            )}
            <Outlet />
          </div>
        </main>
      </div>
      <ScrollRestoration />
    </SessionGate>
  );
}
