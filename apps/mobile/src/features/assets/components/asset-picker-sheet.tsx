import { type Asset, getAssetIconName, splitScannedCodes } from '@gaugewalk/domain';
import { Button, EmptyState, Icon, ListCell, ListRow, SearchField, Sheet } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VirtualList } from '../../../components/virtual-list';
import { useAccount, useAppSelector } from '../../../shell';
import { selectAssetByTag } from '../../../state';
import { formatAssetTag } from '../asset-labels';
import { searchAssets, selectAssetSearchIndex } from '../asset-search';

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
      footer={onClear && <Button variant="secondary" label="Remove asset" onPress={onClear} />}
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
          icon="magnify"
          tone="neutral"
          title={searchIndex.length === 0 ? 'No assets on this phone yet' : 'No assets match'}
          message={
            searchIndex.length === 0
              ? 'Tap Download latest on Procedures to get them.'
              : 'Try part of the name, the tag or the location.'
          }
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
