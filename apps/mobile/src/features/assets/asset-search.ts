import { type Asset, normalizeSearchText } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAssets } from '../../state';

interface AssetSearchEntry {
  asset: Asset;
  searchText: string;
}

export const selectAssetSearchIndex = createSelector([selectAssets], (assets): AssetSearchEntry[] =>
  assets.map((asset) => ({
    asset,
    searchText: normalizeSearchText(`${asset.name} ${asset.tag_code} ${asset.location}`),
  })),
);

/** Returns the assets whose name, tag and location together contain every word of `query`. */
export function searchAssets(index: readonly AssetSearchEntry[], query: string): Asset[] {
  const words = normalizeSearchText(query).split(' ');
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ asset }) => asset);
}
