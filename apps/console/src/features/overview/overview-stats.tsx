import { joinDetails } from '@gaugewalk/domain';
import type { OpenCounts, Overview } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import { formatOpenCount, formatPercentage } from '../review/format';
import { StatCard, StatGrid } from '../review/stat-card';

interface Statistic {
  value: string | undefined;
  detail?: string;
}

interface OverviewStatsProps {
  period: string;
  overview: Overview | undefined;
  openCounts: OpenCounts | undefined;
}

const LOADING: Statistic = { value: undefined };

export function OverviewStats({ period, overview, openCounts }: OverviewStatsProps): ReactNode {
  return (
    <StatGrid>
      <StatCard
        label="Rounds completed"
        to={`/rounds?period=${period}`}
        {...(overview ? describeRounds(overview) : LOADING)}
      />
      <StatCard
        label="Out of limit"
        to="/exceptions?kind=out_of_limit"
        value={openCounts && formatOpenCount(openCounts.out_of_limit_count)}
        detail="not yet acknowledged"
        isDanger={Boolean(openCounts?.out_of_limit_count)}
      />
      <StatCard
        label="New requests"
        to="/requests?status=new"
        value={openCounts && formatOpenCount(openCounts.new_request_count)}
        detail={
          openCounts && `${formatOpenCount(openCounts.priority_request_count)} high or urgent`
        }
      />
      <StatCard
        label="Unlocked by scan"
        to="/runs"
        {...(overview ? describeUnlocks(overview) : LOADING)}
      />
    </StatGrid>
  );
}

function describeRounds({
  round_counts,
  active_run_count,
  completed_run_count,
}: Overview): Statistic {
  const { completed, missed, overdue, due } = round_counts;
  const scheduledCount = completed + missed + overdue + due;
  const detail = joinDetails(
    active_run_count > 0 && `${active_run_count} in progress`,
    overdue > 0 && `${overdue} overdue`,
    missed > 0 && `${missed} missed`,
    overdue + missed === 0 && due > 0 && `${due} due now`,
  );
  return scheduledCount === 0
    ? { value: String(completed_run_count), detail: detail || 'none scheduled in this period' }
    : { value: `${completed} of ${scheduledCount}`, detail: detail || 'all on time so far' };
}

function describeUnlocks({ unlock_count, manual_unlock_count }: Overview): Statistic {
  if (unlock_count === 0) return { value: '–', detail: 'no nodes unlocked in this period' };
  return {
    value: formatPercentage((unlock_count - manual_unlock_count) / unlock_count),
    detail: `${manual_unlock_count || 'none'} typed by hand`,
  };
}
