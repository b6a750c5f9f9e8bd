import { exceptionPageSchema } from '@gaugewalk/domain/console/exceptions';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedList } from '../../components/paged-list';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { SplitView } from '../review/split-view';
import { useSelection } from '../review/use-selection';
import { ExceptionPanel } from './exception-panel';
import { ExceptionRows } from './exception-rows';
import { NoExceptionsState } from './no-exceptions-state';

const STATUS_OPTIONS = buildOptions({
  open: 'To review',
  acknowledged: 'Acknowledged',
  all: 'All',
});

const KIND_OPTIONS = buildOptions({
  '': 'All kinds',
  out_of_limit: 'Out of limit',
  skipped: 'Skipped',
});

export function ExceptionsPage(): ReactNode {
  const { filters, bindFilter, isFiltered, clearFilters } = useListFilters({
    status: 'open',
    kind: '',
    from: '',
    to: '',
  });
  const list = usePagedList(exceptionPageSchema, '/exceptions', filters, AUTO_REFRESH);
  const selection = useSelection(list, filters);

  return (
    <Page
      title="Exceptions"
      subtitle="Out-of-limit readings and skipped tasks"
      actions={<ExportLink path="/exceptions" filters={filters} />}
    >
      <Toolbar>
        <SegmentedControl label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
        <FilterSelect label="Kind" options={KIND_OPTIONS} {...bindFilter('kind')} />
        <DateRangeFilter from={bindFilter('from')} to={bindFilter('to')} />
      </Toolbar>
      <SplitView
        isLoading={selection.isPending}
        list={
          <Card>
            <PagedList
              list={list}
              emptyState={
                isFiltered ? (
                  <NoMatchesState title="No exceptions match" onClear={clearFilters} />
                ) : (
                  <NoExceptionsState />
                )
              }
            >
              {(exceptions) => <ExceptionRows exceptions={exceptions} selection={selection} />}
            </PagedList>
          </Card>
        }
        detail={selection.selectedId && <ExceptionPanel selection={selection} />}
      />
    </Page>
  );
}
