import { type Drift, formatCount, formatDrift, type Task } from '@gaugewalk/domain';
import { cn, Icon, MAX_CONTROL_FONT_SCALE, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DriftWarningProps {
  task: Task;
  drift: Drift;
  /** Shortens the text to one line, which fits above the keypad on a short screen. */
  isCompact?: boolean;
}

export function DriftWarning({ task, drift, isCompact = false }: DriftWarningProps): ReactNode {
  const sentence = formatDrift(task, drift);
  const direction = drift.limit === 'max' ? 'Rising' : 'Falling';
  const summary = `${direction}: at ${drift.limit} in about ${formatCount(drift.roundsToLimit, 'round')}`;

  return (
    <View
      accessible
      role="status"
      aria-label={sentence}
      className={cn(
        'flex-row items-center gap-2.5 rounded-xl bg-warning-soft px-3',
        isCompact ? 'py-0.5' : 'py-1.5',
      )}
    >
      <Icon
        name={drift.limit === 'max' ? 'trending-up' : 'trending-down'}
        size={22}
        color="warning"
      />
      <Text
        variant="caption"
        maxFontSizeMultiplier={isCompact ? MAX_CONTROL_FONT_SCALE : undefined}
        color="warning"
        className="flex-1 font-body-semibold"
      >
        {isCompact ? summary : sentence}
      </Text>
    </View>
  );
}
