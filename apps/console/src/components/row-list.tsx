import type { ReactNode } from 'react';

export function RowList({ children }: { children: ReactNode }): ReactNode {
  return <ul className="divide-muted divide-y">{children}</ul>;
}

/** A row that a `RowLink` inside it makes clickable. Its `CellText` takes the free width. */
export function LinkRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <li className="has-data-row-link:hover:bg-primary-soft/50 relative flex break-inside-avoid items-center gap-3 px-4 py-2.5 [&>div:first-of-type]:flex-1">
      {children}
    </li>
  );
}

/** The one-line empty state of a card. */
export function EmptyRow({ children }: { children: ReactNode }): ReactNode {
  return <p className="text-muted-foreground px-4 py-3.5">{children}</p>;
}
