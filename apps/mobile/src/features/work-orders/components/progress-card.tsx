import { Card, cn, Icon, ProgressBar, Text, TONE_STYLES } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useNow } from '../../../shell';
import { selectIsSessionExpired } from '../../../state';
import {
  getCreationStep,
  getReviewStep,
  getUploadStep,
  type ProgressStep,
} from '../progress-steps';
import { formatPhotoProgress, type WorkOrderItem } from '../work-order-items';

interface ProgressCardProps {
  item: WorkOrderItem;
  isOwn: boolean;
}

/** The creation, upload and review status of a request, as a timeline. */
export function ProgressCard({ item, isOwn }: ProgressCardProps): ReactNode {
  const now = useNow();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const photoProgress = formatPhotoProgress(item);

  return (
    <Card className="gap-0">
      <Step step={getCreationStep(item, isOwn, now)} />
      <Step step={getUploadStep(item, isSessionExpired)}>
        {photoProgress !== null && (
          <View className="gap-1.5 pt-1">
            <Text variant="secondary">{photoProgress}</Text>
            <ProgressBar
              label="Photos sent"
              value={item.uploaded_photo_count}
              max={item.photo_ids.length}
            />
          </View>
        )}
      </Step>
      <Step isLast step={getReviewStep(item, now)} />
    </Card>
  );
}

interface StepProps {
  step: ProgressStep;
  isLast?: boolean;
  children?: ReactNode;
}

function Step({ step, isLast = false, children }: StepProps): ReactNode {
  const { icon, tone, title, detail, comment } = step;
  const { color, softClassName } = TONE_STYLES[tone];

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={cn('h-8 w-8 items-center justify-center rounded-full', softClassName)}>
          <Icon name={icon} size={18} color={color} />
        </View>
        {!isLast && <View className="my-1 min-h-2 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={cn('flex-1 pt-1', !isLast && 'pb-3')}>
        <Text variant="strong" color={tone === 'neutral' ? 'muted-foreground' : 'foreground'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color={tone === 'danger' ? 'danger' : 'muted-foreground'}>
            {detail}
          </Text>
        ) : null}
        {comment ? (
          <View className="mt-2 rounded-xl bg-background px-3 py-2.5">
            <Text>{comment}</Text>
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}
