import type { ReactNode } from 'react';

import { Logo } from './logo';

/** A page without the sidebar, for when there is no session to show one for. */
export function StandalonePage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <main className="mx-auto flex min-h-dvh max-w-112 flex-col justify-center gap-6 p-6">
      <title>{`${title} · Gaugewalk`}</title>
      <div className="flex items-center justify-center gap-3">
        <Logo className="size-12" />
        <div>
          <p className="font-display text-2xl/7 font-bold">Gaugewalk</p>
          <p className="text-muted-foreground">Supervisor console</p>
        </div>
      </div>
      {children}
    </main>
  );
}
