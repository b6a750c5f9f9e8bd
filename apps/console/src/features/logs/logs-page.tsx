import { LOG_CATEGORY_LABELS } from '@gaugewalk/domain';
import { logPageSchema } from '@gaugewalk/domain/console/logs';
import { mdiNotebookOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedList } from '../../components/paged-list';
import { RowList } from '../../components/row-list';
import { SearchField } from '../../components/search-field';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { UserFilter } from '../users/user-filter';
import { LogEntry } from './log-entry';

const DEFAULT_FILTERS = { search: '', category: '', user_id: '', from: '', to: '' };
const CATEGORY_OPTIONS = buildOptions({ '': 'All categories', ...LOG_CATEGORY_LABELS });

export function LogsPage(): ReactNode {
  const { filters, bindFilter, isFiltered, clearFilters } = useListFilters(DEFAULT_FILTERS);
  const list = usePagedList(logPageSchema, '/logs', filters, AUTO_REFRESH);

  return (
    <Page
      title="Logs"
      subtitle="What operators wrote down outside their rounds"
      actions={<ExportLink path="/logs" filters={filters} />}
    >
      <Toolbar>
        <SearchField label="Search logs" {...bindFilter('search')} />
        <FilterSelect label="Category" options={CATEGORY_OPTIONS} {...bindFilter('category')} />
        <UserFilter {...bindFilter('user_id')} />
        <DateRangeFilter from={bindFilter('from')} to={bindFilter('to')} />
      </Toolbar>
      <Card>
        <PagedList
          list={list}
          emptyState={
            isFiltered ? (
              <NoMatchesState title="No logs match" onClear={clearFilters} />
            ) : (
              <EmptyState
                icon={mdiNotebookOutline}
                title="No logs yet"
                description="Shift, safety and other entries appear here as phones sync."
              />
            )
          }
        >
          {(logs) => (
            <RowList>
              {logs.map((log) => (
                <LogEntry key={log.id} log={log} />
              ))}
            </RowList>
          )}
        </PagedList>
      </Card>
    </Page>
  );
}
