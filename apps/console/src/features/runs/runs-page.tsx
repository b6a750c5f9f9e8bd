import { formatCount, joinDetails } from '@gaugewalk/domain';
import { runPageSchema, type RunListItem } from '@gaugewalk/domain/console/runs';
import { mdiClipboardCheckOutline, mdiCloudClockOutline, mdiKeyboardOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { ButtonLink } from '../../components/button';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { CellText, RowLink, type Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { useSiteTime } from '../../hooks/use-site-time';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { WrongClockBadge } from '../review/wrong-clock';
import { UserFilter } from '../users/user-filter';
import { formatRunDuration, RUN_STATUS_LABELS } from './run-labels';
import { RunStatusBadge } from './run-status-badge';

const DEFAULT_FILTERS = { search: '', status: '', user_id: '', from: '', to: '' };
const STATUS_OPTIONS = buildOptions({ '': 'Any status', ...RUN_STATUS_LABELS });

export function RunsPage(): ReactNode {
  const { formatTime } = useSiteTime();
  const { filters, bindFilter, isFiltered, clearFilters } = useListFilters(DEFAULT_FILTERS);
  const list = usePagedList(runPageSchema, '/runs', filters, AUTO_REFRESH);

  const columns: Column<RunListItem>[] = [
    {
      header: 'Procedure',
      render: (run) => (
        <CellText
          title={<RowLink to={`/runs/${run.id}`}>{run.procedure.title}</RowLink>}
          detail={joinDetails(run.procedure.code, `v${run.procedure_version}`)}
        />
      ),
    },
    {
      header: 'Started',
      className: 'min-w-48',
      render: (run) => (
        <CellText
          title={<span className="font-normal">{formatTime(run.started_at)}</span>}
          detail={joinDetails(run.display_name, formatRunDuration(run))}
        />
      ),
    },
    { header: 'Status', render: (run) => <RunStatusBadge status={run.status} /> },
    {
      header: 'Tasks done',
      className: 'tabular-nums whitespace-nowrap',
      render: (run) => run.done_count,
    },
    { header: 'Findings', className: 'xl:w-[30%]', render: (run) => <RunFindings run={run} /> },
  ];

  return (
    <Page
      title="Runs"
      subtitle="Every round that was walked, newest first"
      actions={<ExportLink path="/results" filters={filters} label="Export results" />}
    >
      <Toolbar>
        <SearchField label="Search procedures" {...bindFilter('search')} />
        <FilterSelect label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
        <UserFilter {...bindFilter('user_id')} />
        <DateRangeFilter from={bindFilter('from')} to={bindFilter('to')} />
      </Toolbar>
      {filters.status !== 'awaited' && <AwaitedRunsBanner />}
      <PagedTable
        label="Runs"
        list={list}
        columns={columns}
        getRowKey={(run) => run.id}
        emptyState={
          isFiltered ? (
            <NoMatchesState title="No runs match" onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={mdiClipboardCheckOutline}
              title="No runs yet"
              description="A run appears here when an operator starts a procedure and the phone syncs."
            />
          )
        }
      />
    </Page>
  );
}

function AwaitedRunsBanner(): ReactNode {
  const { items, query } = usePagedList(
    runPageSchema,
    '/runs',
    { status: 'awaited' },
    AUTO_REFRESH,
  );
  if (items.length === 0) return null;
  return (
    <Banner
      icon={mdiCloudClockOutline}
      action={
        <ButtonLink to="/runs?status=awaited" variant="primary" size="small" className="-my-1.5">
          Show
        </ButtonLink>
      }
    >
      Results have arrived for {query.hasNextPage && 'over '}
      {formatCount(items.length, 'more run')}. The rest follows when the phone syncs again.
    </Banner>
  );
}

function RunFindings({ run }: { run: RunListItem }): ReactNode {
  const awaitedCount = run.result_count - run.received_count;
  return (
    <div className="flex flex-wrap gap-1">
      {run.out_of_limit_count > 0 && (
        <Badge tone="danger">{run.out_of_limit_count} out of limit</Badge>
      )}
      {run.skipped_count > 0 && <Badge tone="warning">{run.skipped_count} skipped</Badge>}
      {run.manual_unlock_count > 0 && (
        <Badge icon={mdiKeyboardOutline}>{formatCount(run.manual_unlock_count, 'tag')} typed</Badge>
      )}
      {awaitedCount > 0 && (
        <Badge icon={mdiCloudClockOutline}>{awaitedCount} still to arrive</Badge>
      )}
      {run.clock_wrong && <WrongClockBadge />}
      <span className="text-muted-foreground hidden only:inline">None</span>
    </div>
  );
}
