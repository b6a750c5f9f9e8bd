import type { ReactNode } from 'react';

const MAX_DISPLAYED_COUNT = 99;

/** The count beside a sidebar item. Screen readers hear `label` after it. */
export function NavigationCount({ count, label }: { count: number; label: string }): ReactNode {
  if (count === 0) return null;
  return (
    <span className="bg-muted text-muted-foreground absolute top-0.5 right-2 min-w-5 rounded-full px-1 text-center text-xs/5 lg:static lg:ml-auto lg:min-w-6.5 lg:px-1.5 lg:text-[0.8125rem]/6.5">
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      <span className="sr-only"> {label}</span>
    </span>
  );
}
