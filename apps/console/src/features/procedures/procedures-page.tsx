import { formatCount, formatSchedule } from '@gaugewalk/domain';
import { procedurePageSchema, type ProcedureSummary } from '@gaugewalk/domain/console/procedures';
import { mdiClipboardTextOutline, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Badge } from '../../components/badge';
import { Button, ButtonLink } from '../../components/button';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { CellText, RowLink, type Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { useSiteTime } from '../../hooks/use-site-time';
import { NewProcedureDialog } from './components/new-procedure-dialog';
import { VersionBadge } from './components/version-badge';

const DEFAULT_FILTERS = { search: '', status: 'active' };

const STATUS_OPTIONS = buildOptions({ active: 'Active', draft: 'Drafts', retired: 'Retired' });

export function ProceduresPage(): ReactNode {
  const { filters, bindFilter, clearFilters } = useListFilters(DEFAULT_FILTERS);
  const list = usePagedList(procedurePageSchema, '/procedures', filters);
  const [isCreating, setIsCreating] = useState(false);
  const { formatTime } = useSiteTime();

  const columns: Column<ProcedureSummary>[] = [
    { header: 'Procedure', render: renderTitle },
    {
      header: 'Schedule',
      render: ({ schedule }) =>
        schedule ? formatSchedule(schedule) : <span className="text-muted-foreground">None</span>,
    },
    {
      header: 'Size',
      className: 'whitespace-nowrap',
      render: ({ node_count, task_count }) =>
        `${formatCount(node_count, 'node')}, ${formatCount(task_count, 'task')}`,
    },
    {
      header: 'Changed',
      className: 'text-muted-foreground whitespace-nowrap',
      render: (procedure) => formatTime(procedure.changed_at),
    },
    { header: 'Status', render: renderStatus },
  ];

  return (
    <Page
      title="Procedures"
      subtitle="The rounds that operators download to their phones"
      actions={
        <>
          <ButtonLink to="/procedures/import" icon={mdiTrayArrowUp}>
            Import
          </ButtonLink>
          <Button variant="primary" icon={mdiPlus} onClick={() => setIsCreating(true)}>
            New procedure
          </Button>
        </>
      }
    >
      <Toolbar>
        <SearchField label="Search code or title" {...bindFilter('search')} />
        <SegmentedControl label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
      </Toolbar>
      <PagedTable
        label="Procedures"
        list={list}
        columns={columns}
        getRowKey={(procedure) => procedure.id}
        emptyState={
          <NoProcedures {...filters} onClear={clearFilters} onCreate={() => setIsCreating(true)} />
        }
      />
      {isCreating && <NewProcedureDialog onClose={() => setIsCreating(false)} />}
    </Page>
  );
}

function renderTitle({ id, code, title, version }: ProcedureSummary): ReactNode {
  const path = version === null ? `/procedures/${id}/edit` : `/procedures/${id}`;
  return <CellText title={<RowLink to={path}>{title || 'Untitled'}</RowLink>} detail={code} />;
}

function renderStatus({ version, retired, has_draft }: ProcedureSummary): ReactNode {
  return (
    <div className="flex gap-1.5">
      {version !== null && <VersionBadge version={version} retired={retired} />}
      {has_draft && <Badge tone="warning">Draft</Badge>}
    </div>
  );
}

interface NoProceduresProps {
  search: string;
  status: string;
  onClear: () => void;
  onCreate: () => void;
}

function NoProcedures({ search, status, onClear, onCreate }: NoProceduresProps): ReactNode {
  if (search !== '') {
    return <NoMatchesState title="No procedures match" onClear={onClear} />;
  }
  if (status !== 'active') {
    return (
      <EmptyState
        icon={mdiClipboardTextOutline}
        title={status === 'draft' ? 'No drafts' : 'No retired procedures'}
        description="Choose Active to see the procedures in use."
      />
    );
  }
  return (
    <EmptyState
      icon={mdiClipboardTextOutline}
      title="No procedures yet"
      description="Write your first round here, or bring it in from a spreadsheet."
      action={
        <>
          <ButtonLink to="/procedures/import">Use a spreadsheet</ButtonLink>
          <Button variant="primary" onClick={onCreate}>
            Write a procedure
          </Button>
        </>
      }
    />
  );
}
