import type { ReactNode } from 'react';

import { Card } from './card';
import { PagedList, type PagedListProps } from './paged-list';
import { Table, type TableProps } from './table';

export function PagedTable<Row>({
  list,
  emptyState,
  ...tableProps
}: Omit<PagedListProps<Row>, 'children'> & Omit<TableProps<Row>, 'rows'>): ReactNode {
  return (
    <Card>
      <PagedList list={list} emptyState={emptyState}>
        {(rows) => <Table {...tableProps} rows={rows} />}
      </PagedList>
    </Card>
  );
}
