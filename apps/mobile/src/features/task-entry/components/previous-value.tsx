import { formatRelativeTime, type Task, truncateText } from '@gaugewalk/domain';
import { MAX_CONTROL_FONT_SCALE, Sparkline, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../shell';
import { formatHistoryValue } from '../../history/format-history-value';
import type { PastValues } from '../use-past-values';

const SPARKLINE_READING_COUNT = 8;
const MAX_VALUE_LENGTH = 40;

// A space keeps the height of the line while the history is read.
const EMPTY_LABELS: Record<PastValues['status'], string> = {
  loading: ' ',
  loaded: 'No previous value',
  failed: 'Previous value not available',
};

interface PreviousValueProps {
  task: Task;
  pastValues: PastValues;
  isCompact: boolean;
}

export function PreviousValue({ task, pastValues, isCompact }: PreviousValueProps): ReactNode {
  const now = useNow();
  const { status, previous, recentReadings } = pastValues;
  if (!previous)
    return (
      <Text variant="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {EMPTY_LABELS[status]}
      </Text>
    );

  const value = formatHistoryValue(task, previous).replace(/\s+/g, ' ');
  const time = formatRelativeTime(new Date(previous.recorded_at), now);
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="flex-1">
        {'Previous '}
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          color={previous.out_of_limit ? 'danger' : 'foreground'}
        >
          {truncateText(value, MAX_VALUE_LENGTH)}
        </Text>
        {previous.out_of_limit && ', out of limit'}
        {isCompact ? `\n${time}` : ` · ${time}`}
      </Text>
      {!isCompact && (
        <Sparkline values={recentReadings.slice(-SPARKLINE_READING_COUNT).map(Number)} />
      )}
    </View>
  );
}
