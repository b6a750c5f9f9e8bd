import type { ReactNode } from 'react';

export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <div className="flex flex-wrap items-center gap-2 print:hidden">{children}</div>;
}
