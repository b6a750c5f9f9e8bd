import { LOG_CATEGORY_LABELS } from '@gaugewalk/domain';
import { Badge, IconTile, Text, useIsLargeText } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { LogView } from '../../../state';
import { useAsset } from '../../assets/use-asset';
import { PhotoThumbnail } from '../../photos/components/photo-thumbnail';
import { SyncStateBadge } from '../../sync-status/components/sync-state-badge';
import { LOG_CATEGORY_STYLES } from '../log-categories';

interface LogRowProps {
  log: LogView;
  /** When the log was written, and by whom if the list has several authors. */
  byline: string;
  isCorrected?: boolean;
  /** Leaves out the badge of a log that has been sent. */
  hidesSentBadge?: boolean;
}

export function LogRow({ log, byline, isCorrected, hidesSentBadge }: LogRowProps): ReactNode {
  const { id, category, asset_id: assetId, sync_state: syncState } = log;
  const asset = useAsset(assetId);
  const isLargeText = useIsLargeText();
  const { icon, tone } = LOG_CATEGORY_STYLES[category];
  const [firstPhotoId] = log.photo_ids;
  const showsSyncState = !hidesSentBadge || syncState !== 'synced';
  const isCorrection = log.corrected_log_id !== null;

  return (
    <Pressable
      role="button"
      className="flex-row items-start gap-3 px-4 py-3 active:bg-muted"
      onPress={() => router.navigate(`/logs/${id}`)}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">{LOG_CATEGORY_LABELS[category]}</Text>
          <Text variant="secondary" className="shrink">
            {byline}
          </Text>
        </View>
        <Text color={isCorrected ? 'muted-foreground' : 'foreground'} numberOfLines={3}>
          {log.text}
        </Text>
        {asset && (
          <Text variant="secondary" numberOfLines={2}>
            {asset.name}
          </Text>
        )}
        {(showsSyncState || isCorrection) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {showsSyncState && <SyncStateBadge syncState={syncState} />}
            {isCorrection && <Badge icon="pencil-outline" label="Correction" tone="primary" />}
            {isCorrected && <Badge icon="history" label="Corrected" />}
          </View>
        )}
      </View>
      {firstPhotoId !== undefined && !isLargeText && (
        <PhotoThumbnail isSmall photoId={firstPhotoId} className="h-14 w-14" />
      )}
    </Pressable>
  );
}
