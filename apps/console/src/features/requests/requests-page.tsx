import {
  formatWorkOrderNumber,
  joinDetails,
  PRIORITY_LABELS,
  REVIEW_STATUS_LABELS,
} from '@gaugewalk/domain';
import { workOrderPageSchema, type WorkOrderListItem } from '@gaugewalk/domain/console/work-orders';
import { mdiWrenchOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedList } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { EmptyState } from '../../components/states';
import { CellText } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useSiteTime } from '../../hooks/use-site-time';
import { buildFilterOptions } from '../review/filter-options';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { RowList } from '../review/row-list';
import { SelectableRow, SplitView } from '../review/split-view';
import { useListFilters } from '../review/use-list-filters';
import { useSelection, type Selection } from '../review/use-selection';
import { PriorityBadge, ReviewStatusBadge } from './request-badges';
import { RequestPanel } from './request-panel';

const STATUS_OPTIONS = Object.entries({
  open: 'Open requests',
  ...REVIEW_STATUS_LABELS,
  all: 'All requests',
}).map(([value, label]) => ({ value, label }));

const PRIORITY_OPTIONS = buildFilterOptions('Any priority', PRIORITY_LABELS);

export function RequestsPage(): ReactNode {
  const { filters, setFilters, isFiltered, clearFilters } = useListFilters({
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
        <SearchField
          label="Search title or number"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
        <FilterSelect
          label="Status"
          value={filters.status}
          options={STATUS_OPTIONS}
          onChange={(status) => setFilters({ status })}
        />
        <FilterSelect
          label="Priority"
          value={filters.priority}
          options={PRIORITY_OPTIONS}
          onChange={(priority) => setFilters({ priority })}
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

interface RequestRowsProps {
  requests: readonly WorkOrderListItem[];
  selection: Selection;
}

function RequestRows({ requests, selection }: RequestRowsProps): ReactNode {
  const { formatTime } = useSiteTime();
  return (
    <RowList>
      {requests.map((request) => (
        <SelectableRow
          key={request.id}
          isSelected={request.id === selection.selectedId}
          onSelect={() => selection.select(request.id)}
        >
          <div className="min-w-0 flex-1">
            <CellText
              title={request.title}
              detail={joinDetails(
                formatWorkOrderNumber(request.work_order_number),
                request.asset.name,
                formatTime(request.created_at),
              )}
            />
          </div>
          <div className="flex flex-col items-end gap-1">
            <PriorityBadge priority={request.priority} />
            <ReviewStatusBadge status={request.review_status} />
          </div>
        </SelectableRow>
      ))}
    </RowList>
  );
}
