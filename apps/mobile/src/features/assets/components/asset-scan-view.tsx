import type { Asset } from '@gaugewalk/domain';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { useAccount, useServices } from '../../../shell';
import { ScanView } from '../../scan/components/scan-view';
import type { Scan } from '../../scan/scan-decoder';
import { describeUnknownTag, selectTagOwner } from '../../scan/tag-owner';

interface AssetScanViewProps extends Pick<
  ComponentProps<typeof ScanView>,
  'isPaused' | 'secondaryAction' | 'onClose'
> {
  onFound(asset: Asset, scan: Scan): void;
}

export function AssetScanView({ onFound, ...scanViewProps }: AssetScanViewProps): ReactNode {
  const { store } = useAccount();
  const { haptics } = useServices();
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  function findAsset(scan: Scan): void {
    const asset = selectTagOwner(store.getState(), scan.code);
    haptics.play(asset ? 'success' : 'error');
    setUnknownCode(asset ? null : scan.code);
    if (asset) onFound(asset, scan);
  }

  return (
    <ScanView
      title="Scan an asset"
      instruction="Point the camera at an asset’s tag"
      manualSubmitLabel="Find asset"
      error={unknownCode === null ? null : describeUnknownTag(unknownCode)}
      onScan={findAsset}
      {...scanViewProps}
    />
  );
}
