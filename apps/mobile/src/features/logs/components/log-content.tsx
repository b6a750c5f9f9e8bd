import { formatRelativeTime, LOG_CATEGORY_LABELS } from '@gaugewalk/domain';
import { Card, IconTile, ListGroup, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount, useNow } from '../../../shell';
import type { LogView } from '../../../state';
import { AssetLinkRow } from '../../assets/components/asset-link-row';
import { useAsset } from '../../assets/use-asset';
import { PhotoStrip } from '../../photos/components/photo-strip';
import { SyncStateBadge } from '../../sync-status/components/sync-state-badge';
import { LOG_CATEGORY_STYLES } from '../log-categories';

export function LogContent({ log }: { log: LogView }): ReactNode {
  const { category, asset_id: assetId } = log;
  const { user } = useAccount();
  const now = useNow();
  const asset = useAsset(assetId);
  const { icon, tone } = LOG_CATEGORY_STYLES[category];
  const isOwn = log.user_id === user.id;
  const author = isOwn ? 'You' : log.display_name;

  return (
    <>
      <Card>
        <View className="flex-row items-start gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="heading">{LOG_CATEGORY_LABELS[category]}</Text>
              {isOwn && <SyncStateBadge syncState={log.sync_state} />}
            </View>
            <Text variant="secondary">
              {`${author} · ${formatRelativeTime(new Date(log.created_at), now)}`}
            </Text>
          </View>
        </View>
        <Text selectable>{log.text}</Text>
        <PhotoStrip photoIds={log.photo_ids} />
      </Card>
      {asset && (
        <ListGroup>
          <AssetLinkRow asset={asset} />
        </ListGroup>
      )}
    </>
  );
}
