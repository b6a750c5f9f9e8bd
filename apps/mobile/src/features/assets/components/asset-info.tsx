import type { Asset } from '@gaugewalk/domain';
import { Screen, StackHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { goBack, useFocusedSelector } from '../../../shell';
import type { Scan } from '../../scan/scan-decoder';
import { selectLinkedNodes } from '../linked-nodes';
import { AssetDetails, AssetHeading } from './asset-details';
import { LatestReadings } from './latest-readings';
import { LinkedNodeList } from './linked-node-list';

interface AssetInfoProps {
  asset: Asset;
  /** The scan that found the asset. */
  scan?: Scan;
  headerAction?: ReactNode;
}

export function AssetInfo({ asset, scan, headerAction }: AssetInfoProps): ReactNode {
  const linkedNodes = useFocusedSelector((state) => selectLinkedNodes(state, asset.id));

  return (
    <Screen header={<StackHeader title="Asset info" onBack={goBack} action={headerAction} />}>
      <AssetHeading asset={asset} />
      <LinkedNodeList linkedNodes={linkedNodes} scan={scan} />
      <LatestReadings linkedNodes={linkedNodes} />
      <AssetDetails asset={asset} />
    </Screen>
  );
}
