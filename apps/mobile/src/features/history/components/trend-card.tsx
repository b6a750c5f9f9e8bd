import {
  capitalizeText,
  detectDrift,
  formatCount,
  formatRelativeDay,
  getComparableResults,
  isOutOfLimit,
  type Task,
} from '@gaugewalk/domain';
import { Card, Text, TrendChart } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../shell';
import type { HistoryView } from '../../../state';
import { formatHistoryValue } from '../format-history-value';
import { DriftWarning } from './drift-warning';

interface TrendCardProps {
  task: Task;
  items: readonly HistoryView[];
}

/** Renders nothing with fewer than two readings in the task's current unit. */
export function TrendCard({ task, items }: TrendCardProps): ReactNode {
  const now = useNow();
  const readings = getComparableResults(task, items);
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;

  const title = `Last ${formatCount(readings.length, 'reading')}`;
  const drift = detectDrift(
    task,
    readings.map((reading) => reading.value),
  );

  return (
    <Card className="mb-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        <Text variant="secondary" className="shrink">
          {task.unit}
        </Text>
      </View>
      <TrendChart
        label={`${title}, from ${formatHistoryValue(task, first)} to ${formatHistoryValue(task, last)}`}
        points={readings.map(({ value }) => ({
          value: Number(value),
          isOutOfLimit: isOutOfLimit(task, value),
        }))}
        limits={task}
        startLabel={formatAxisDay(first, now)}
        endLabel={formatAxisDay(last, now)}
      />
      {drift && <DriftWarning task={task} drift={drift} />}
    </Card>
  );
}

function formatAxisDay(item: HistoryView, now: Date): string {
  return capitalizeText(formatRelativeDay(new Date(item.recorded_at), now));
}
