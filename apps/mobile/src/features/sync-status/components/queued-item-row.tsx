import { capitalizeText } from '@gaugewalk/domain';
import { Icon, IconTile, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { QueueItem } from '../../../state';
import { formatAttempts, formatUploadError, RECORD_TYPE_LABELS } from '../queue-labels';
import { useOpenQueueTarget } from '../use-open-queue-target';

export function QueuedItemRow({ item }: { item: QueueItem }): ReactNode {
  const { type, title, subtitle, target, sync_error } = item;
  const openTarget = useOpenQueueTarget();

  return (
    <Pressable
      role="button"
      disabled={!target}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
      onPress={() => target && openTarget(target)}
    >
      <IconTile icon={RECORD_TYPE_LABELS[type].icon} tone="neutral" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {sync_error ? (
          <Text variant="secondary" color="warning">
            {`${capitalizeText(formatAttempts(item.retry_count))}. ${formatUploadError(sync_error)}`}
          </Text>
        ) : null}
      </View>
      {target && <Icon name="chevron-right" />}
    </Pressable>
  );
}
