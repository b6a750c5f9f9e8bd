import { formatRelativeTime, formatWorkOrderNumber, joinDetails } from '@gaugewalk/domain';
import { Badge, Card, Text } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount, useNow } from '../../../shell';
import { useAsset } from '../../assets/use-asset';
import { PhotoThumbnail } from '../../photos/components/photo-thumbnail';
import { getWorkOrderBadge, PRIORITY_BADGES } from '../work-order-badges';
import { formatPhotoProgress, type WorkOrderItem } from '../work-order-items';

interface WorkOrderCardProps {
  workOrder: WorkOrderItem;
  /** Called before the card opens the request, so that an enclosing sheet can close. */
  onOpen?(): void;
  className?: string;
}

export function WorkOrderCard({ workOrder, onOpen, className }: WorkOrderCardProps): ReactNode {
  const { id, asset_id: assetId, work_order_number: number, review_comment: comment } = workOrder;
  const { user } = useAccount();
  const now = useNow();
  const asset = useAsset(assetId);
  const [firstPhotoId] = workOrder.photo_ids;
  const photoProgress = formatPhotoProgress(workOrder);
  const isOwn = workOrder.user_id === user.id;
  const time = formatRelativeTime(new Date(workOrder.created_at), now);
  const details = [number !== null && formatWorkOrderNumber(number), asset?.name, isOwn && time];

  function openDetail(): void {
    onOpen?.();
    router.navigate({ pathname: '/requests/[workOrderId]', params: { workOrderId: id } });
  }

  return (
    <Card onPress={openDetail} className={className}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={3}>
            {workOrder.title}
          </Text>
          <Text variant="secondary">{joinDetails(...details)}</Text>
          {!isOwn && <Text variant="secondary">{`${workOrder.display_name} · ${time}`}</Text>}
          <View className="flex-row flex-wrap gap-1.5 pt-2">
            <Badge {...getWorkOrderBadge(workOrder)} />
            <Badge {...PRIORITY_BADGES[workOrder.priority]} />
            {photoProgress !== null && <Badge icon="image-outline" label={photoProgress} />}
          </View>
        </View>
        {firstPhotoId !== undefined && (
          <PhotoThumbnail isSmall photoId={firstPhotoId} className="h-16 w-16" />
        )}
      </View>
      {comment ? (
        <Text variant="secondary" numberOfLines={2} className="border-t border-muted pt-3">
          {`Supervisor: ${comment}`}
        </Text>
      ) : null}
    </Card>
  );
}
