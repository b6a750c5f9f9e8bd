import { formatSchedule, joinDetails } from '@gaugewalk/domain';
import {
  scheduledProcedurePageSchema,
  type RoundCounts,
  type ScheduledProcedureStatus,
} from '@gaugewalk/domain/console/rounds';
import { mdiCalendarClockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { usePagedList } from '../../api/use-paged-list';
import { ButtonLink } from '../../components/button';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { CellText, type Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { useSiteTime } from '../../hooks/use-site-time';
import { formatPercentage } from '../review/format';
import { AUTO_REFRESH } from '../review/refresh';
import { StatCard, StatGrid } from '../review/stat-card';
import { DueBadge, LatestActivity } from './due-status';
import { PeriodControl } from './period-control';
import { RoundLegend, RoundStrip } from './round-strip';
import { useOverview } from './use-overview';

const STATUS_OPTIONS = buildOptions({
  '': 'All',
  overdue: 'Overdue',
  due: 'Due now',
  missed: 'Missed',
});

const COLUMNS: Column<ScheduledProcedureStatus>[] = [
  {
    header: 'Procedure',
    render: ({ id, code, title, schedule }) => (
      <CellText
        title={
          <Link to={`/procedures/${id}`} className="hover:underline">
            {title}
          </Link>
        }
        detail={joinDetails(code, formatSchedule(schedule))}
      />
    ),
  },
  {
    header: 'Next round',
    render: (procedure) => (
      <>
        <DueBadge due={procedure.due} />
        <div className="text-muted-foreground text-sm">
          <LatestActivity procedure={procedure} />
        </div>
      </>
    ),
  },
  {
    header: 'Latest rounds',
    className: 'w-[34%]',
    render: (procedure) => (
      <>
        <RoundStrip rounds={procedure.rounds} />
        <MissedTimes procedure={procedure} />
      </>
    ),
  },
  {
    header: 'Completed',
    className: 'text-right whitespace-nowrap',
    render: ({ counts }) => (
      <>
        <div className="font-display font-bold">{formatCompletionRate(counts)}</div>
        <div className="text-muted-foreground text-sm">{formatClosedRounds(counts)}</div>
      </>
    ),
  },
];

function formatCompletionRate({ completion_rate }: RoundCounts): string {
  return completion_rate === null ? '–' : formatPercentage(completion_rate);
}

function formatClosedRounds({ completed, missed }: RoundCounts): string {
  return completed + missed === 0 ? 'none yet' : `${completed} of ${completed + missed}`;
}

export function RoundsPage(): ReactNode {
  const { filters, bindFilter } = useListFilters({ period: '7d', status: '' });
  const list = usePagedList(scheduledProcedurePageSchema, '/rounds', filters, AUTO_REFRESH);
  const overviewQuery = useOverview(filters.period);

  return (
    <Page
      title="Rounds"
      subtitle="Scheduled procedures, most urgent first"
      actions={<PeriodControl {...bindFilter('period')} />}
    >
      {!overviewQuery.isLoadingError && <RoundStats counts={overviewQuery.data?.round_counts} />}
      <Toolbar>
        <SegmentedControl label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
        <RoundLegend />
      </Toolbar>
      <PagedTable
        label="Scheduled procedures"
        list={list}
        columns={COLUMNS}
        getRowKey={(procedure) => procedure.id}
        emptyState={
          filters.status ? (
            <NoMatchesState
              title="No rounds match"
              onClear={() => bindFilter('status').onChange('')}
            />
          ) : (
            <EmptyState
              icon={mdiCalendarClockOutline}
              title="No scheduled rounds"
              description="Give a procedure a schedule to see when it is due and whether it was walked."
              action={<ButtonLink to="/procedures">Open procedures</ButtonLink>}
            />
          )
        }
      />
    </Page>
  );
}

function RoundStats({ counts }: { counts: RoundCounts | undefined }): ReactNode {
  return (
    <StatGrid>
      <StatCard
        label="Completion rate"
        value={counts && formatCompletionRate(counts)}
        detail={counts && formatClosedRounds(counts)}
      />
      <StatCard
        label="Missed"
        value={counts?.missed}
        detail="not completed in their window"
        isDanger={Boolean(counts?.missed)}
      />
      <StatCard label="Overdue" value={counts?.overdue} detail="late, but can still count" />
      <StatCard label="Due now" value={counts?.due} detail="ready to be walked" />
    </StatGrid>
  );
}

function MissedTimes({ procedure }: { procedure: ScheduledProcedureStatus }): ReactNode {
  const { formatTime } = useSiteTime();
  const { missed_at, counts } = procedure;
  if (missed_at.length === 0) return null;
  const unlistedCount = counts.missed - missed_at.length;
  return (
    <div className="text-danger mt-1 text-sm">
      Missed {missed_at.map((dueAt) => formatTime(dueAt)).join(', ')}
      {unlistedCount > 0 && ` and ${unlistedCount} more`}
    </div>
  );
}
