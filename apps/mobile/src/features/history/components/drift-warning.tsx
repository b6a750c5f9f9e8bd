import { type Drift, formatDrift, type Task } from '@gaugewalk/domain';
import { Icon, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Denser than a banner, so that it fits above the keypad on a short screen. */
export function DriftWarning({ task, drift }: { task: Task; drift: Drift }): ReactNode {
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center gap-2.5 rounded-xl bg-warning-soft px-3 py-1.5"
    >
      <Icon
        name={drift.limit === 'max' ? 'trending-up' : 'trending-down'}
        size={22}
        color="warning"
      />
      <Text variant="caption" color="warning" className="flex-1 font-body-semibold">
        {formatDrift(task, drift)}
      </Text>
    </View>
  );
}
