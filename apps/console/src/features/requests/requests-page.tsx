import { PRIORITY_LABELS, REVIEW_STATUS_LABELS } from '@gaugewalk/domain';
import { workOrderPageSchema } from '@gaugewalk/domain/console/work-orders';
import { mdiWrenchOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedList } from '../../components/paged-list';
import { SearchField } from '../../components/search-field';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { SplitView } from '../review/split-view';
import { useSelection } from '../review/use-selection';
import { RequestPanel } from './request-panel';
import { RequestRows } from './request-rows';

const STATUS_OPTIONS = buildOptions({
  open: 'Open requests',
  ...REVIEW_STATUS_LABELS,
  all: 'All requests',
});

const PRIORITY_OPTIONS = buildOptions({ '': 'Any priority', ...PRIORITY_LABELS });

export function RequestsPage(): ReactNode {
  const { filters, bindFilter, isFiltered, clearFilters } = useListFilters({
    search: '',
    status: 'open',
    priority: '',
    from: '',
    to: '',
  });
  const list = usePagedList(workOrderPageSchema, '/work-orders', filters, AUTO_REFRESH);
  const selection = useSelection(list, filters);

  return (
    <Page
      title="Requests"
      subtitle="Work that operators ask for. Open requests are listed by priority."
      actions={<ExportLink path="/work-orders" filters={filters} />}
    >
      <Toolbar>
        <SearchField label="Search title or number" {...bindFilter('search')} />
        <FilterSelect label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
        <FilterSelect label="Priority" options={PRIORITY_OPTIONS} {...bindFilter('priority')} />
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
                  <NoMatchesState title="No requests match" onClear={clearFilters} />
                ) : (
                  <EmptyState
                    icon={mdiWrenchOutline}
                    title="No open requests"
                    description="Requests that operators raise on their phones appear here as they sync."
                  />
                )
              }
            >
              {(requests) => <RequestRows requests={requests} selection={selection} />}
            </PagedList>
          </Card>
        }
        detail={selection.selectedId && <RequestPanel id={selection.selectedId} />}
      />
    </Page>
  );
}
