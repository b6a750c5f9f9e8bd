import { type Asset, getAssetIconName, splitScannedCodes } from '@gaugewalk/domain';
import { Button, EmptyState, Icon, ListCell, ListRow, SearchField, Sheet } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VirtualList } from '../../../components/virtual-list';
import { useAccount, useAppSelector } from '../../../shell';
import { selectAssetByTag } from '../../../state';
import { formatAssetTag } from '../asset-labels';
import { searchAssets, selectAssetSearchIndex } from '../asset-search';

const NO_ASSETS_CONTENT = {
  icon: 'cloud-download-outline',
  title: 'No assets on this phone yet',
  message: 'Tap Download latest on Procedures.',
} as const;

const NO_MATCH_CONTENT = {
  icon: 'magnify',
  title: 'No assets match',
  message: 'Try part of the name, the tag or the location.',
} as const;

interface AssetPickerSheetProps {
  selectedAssetId?: string | null;
  onSelect(asset: Asset): void;
  /** Adds a button that removes the current choice. */
  onClear?(): void;
  onClose(): void;
}

export function AssetPickerSheet({
  selectedAssetId,
  onSelect,
  onClear,
  onClose,
}: AssetPickerSheetProps): ReactNode {
  const { store } = useAccount();
  const searchIndex = useAppSelector(selectAssetSearchIndex);
  const [query, setQuery] = useState('');
  const assets = searchAssets(searchIndex, query);

  function pickScannedAsset(text: string): void {
    const asset = selectAssetByTag(store.getState(), splitScannedCodes(text).at(-1) ?? '');
    if (asset) onSelect(asset);
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Choose an asset"
      footer={
        onClear && <Button variant="soft" label="Remove asset" className="mt-2" onPress={onClear} />
      }
      onClose={onClose}
    >
      <View className="px-4 pb-3">
        <SearchField
          label="Search assets"
          placeholder="Name, tag or location"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={(event) => pickScannedAsset(event.nativeEvent.text)}
        />
      </View>
      {assets.length === 0 ? (
        <EmptyState
          tone="neutral"
          {...(searchIndex.length === 0 ? NO_ASSETS_CONTENT : NO_MATCH_CONTENT)}
        />
      ) : (
        <VirtualList
          data={assets}
          extraData={assets}
          scrollResetKey={query}
          estimatedItemSize={70}
          keyExtractor={(asset) => asset.id}
          renderItem={({ item: asset, index }) => (
            <ListCell isFirst={index === 0} isLast={index === assets.length - 1}>
              <ListRow
                title={asset.name}
                subtitle={formatAssetTag(asset)}
                icon={getAssetIconName(asset.type)}
                tone={asset.id === selectedAssetId ? 'primary' : 'neutral'}
                trailing={asset.id === selectedAssetId && <Icon name="check" color="primary" />}
                showChevron={false}
                onPress={() => onSelect(asset)}
              />
            </ListCell>
          )}
        />
      )}
    </Sheet>
  );
}
