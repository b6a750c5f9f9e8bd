import type { Asset } from '@gaugewalk/domain';
import { Banner, Button, Screen, StackHeader } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FullScreenModal } from '../../../components/full-screen-modal';
import { AssetDetails, AssetHeading } from './asset-details';
import { AssetScanView } from './asset-scan-view';

interface AssetScanModalProps {
  onFound(asset: Asset): void;
  onClose(): void;
}

/** Scans a tag over a form, fills the form through `onFound` and shows the asset's fields. */
export function AssetScanModal({ onFound, onClose }: AssetScanModalProps): ReactNode {
  const [asset, setAsset] = useState<Asset | null>(null);

  function acceptAsset(scannedAsset: Asset): void {
    setAsset(scannedAsset);
    onFound(scannedAsset);
  }

  return (
    <FullScreenModal label="Scan an asset" onClose={onClose}>
      {asset ? (
        <Screen
          header={<StackHeader title="Asset info" onClose={onClose} />}
          footer={
            <View className="flex-row gap-3">
              <Button variant="secondary" label="Scan again" onPress={() => setAsset(null)} />
              <Button label="Done" icon="check" className="flex-1" onPress={onClose} />
            </View>
          }
        >
          <AssetHeading asset={asset} />
          <Banner tone="success" title="Added to the form" />
          <AssetDetails asset={asset} />
        </Screen>
      ) : (
        <AssetScanView onFound={acceptAsset} onClose={onClose} />
      )}
    </FullScreenModal>
  );
}
