import { auditPageSchema, type AuditEntry } from '@gaugewalk/domain/console/audit-log';
import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Button } from '../../components/button';
import { DateRangeFilter } from '../../components/date-range-filter';
import { FilterSelect } from '../../components/filter-select';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import type { Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { useSiteTime } from '../../hooks/use-site-time';
import { UserFilter } from '../users/user-filter';
import { AuditEntryCell } from './audit-entry-cell';
import { RECORD_TYPE_NOUNS } from './describe-audit-entry';

const DEFAULT_FILTERS = { record_type: '', record_id: '', user_id: '', from: '', to: '' };

const RECORD_TYPE_OPTIONS = [
  { value: '', label: 'All changes' },
  ...Object.entries(RECORD_TYPE_NOUNS).map(([value, noun]) => ({
    value,
    label: value === 'site' ? 'Changes to the site' : `Changes to ${noun}s`,
  })),
];

export function AuditLogPage(): ReactNode {
  const { formatDateTime } = useSiteTime();
  const { filters, bindFilter, clearFilters } = useListFilters(DEFAULT_FILTERS);
  const list = usePagedList(auditPageSchema, '/audit-log', filters);

  const columns: Column<AuditEntry>[] = [
    {
      header: 'When',
      className: 'text-muted-foreground w-40 whitespace-nowrap [td]:align-baseline',
      render: (entry) => formatDateTime(entry.created_at),
    },
    {
      header: 'Who',
      className: 'w-1/5 font-semibold wrap-anywhere [td]:align-baseline',
      render: (entry) => entry.display_name ?? 'Server administrator',
    },
    {
      header: 'What',
      className: '[td]:align-baseline',
      render: (entry) => <AuditEntryCell entry={entry} />,
    },
  ];

  return (
    <Page title="Audit log" subtitle="Who changed what, newest first. Entries cannot be edited.">
      <Toolbar>
        <FilterSelect
          label="Kind of record"
          options={RECORD_TYPE_OPTIONS}
          {...bindFilter('record_type')}
        />
        <UserFilter {...bindFilter('user_id')} />
        <DateRangeFilter from={bindFilter('from')} to={bindFilter('to')} />
        {filters.record_id !== '' && (
          <Button
            variant="ghost"
            icon={mdiClose}
            onClick={() => bindFilter('record_id').onChange('')}
          >
            Show all records
          </Button>
        )}
      </Toolbar>
      <PagedTable
        label="Audit log"
        list={list}
        columns={columns}
        getRowKey={(entry) => entry.id}
        emptyState={<NoMatchesState title="No changes match" onClear={clearFilters} />}
      />
    </Page>
  );
}
