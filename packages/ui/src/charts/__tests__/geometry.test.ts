import { describe, expect, it } from 'vitest';
import { buildPlot, getAxisTicks, getFraction, getRangeBand, getRangePosition } from '../geometry';

const AREA = { left: 0, right: 100, top: 0, bottom: 140 };
const NO_LIMITS = { min: null, max: null };

describe('getFraction', () => {
  it('returns 0 for an empty domain', () => {
    expect(getFraction(0, { min: 0, max: 0 })).toBe(0);
  });

  it('clamps a value above the domain to 1', () => {
    expect(getFraction(30, { min: 0, max: 24 })).toBe(1);
  });
});

describe('getRangePosition', () => {
  it.each([
    { min: 10, max: 50, value: 46.5 },
    { min: -0.9, max: -0.6, value: -0.7 },
    { min: null, max: 85, value: 60 },
    { min: null, max: -18, value: -25 },
    { min: 0, max: null, value: 0.5 },
    { min: 7, max: 7, value: 7 },
  ])('puts $value inside the band for min $min and max $max', ({ value, ...limits }) => {
    const band = getRangeBand(limits);
    const position = getRangePosition(value, limits);

    expect(position).toBeGreaterThan(band.start);
    expect(position).toBeLessThan(band.end);
  });

  it.each([
    { min: 10, max: 50, value: 62 },
    { min: -0.9, max: -0.6, value: 0.7 },
    { min: null, max: 0, value: 0.1 },
    { min: 7, max: 7, value: 8 },
  ])('puts $value after the band for min $min and max $max', ({ value, ...limits }) => {
    expect(getRangePosition(value, limits)).toBeGreaterThan(getRangeBand(limits).end);
  });

  it.each([
    { min: 10, max: 50, value: 4 },
    { min: -5, max: null, value: -6 },
    { min: 7, max: 7, value: 6 },
  ])('puts $value before the band for min $min and max $max', ({ value, ...limits }) => {
    expect(getRangePosition(value, limits)).toBeLessThan(getRangeBand(limits).start);
  });

  it('clamps a value far above max to the end of the bar', () => {
    expect(getRangePosition(4650, { min: 10, max: 50 })).toBe(1);
  });
});

describe('buildPlot', () => {
  it('spaces the values evenly from left to right', () => {
    const { points } = buildPlot([3, 1, 2], NO_LIMITS, AREA);

    expect(points.map((point) => point.x)).toEqual([0, 50, 100]);
  });

  it('draws a larger value nearer the top', () => {
    const { getY } = buildPlot([1, 2], NO_LIMITS, AREA);

    expect(getY(2)).toBeLessThan(getY(1));
  });

  it('centres a single value', () => {
    const { points } = buildPlot([42], NO_LIMITS, AREA);

    expect(points).toEqual([{ x: 50, y: expect.closeTo(70) }]);
  });
});

describe('getAxisTicks', () => {
  const getY = (value: number) => value;

  it('returns the limits when both exist', () => {
    expect(getAxisTicks([5, 62], { min: 10, max: 50 }, getY, 18)).toEqual([50, 10]);
  });

  it('returns the extremes of the values when there are no limits', () => {
    expect(getAxisTicks([5, 30, 62], NO_LIMITS, getY, 18)).toEqual([62, 5]);
  });

  it('omits a tick that would overlap a limit', () => {
    expect(getAxisTicks([80], { min: null, max: 85 }, getY, 18)).toEqual([85]);
  });
});
