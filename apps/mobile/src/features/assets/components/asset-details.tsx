import { type Asset, getAssetIconName } from '@gaugewalk/domain';
import { Badge, IconTile, ListGroup, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatAssetTag } from '../asset-labels';

export function AssetHeading({ asset }: { asset: Asset }): ReactNode {
  return (
    <View className="flex-row items-center gap-4 py-1">
      <IconTile icon={getAssetIconName(asset.type)} tone="primary" size="lg" />
      <View className="flex-1 items-start gap-1">
        <Text role="heading" variant="prompt" className="max-w-full">
          {asset.name}
        </Text>
        <Text variant="secondary" className="max-w-full">
          {formatAssetTag(asset)}
        </Text>
        {asset.retired && <Badge label="Retired" tone="warning" />}
      </View>
    </View>
  );
}

export function AssetDetails({ asset }: { asset: Asset }): ReactNode {
  const fields = [
    ['Tag', asset.tag_code],
    ['Type', asset.type],
    ['Location', asset.location],
    ...Object.entries(asset.attributes),
  ].filter(([, value]) => value);

  return (
    <ListGroup title="Details">
      {fields.map(([label, value], index) => (
        <View key={index} className="min-h-12 flex-row items-center gap-4 px-4 py-3">
          <Text color="muted-foreground" className="max-w-1/2">
            {label}
          </Text>
          <Text variant="strong" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
