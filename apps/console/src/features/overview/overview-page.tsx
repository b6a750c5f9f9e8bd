import { joinDetails } from '@gaugewalk/domain';
import { exceptionPageSchema } from '@gaugewalk/domain/console/exceptions';
import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { usePagedList } from '../../api/use-paged-list';
import { Card } from '../../components/card';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { StaleDataBanner } from '../../components/stale-data-banner';
import { ErrorState } from '../../components/states';
import { useSiteTime } from '../../hooks/use-site-time';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { ExceptionPanel } from '../exceptions/exception-panel';
import { ExceptionRows } from '../exceptions/exception-rows';
import { NoExceptionsState } from '../exceptions/no-exceptions-state';
import { formatLastSync, formatOpenCount } from '../review/format';
import { AUTO_REFRESH } from '../review/refresh';
import { SplitView } from '../review/split-view';
import { useOpenCounts } from '../review/use-open-counts';
import { useSelection } from '../review/use-selection';
import { PeriodControl } from '../rounds/period-control';
import { useOverview } from '../rounds/use-overview';
import { DriftWarnings } from '../trends/drift-warnings';
import { GettingStarted } from './getting-started';
import { OverviewStats } from './overview-stats';
import { RoundsDueCard } from './rounds-due-card';

const LISTED_EXCEPTION_COUNT = 4;

export function OverviewPage(): ReactNode {
  const queryClient = useQueryClient();
  const { toSiteDate } = useSiteTime();
  const [{ period }, setFilters] = useUrlFilters({ period: '12h' });
  const overviewQuery = useOverview(period);
  const { data: overview, dataUpdatedAt } = overviewQuery;
  const openCounts = useOpenCounts().data;
  const exceptions = usePagedList(exceptionPageSchema, '/exceptions', undefined, AUTO_REFRESH);
  const selection = useSelection(exceptions);

  if (overviewQuery.isLoadingError) {
    return (
      <Page title="Overview">
        <Card>
          <ErrorState error={overviewQuery.error} onRetry={() => queryClient.invalidateQueries()} />
        </Card>
      </Page>
    );
  }

  if (overview?.has_procedures === false) {
    return (
      <Page title="Overview" subtitle="Welcome to Gaugewalk">
        <GettingStarted hasProcedures={false} />
      </Page>
    );
  }

  return (
    <Page
      title="Overview"
      subtitle={joinDetails(
        format(toSiteDate(new Date()), 'EEEE d MMMM'),
        overview && dataUpdatedAt > 0 && formatLastSync(overview.last_sync_at, dataUpdatedAt),
      )}
      actions={<PeriodControl value={period} onChange={(period) => setFilters({ period })} />}
    >
      <StaleDataBanner query={overviewQuery} />
      {overview?.last_sync_at === null && <GettingStarted hasProcedures />}
      <OverviewStats period={period} overview={overview} openCounts={openCounts} />
      <SplitView
        isLoading={selection.isPending}
        belowDetail={<DriftWarnings />}
        list={
          <>
            <Card
              title="Needs review"
              actions={
                openCounts &&
                openCounts.exception_count > LISTED_EXCEPTION_COUNT && (
                  <Link to="/exceptions" className="link text-sm">
                    Show all {formatOpenCount(openCounts.exception_count)}
                  </Link>
                )
              }
            >
              <QueryState query={exceptions.query}>
                {() =>
                  exceptions.items.length === 0 ? (
                    <NoExceptionsState />
                  ) : (
                    <ExceptionRows
                      exceptions={exceptions.items.slice(0, LISTED_EXCEPTION_COUNT)}
                      selection={selection}
                    />
                  )
                }
              </QueryState>
            </Card>
            <RoundsDueCard query={overviewQuery} />
          </>
        }
        detail={selection.selectedId && <ExceptionPanel selection={selection} />}
      />
    </Page>
  );
}
