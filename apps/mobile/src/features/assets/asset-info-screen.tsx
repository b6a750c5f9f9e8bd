import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { useAppSelector } from '../../shell';
import { selectAsset } from '../../state';
import { AssetInfo } from './components/asset-info';

export function AssetInfoScreen(): ReactNode {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  const asset = useAppSelector((state) => selectAsset(state, assetId));
  return asset ? <AssetInfo asset={asset} /> : <NotFoundScreen subject="asset" />;
}
