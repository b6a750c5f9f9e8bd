import { describe, expect, it } from 'vitest';

import { getAssetIconName } from '../asset-icons';

describe('getAssetIconName', () => {
  it.each([
    ['Centrifugal PUMP', 'pump'],
    ['Fire pump', 'fire-extinguisher'],
    ['Fired heater', 'water-boiler'],
    ['Cooling tower', 'fan'],
    ['Generator', 'engine'],
    ['Conveyor', 'cube-outline'],
  ])('maps the type %j to %s', (assetType, expected) => {
    expect(getAssetIconName(assetType)).toBe(expected);
  });
});
