import type { Asset } from '@gaugewalk/domain';
import { DarkTheme, IconButton } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

import { goBack } from '../../shell';
import type { Scan } from '../scan/scan-decoder';
import { AssetInfo } from './components/asset-info';
import { AssetPickerSheet } from './components/asset-picker-sheet';
import { AssetScanView } from './components/asset-scan-view';

export function AssetScanScreen(): ReactNode {
  // The scan is state and not a route parameter, so that a deep link cannot supply one.
  const [match, setMatch] = useState<{ asset: Asset; scan?: Scan } | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  function showAsset(asset: Asset, scan?: Scan): void {
    setIsPicking(false);
    setMatch({ asset, scan });
  }

  if (match) {
    const scanButton = (
      <IconButton icon="barcode-scan" label="Scan another asset" onPress={() => setMatch(null)} />
    );
    return <AssetInfo {...match} headerAction={scanButton} />;
  }
  return (
    <DarkTheme>
      <AssetScanView
        isPaused={isPicking}
        secondaryAction={{ label: 'Browse assets', onPress: () => setIsPicking(true) }}
        onFound={showAsset}
        onClose={goBack}
      />
      {isPicking && <AssetPickerSheet onSelect={showAsset} onClose={() => setIsPicking(false)} />}
    </DarkTheme>
  );
}
