import { type Asset, joinDetails } from '@gaugewalk/domain';

/** Returns `Feed pump 12 · Pump house`. */
export function formatAssetName({ name, location }: Asset): string {
  return joinDetails(name, location);
}

/** Returns `P-12 · Pump house`. */
export function formatAssetTag({ tag_code, location }: Asset): string {
  return joinDetails(tag_code, location);
}
