import type { Asset } from '@gaugewalk/domain';

import { useAppSelector } from '../../shell';
import { selectAsset } from '../../state';

export function useAsset(assetId: string | null): Asset | undefined {
  return useAppSelector((state) => (assetId ? selectAsset(state, assetId) : undefined));
}
