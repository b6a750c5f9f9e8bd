import type { ReactNode } from 'react';

import type { PagedListState } from '../api/use-paged-list';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Card } from './card';
import { StaleDataBanner } from './stale-data-banner';
import { ErrorState, LoadingState } from './states';
import { Table, type TableProps } from './table';

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** Renders the loading, error and empty states of `list`, or its items and "Show more". */
export function PagedList<Item>({ list, empty, children }: PagedListProps<Item>): ReactNode {
  const { items, query } = list;
  if (query.isPending) return <LoadingState />;
  if (items.length === 0) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} />
    ) : (
      empty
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

export function PagedTable<Row>({
  list,
  empty,
  ...tableProps
}: Omit<PagedListProps<Row>, 'children'> & Omit<TableProps<Row>, 'rows'>): ReactNode {
  return (
    <Card>
      <PagedList list={list} empty={empty}>
        {(rows) => <Table {...tableProps} rows={rows} />}
      </PagedList>
    </Card>
  );
}
