import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface StatCardProps {
  label: string;
  /** Undefined while it loads. */
  value: string | number | undefined;
  detail?: string;
  isDanger?: boolean;
  to?: string;
}

export function StatCard({ label, value, detail, isDanger, to }: StatCardProps): ReactNode {
  const content = (
    <>
      <div className="text-muted-foreground text-sm font-semibold">{label}</div>
      {value === undefined ? (
        <div className="bg-muted mt-1.5 mb-6.5 h-7 w-20 rounded-md motion-safe:animate-pulse" />
      ) : (
        <div
          className={clsx(
            'font-display text-[1.875rem]/10 font-bold tracking-tight print:text-xl',
            isDanger && 'text-danger',
          )}
        >
          {value}
        </div>
      )}
      {detail && value !== undefined && (
        <div className="text-muted-foreground text-sm">{detail}</div>
      )}
    </>
  );
  const className = 'bg-card min-w-0 rounded-2xl px-4 py-3.5 print:border print:py-2';

  return to === undefined ? (
    <div className={className}>{content}</div>
  ) : (
    <Link to={to} className={clsx(className, 'hover:ring-primary/40 transition hover:ring-2')}>
      {content}
    </Link>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid grid-cols-2 gap-4 lg:grid-cols-4 print:grid-cols-4">{children}</div>;
}
