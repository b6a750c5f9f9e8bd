import type { ReactNode } from 'react';

import type { PagedListState } from '../api/use-paged-list';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { StaleDataBanner } from './stale-data-banner';
import { ErrorState, LoadingState } from './states';

export interface PagedListProps<Item> {
  list: PagedListState<Item>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** Renders the loading, error and empty states of `list`, or its items and "Show more". */
export function PagedList<Item>({ list, emptyState, children }: PagedListProps<Item>): ReactNode {
  const { items, query } = list;
  if (query.isPending) return <LoadingState />;
  if (items.length === 0) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} />
    ) : (
      emptyState
    );
  }

  return (
    <div aria-busy={query.isPlaceholderData} className="transition-opacity aria-busy:opacity-70">
      <div className="p-3 empty:hidden">
        <StaleDataBanner query={query} />
      </div>
      {children(items)}
      {query.hasNextPage && (
        <div className="border-muted flex flex-col items-center gap-3 border-t p-3 print:hidden">
          {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
          <Button
            variant="ghost"
            isPending={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show more
          </Button>
        </div>
      )}
    </div>
  );
}
