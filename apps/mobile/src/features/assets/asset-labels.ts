import type { Asset } from '@gaugewalk/domain';

/** Returns `Feed pump 12 · Pump house`. */
export function formatAssetName({ name, location }: Asset): string {
  return location ? `${name} · ${location}` : name;
}

/** Returns `P-12 · Pump house`. */
export function formatAssetTag({ tag_code, location }: Asset): string {
  return location ? `${tag_code} · ${location}` : tag_code;
}
