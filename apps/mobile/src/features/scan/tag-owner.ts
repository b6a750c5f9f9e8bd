import { type Asset, matchesTagCode, truncateText } from '@gaugewalk/domain';

import { type RootState, selectAsset, selectAssetByTag, selectLatestProcedures } from '../../state';

const MAX_DISPLAYED_CODE_LENGTH = 40;

/** Returns the asset that has the tag, or else the asset of a node that has it. */
export function selectTagOwner(state: RootState, code: string): Asset | undefined {
  const asset = selectAssetByTag(state, code);
  if (asset) return asset;
  const node = selectLatestProcedures(state)
    .flatMap((procedure) => procedure.nodes)
    .find(({ tag_code }) => matchesTagCode(code, tag_code));
  return node && selectAsset(state, node.asset_id);
}

export function describeUnknownTag(code: string): { title: string; message: string } {
  const displayedCode = truncateText(code, MAX_DISPLAYED_CODE_LENGTH);
  return {
    title: 'Unknown tag',
    message: `Nothing on this phone has the tag “${displayedCode}”. If it is new, download the latest procedures.`,
  };
}
