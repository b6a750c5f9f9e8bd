import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface CardProps {
  title?: ReactNode;
  actions?: ReactNode;
  /** Pads the content. Leave it off for tables and rows, which reach the edges. */
  padded?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, actions, padded, className, children }: CardProps): ReactNode {
  return (
    <section className={clsx('bg-card min-w-0 overflow-clip rounded-2xl print:border', className)}>
      {title && (
        <header className="border-muted flex min-h-12 items-center justify-between gap-3 border-b px-4 py-1.5">
          <h2 className="font-display min-w-0 font-semibold wrap-break-word">{title}</h2>
          {actions && <div className="flex shrink-0 items-center gap-2">{actions}</div>}
        </header>
      )}
      {padded ? <div className="p-4">{children}</div> : children}
    </section>
  );
}
