import { formatRelativeTime, formatWorkOrderNumber, joinDetails } from '@gaugewalk/domain';
import { Badge, Card, Text, useIsLargeText } from '@gaugewalk/ui';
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
  const { id, asset_id: assetId, work_order_number, review_comment: comment } = workOrder;
  const { user } = useAccount();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const asset = useAsset(assetId);
  const [firstPhotoId] = workOrder.photo_ids;
  const hasUploadStarted = workOrder.status === 'submitted' || workOrder.uploaded_photo_count > 0;
  const photoProgress = hasUploadStarted ? formatPhotoProgress(workOrder) : null;
  const isOwn = workOrder.user_id === user.id;
  // Non-breaking spaces keep the day and the time on one line.
  const timeLabel = formatRelativeTime(new Date(workOrder.created_at), now).replaceAll(
    ' ',
    '\u00a0',
  );
  const numberLabel = work_order_number !== null && formatWorkOrderNumber(work_order_number);

  function openDetail(): void {
    onOpen?.();
    router.navigate(`/requests/${id}`);
  }

  return (
    <Card onPress={openDetail} className={className}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={3}>
            {workOrder.title}
          </Text>
          <Text variant="secondary">
            {joinDetails(numberLabel, asset?.name, isOwn && timeLabel)}
          </Text>
          {!isOwn && (
            <Text variant="secondary">{joinDetails(workOrder.display_name, timeLabel)}</Text>
          )}
          <View className="flex-row flex-wrap gap-1.5 pt-2">
            <Badge {...getWorkOrderBadge(workOrder)} />
            <Badge {...PRIORITY_BADGES[workOrder.priority]} />
            {photoProgress !== null && <Badge icon="image-outline" label={photoProgress} />}
          </View>
        </View>
        {firstPhotoId !== undefined && !isLargeText && (
          <PhotoThumbnail isSmall photoId={firstPhotoId} className="h-16 w-16" />
        )}
      </View>
      {comment ? (
        <View className="rounded-xl bg-background px-3 py-2">
          <Text variant="secondary" color="foreground" numberOfLines={2}>
            {`Supervisor: ${comment}`}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
