import type { ReactNode } from 'react';

import logoUrl from '../logo.svg';

export function Logo({ className }: { className: string }): ReactNode {
  return <img src={logoUrl} alt="" className={className} />;
}
