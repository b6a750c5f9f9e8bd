import { type Asset, getAssetIconName } from '@gaugewalk/domain';
import { ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatAssetTag } from '../asset-labels';

export function AssetLinkRow({ asset }: { asset: Asset }): ReactNode {
  return (
    <ListRow
      icon={getAssetIconName(asset.type)}
      tone="primary"
      title={asset.name}
      subtitle={formatAssetTag(asset)}
      onPress={() => router.navigate(`/assets/${asset.id}`)}
    />
  );
}
