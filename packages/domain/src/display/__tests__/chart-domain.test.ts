import { describe, expect, it } from 'vitest';
import { getChartDomain } from '../chart-domain';

const NO_LIMITS = { min: null, max: null };

describe('getChartDomain', () => {
  it('spans the limits with a margin when the values are within them', () => {
    expect(getChartDomain([30, 40], { min: 10, max: 50 })).toEqual({ min: 4, max: 56 });
  });

  it('extends to a value outside the limits', () => {
    expect(getChartDomain([30, 62], { min: 10, max: 50 }).max).toBeGreaterThan(62);
  });

  it.each([0, -0.7, 46.5])('returns a range around a constant series of %d', (value) => {
    const domain = getChartDomain([value, value], NO_LIMITS);

    expect(domain.min).toBeLessThan(value);
    expect(domain.max).toBeGreaterThan(value);
  });

  it('returns 0 to 1 without values or limits', () => {
    expect(getChartDomain([], NO_LIMITS)).toEqual({ min: 0, max: 1 });
  });
});
