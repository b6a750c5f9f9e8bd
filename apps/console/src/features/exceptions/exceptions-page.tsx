import { exceptionPageSchema } from '@gaugewalk/domain/console/exceptions';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedList } from '../../components/paged-table';
import { SegmentedControl } from '../../components/segmented-control';
import { Toolbar } from '../../components/toolbar';
import { buildFilterOptions } from '../review/filter-options';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { SplitView } from '../review/split-view';
import { useListFilters } from '../review/use-list-filters';
import { useSelection } from '../review/use-selection';
import { ExceptionPanel } from './exception-panel';
import { ExceptionRows } from './exception-rows';
import { NoExceptionsState } from './no-exceptions-state';

const STATUS_OPTIONS = [
  { value: 'open', label: 'To review' },
  { value: 'acknowledged', label: 'Acknowledged' },
  { value: 'all', label: 'All' },
];

const KIND_OPTIONS = buildFilterOptions('All kinds', {
  out_of_limit: 'Out of limit',
  skipped: 'Skipped',
});

export function ExceptionsPage(): ReactNode {
  const { filters, setFilters, isFiltered, clearFilters } = useListFilters({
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
        <SegmentedControl
          label="Status"
          value={filters.status}
          options={STATUS_OPTIONS}
          onChange={(status) => setFilters({ status })}
        />
        <FilterSelect
          label="Kind"
          value={filters.kind}
          options={KIND_OPTIONS}
          onChange={(kind) => setFilters({ kind })}
        />
        <DateRangeFilter range={filters} onChange={setFilters} />
      </Toolbar>
      <SplitView
        isLoading={selection.isPending}
        list={
          <Card>
            <PagedList
              list={list}
              empty={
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
