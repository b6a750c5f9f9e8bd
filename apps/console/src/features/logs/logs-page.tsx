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
import { PagedList } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { EmptyState } from '../../components/states';
import { Toolbar } from '../../components/toolbar';
import { buildFilterOptions } from '../review/filter-options';
import { ExportLink } from '../review/page-actions';
import { AUTO_REFRESH } from '../review/refresh';
import { RowList } from '../review/row-list';
import { useListFilters } from '../review/use-list-filters';
import { UserFilter } from '../users/user-filter';
import { LogEntry } from './log-entry';

const DEFAULT_FILTERS = { search: '', category: '', user_id: '', from: '', to: '' };
const CATEGORY_OPTIONS = buildFilterOptions('All categories', LOG_CATEGORY_LABELS);

export function LogsPage(): ReactNode {
  const { filters, setFilters, isFiltered, clearFilters } = useListFilters(DEFAULT_FILTERS);
  const list = usePagedList(logPageSchema, '/logs', filters, AUTO_REFRESH);

  return (
    <Page
      title="Logs"
      subtitle="What operators wrote down outside their rounds"
      actions={<ExportLink path="/logs" filters={filters} />}
    >
      <Toolbar>
        <SearchField
          label="Search logs"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
        <FilterSelect
          label="Category"
          value={filters.category}
          options={CATEGORY_OPTIONS}
          onChange={(category) => setFilters({ category })}
        />
        <UserFilter value={filters.user_id} onChange={(user_id) => setFilters({ user_id })} />
        <DateRangeFilter range={filters} onChange={setFilters} />
      </Toolbar>
      <Card>
        <PagedList
          list={list}
          empty={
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
