import { formatDrift, formatLimits, joinDetails } from '@gaugewalk/domain';
import { trendPageSchema, type Trend } from '@gaugewalk/domain/console/trends';
import { mdiChartLine } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { PagedList } from '../../components/paged-list';
import { EmptyState } from '../../components/states';
import { CellText } from '../../components/table';
import { useSiteTime } from '../../hooks/use-site-time';
import { ResultValue } from '../review/result-value';
import { DRIFT_ICONS } from './drift-warnings';
import { TrendChart } from './trend-chart';

export function AssetTrends({ assetId }: { assetId: string }): ReactNode {
  const list = usePagedList(trendPageSchema, `/assets/${assetId}/trends`);
  return (
    <Card title="Readings">
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon={mdiChartLine}
            title="No readings to chart"
            description="Each number task on this asset shows its trend here."
          />
        }
      >
        {(trends) => (
          <ul className="-mr-px -mb-px grid lg:grid-cols-2">
            {trends.map((trend) => (
              <TrendItem key={trend.task_id} trend={trend} />
            ))}
          </ul>
        )}
      </PagedList>
    </Card>
  );
}

function TrendItem({ trend }: { trend: Trend }): ReactNode {
  const { formatTime } = useSiteTime();
  const { task, points, drift } = trend;
  const latestPoint = points.at(-1);

  return (
    <li className="border-muted flex min-w-0 flex-col gap-2 border-r border-b p-4">
      <div className="flex items-start justify-between gap-4">
        <CellText
          title={task.prompt}
          detail={joinDetails(trend.node_title, trend.procedure.code, formatLimits(task))}
        />
        {latestPoint && (
          <div className="shrink-0 text-right">
            <ResultValue task={task} result={latestPoint} className="text-lg/5.5" />
            <div className="text-muted-foreground text-sm">
              {formatTime(latestPoint.recorded_at)}
            </div>
          </div>
        )}
      </div>
      {latestPoint ? (
        <TrendChart task={task} points={points} highlightedId={latestPoint.id} height={140} />
      ) : (
        <p className="text-muted-foreground bg-background grid min-h-24 grow place-items-center rounded-xl">
          No readings yet
        </p>
      )}
      {drift && (
        <Banner tone="warning" icon={DRIFT_ICONS[drift.limit]}>
          {formatDrift(task, drift)}
        </Banner>
      )}
    </li>
  );
}
