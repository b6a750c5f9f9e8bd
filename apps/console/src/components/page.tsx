import { mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from './icon';

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  badge?: ReactNode;
  actions?: ReactNode;
  parent?: { to: string; label: string };
  children?: ReactNode;
}

export function Page({ title, subtitle, badge, actions, parent, children }: PageProps): ReactNode {
  return (
    <div className="flex flex-col gap-4">
      <title>{`${title} · Gaugewalk`}</title>
      <header className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 grow basis-64">
          {parent && (
            <Link to={parent.to} className="link mb-1 -ml-1.5 flex w-fit items-center print:hidden">
              <Icon path={mdiChevronLeft} />
              {parent.label}
            </Link>
          )}
          <div className="flex flex-wrap items-center gap-x-3">
            <h1 className="font-display min-w-0 text-[1.625rem]/8 font-bold tracking-tight wrap-break-word">
              {title}
            </h1>
            {badge}
          </div>
          {subtitle && (
            <div className="text-muted-foreground text-sm wrap-break-word">{subtitle}</div>
          )}
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2 print:hidden">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
