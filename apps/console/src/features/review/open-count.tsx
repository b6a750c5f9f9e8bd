import type { OpenCounts } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import { formatOpenCount } from './format';
import { useOpenCounts } from './use-open-counts';

/** The count beside a sidebar item. Screen readers announce `label` after it. */
export function OpenCount({ name, label }: { name: keyof OpenCounts; label: string }): ReactNode {
  const count = useOpenCounts().data?.[name] ?? 0;
  if (count === 0) return null;
  return (
    <span className="bg-muted text-muted-foreground in-aria-[current=page]:bg-card absolute top-0.5 right-2 min-w-5 rounded-full px-1 text-center text-xs/5 lg:static lg:ml-auto lg:min-w-6.5 lg:px-1.5 lg:text-[0.8125rem]/6.5">
      {formatOpenCount(count)}
      <span className="sr-only"> {label}</span>
    </span>
  );
}
