import type { ReactNode } from 'react';

import { Card } from '../../components/card';

interface ConfirmCardProps {
  title: string;
  description: string;
  action: ReactNode;
  /** Warnings and errors. */
  children: ReactNode;
}

export function ConfirmCard({ title, description, action, children }: ConfirmCardProps): ReactNode {
  return (
    <Card padded>
      <div className="flex flex-col gap-3">
        <div className="flex flex-wrap items-center justify-between gap-3">
          <div className="min-w-0 grow basis-72 wrap-anywhere">
            <h2 className="font-display text-xl font-bold">{title}</h2>
            <p className="text-muted-foreground">{description}</p>
          </div>
          {action}
        </div>
        {children}
      </div>
    </Card>
  );
}
