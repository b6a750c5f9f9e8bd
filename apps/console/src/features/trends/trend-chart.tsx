import {
  formatDecimal,
  formatRelativeDay,
  formatResultValue,
  getChartDomain,
} from '@gaugewalk/domain';
import type { Trend, TrendPoint } from '@gaugewalk/domain/console/trends';
import type { ReactNode } from 'react';
import {
  Line,
  LineChart,
  ReferenceArea,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
  type DotItemDotProps,
} from 'recharts';

import { useSiteTime } from '../../hooks/use-site-time';
import { ResultValue } from '../review/result-value';

const HORIZONTAL_PADDING_RATIO = 0.025;

const AXIS_STYLE = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-muted-foreground)', fontSize: 13 },
};

interface TrendChartProps {
  task: Trend['task'];
  /** Oldest first, and at least one. They are spaced evenly, one per round. */
  points: readonly TrendPoint[];
  highlightedId?: string;
  height: number;
}

export function TrendChart({ task, points, highlightedId, height }: TrendChartProps): ReactNode {
  const { toSiteDate, formatTime } = useSiteTime();
  const values = points.map((point) => Number(point.value));
  const domain = getChartDomain(values, task);
  const lastIndex = points.length - 1;
  const indexPadding = Math.max(lastIndex, 1) * HORIZONTAL_PADDING_RATIO;
  const hasLimits = task.min !== null || task.max !== null;
  const ticks = [task.min ?? Math.min(...values), task.max ?? Math.max(...values)];
  const formatDay = (point: TrendPoint | undefined): string =>
    point ? formatRelativeDay(toSiteDate(point.recorded_at), toSiteDate(new Date())) : '';
  const description = points.map((point) => formatResultValue(task, { ...point, skipped: false }));

  function renderDot({ cx, cy, index }: DotItemDotProps): ReactNode {
    const point = points[index];
    const isHighlighted = point?.id === highlightedId;
    return (
      <circle
        key={index}
        cx={cx}
        cy={cy}
        r={isHighlighted ? 6 : point?.out_of_limit ? 4 : 2.5}
        className={point?.out_of_limit ? 'fill-danger' : 'fill-foreground'}
      />
    );
  }

  return (
    <div role="img" aria-label={`Trend, oldest first: ${description.join(', ')}`}>
      <ResponsiveContainer height={height} initialDimension={{ width: 400, height }}>
        <LineChart
          accessibilityLayer={false}
          data={values.map((value, index) => ({ value, index }))}
          margin={{ top: 8, right: 0, bottom: 0, left: 0 }}
        >
          <XAxis
            hide
            type="number"
            dataKey="index"
            domain={[-indexPadding, lastIndex + indexPadding]}
          />
          <YAxis
            {...AXIS_STYLE}
            width="auto"
            domain={[domain.min, domain.max]}
            ticks={[...new Set(ticks)].sort((left, right) => left - right)}
            tickFormatter={(tick: number) => formatDecimal(tick)}
          />
          {hasLimits && (
            <ReferenceArea
              y1={task.min ?? domain.min}
              y2={task.max ?? domain.max}
              fill="var(--color-success-soft)"
              fillOpacity={1}
              radius={4}
              ifOverflow="visible"
            />
          )}
          <Tooltip
            isAnimationActive={false}
            cursor={{ stroke: 'var(--color-border)' }}
            content={({ activeIndex }) => {
              const point = points[Number(activeIndex)];
              return (
                point && (
                  <div className="bg-card rounded-xl border px-3 py-1.5 text-sm shadow-lg">
                    <ResultValue task={task} result={point} />
                    <div className="text-muted-foreground">{formatTime(point.recorded_at)}</div>
                  </div>
                )
              );
            }}
          />
          <Line
            dataKey="value"
            stroke="var(--color-foreground)"
            strokeWidth={2}
            dot={renderDot}
            activeDot={{ r: 5, fill: 'var(--color-primary)', stroke: 'var(--color-card)' }}
            isAnimationActive={false}
          />
        </LineChart>
      </ResponsiveContainer>
      <div className="text-muted-foreground flex justify-between pl-7 text-[0.8125rem] capitalize">
        <span>{points.length > 1 && formatDay(points[0])}</span>
        <span>{formatDay(points.at(-1))}</span>
      </div>
    </div>
  );
}
