import type { ReactNode } from 'react';

import { Logo } from './logo';

/** Shown until the session and the first page's code have loaded. */
export function LaunchScreen(): ReactNode {
  return (
    <div role="status" aria-label="Loading" className="grid min-h-dvh place-items-center">
      <Logo className="size-14 motion-safe:animate-pulse" />
    </div>
  );
}
