/** Asset types are free text. The first pattern that matches wins, so "Fire pump" is not a pump. */
const ICON_PATTERNS = [
  ['fire-extinguisher', /\bfire\b|sprinkler|hydrant/i],
  ['pump', /pump/i],
  ['water-boiler', /boiler|furnace|heater/i],
  ['fan', /\bfans?\b|blower|cooling tower|air handl/i],
  ['engine', /engine|generator|motor|turbine/i],
  ['pipe-valve', /valve|pipe/i],
  ['storage-tank', /tank|vessel|silo|receiver/i],
  ['air-filter', /filter|strainer|dryer/i],
  ['gauge', /compressor|gauge|instrument/i],
  ['meter-electric', /meter/i],
  ['lightning-bolt', /transformer|switch|breaker|electric/i],
  ['car-battery', /batter|\bups\b/i],
  ['snowflake', /chiller|freezer|refrigerat/i],
  ['radiator', /exchanger|cooler|condenser/i],
] as const;

const DEFAULT_ICON_NAME = 'cube-outline';

/** A Material Design Icons name. */
export type AssetIconName = (typeof ICON_PATTERNS)[number][0] | typeof DEFAULT_ICON_NAME;

export function getAssetIconName(assetType: string): AssetIconName {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(assetType))?.[0] ?? DEFAULT_ICON_NAME;
}
