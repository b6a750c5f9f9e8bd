import { joinDetails } from '@gaugewalk/domain';
import { Button, Card, IconTile, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../../shell';
import type { QueueItem } from '../../../state';
import { formatAttempts, formatUploadError, RECORD_TYPE_LABELS } from '../queue-labels';
import { useSyncPass } from '../use-sync-pass';
import { OpenTargetButton } from './open-target-button';

export function FailedItemCard({ item }: { item: QueueItem }): ReactNode {
  const { type, id, title, subtitle, target, sync_error } = item;
  const { sync } = useAccount();
  const retry = useSyncPass(() => sync.retryItem(type, id));

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon="alert-circle-outline" tone="danger" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
          <Text variant="secondary">
            {joinDetails(RECORD_TYPE_LABELS[type].singular, formatAttempts(item.retry_count))}
          </Text>
        </View>
      </View>
      {sync_error ? <Text color="danger">{formatUploadError(sync_error)}</Text> : null}
      <View className="flex-row gap-2">
        {target && <OpenTargetButton target={target} title={title} />}
        <Button
          variant="soft"
          size="sm"
          className="flex-1"
          icon="refresh"
          label="Retry"
          aria-label={`Retry ${title}`}
          loading={retry.isRunning}
          onPress={retry.start}
        />
      </View>
    </Card>
  );
}
