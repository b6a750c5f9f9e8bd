import { getAssetIconName } from '@gaugewalk/domain';
import { cn, Field, IconButton, ListRow } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatAssetTag } from '../asset-labels';
import { useAsset } from '../use-asset';
import { AssetPickerSheet } from './asset-picker-sheet';
import { AssetScanModal } from './asset-scan-modal';

interface AssetFieldProps {
  assetId: string | null;
  onChange(assetId: string | null): void;
  /** Lets the user remove the asset again. */
  isOptional?: boolean;
  error?: string | null;
  /** A row below the asset, in the same card. */
  children?: ReactNode;
}

export function AssetField({
  assetId,
  onChange,
  isOptional = false,
  error,
  children,
}: AssetFieldProps): ReactNode {
  const asset = useAsset(assetId);
  const [openOverlay, setOpenOverlay] = useState<'picker' | 'scanner' | null>(null);

  function pickAsset(pickedAssetId: string | null): void {
    setOpenOverlay(null);
    onChange(pickedAssetId);
  }

  return (
    <Field label={isOptional ? 'Asset (optional)' : 'Asset'} error={error}>
      <View
        className={cn('overflow-hidden rounded-2xl bg-card', error && 'border-2 border-danger')}
      >
        <View className="flex-row items-center pr-3">
          <ListRow
            aria-label={`Asset: ${asset?.name ?? 'Choose'}`}
            title={asset?.name ?? 'Choose an asset'}
            subtitle={asset ? formatAssetTag(asset) : 'Search, or scan its tag'}
            icon={asset ? getAssetIconName(asset.type) : 'magnify'}
            tone={asset ? 'primary' : 'neutral'}
            showChevron={false}
            className="flex-1 pr-2"
            onPress={() => setOpenOverlay('picker')}
          />
          <IconButton
            variant="soft"
            icon="barcode-scan"
            label="Scan asset tag"
            onPress={() => setOpenOverlay('scanner')}
          />
        </View>
        {children ? <View className="border-t border-muted">{children}</View> : null}
      </View>
      {openOverlay === 'picker' && (
        <AssetPickerSheet
          selectedAssetId={assetId}
          onSelect={({ id }) => pickAsset(id)}
          onClear={isOptional && asset ? () => pickAsset(null) : undefined}
          onClose={() => setOpenOverlay(null)}
        />
      )}
      {openOverlay === 'scanner' && (
        <AssetScanModal onFound={({ id }) => onChange(id)} onClose={() => setOpenOverlay(null)} />
      )}
    </Field>
  );
}
