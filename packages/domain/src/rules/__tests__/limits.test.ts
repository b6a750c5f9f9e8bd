import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { canReachLimits, getLimitViolation, isOutOfLimit } from '../limits';
import { buildTask, PROPERTY_PARAMETERS } from './builders';

/** Values in hundredths, so that the expected result is exact integer arithmetic. */
const hundredths = fc.integer({ min: -3000, max: 3000 });
const hundredthsRange = fc
  .tuple(hundredths, fc.nat(300))
  .map(([min, width]) => ({ min, max: min + width }));

function formatHundredths(value: number): string {
  return (value / 100).toFixed(2);
}

function convertToLimits({ min, max }: { min: number; max: number }) {
  return { min: min / 100, max: max / 100 };
}

describe('isOutOfLimit', () => {
  it.each([
    [10, 50, '10', false],
    [10, 50, '50', false],
    [10, 50, '50.01', true],
    [10, 50, '9.99', true],
    [0, null, '5', false],
    [0, null, '-1', true],
    [null, 0, '-3', false],
    [null, 0, '1', true],
    [-0.9, -0.6, '-0.8', false],
    [-0.9, -0.6, '-0.5', true],
    [null, null, '999', false],
    [10, 50, '', false],
  ])('with min %s and max %s returns for %j: %s', (min, max, value, expected) => {
    expect(isOutOfLimit(buildTask({ min, max }), value)).toBe(expected);
  });

  it.each([
    ['false', true],
    ['true', false],
  ])('for the answer %s, where "false" is abnormal, returns %s', (value, expected) => {
    expect(
      isOutOfLimit(buildTask({ input_type: 'boolean', abnormal_values: ['false'] }), value),
    ).toBe(expected);
  });

  it('agrees with integer comparison for any limits and value', () => {
    fc.assert(
      fc.property(hundredthsRange, fc.integer({ min: -5, max: 305 }), (range, offset) => {
        const value = range.min + offset;
        expect(isOutOfLimit(buildTask(convertToLimits(range)), formatHundredths(value))).toBe(
          value < range.min || value > range.max,
        );
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('getLimitViolation', () => {
  it.each([
    [10, 50, '62', { limit: 'max', amount: '12' }],
    [-0.9, -0.6, '-0.5', { limit: 'max', amount: '0.1' }],
    [0.25, null, '0', { limit: 'min', amount: '0.25' }],
    [1e-7, null, '0', { limit: 'min', amount: '0.0000001' }],
    [10, 50, '50', null],
  ])('with min %s and max %s returns for %s: %j', (min, max, value, expected) => {
    expect(getLimitViolation({ min, max }, value)).toEqual(expected);
  });

  it('returns the exact distance for any value above max', () => {
    fc.assert(
      fc.property(hundredthsRange, fc.integer({ min: 1, max: 9999 }), (range, excess) => {
        expect(
          getLimitViolation(convertToLimits(range), formatHundredths(range.max + excess)),
        ).toEqual({ limit: 'max', amount: formatHundredths(excess) });
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('canReachLimits', () => {
  it.each([
    [10, 50, '4', true],
    [10, 50, '62', false],
    [10, 50, '6', false],
    [10, 50, '4.', false],
    [10, 50, '-', false],
    [10, 50, '', true],
    [-0.9, -0.6, '-0', true],
    [-0.9, -0.6, '-0.5', false],
    [null, 80, '-999', true],
    [25, null, '2', true],
  ])('with min %s and max %s returns for %j: %s', (min, max, input, expected) => {
    expect(canReachLimits({ min, max }, input)).toBe(expected);
  });

  it('is true for every non-empty prefix of a value within limits', () => {
    fc.assert(
      fc.property(
        hundredthsRange,
        fc.nat(300),
        fc.integer({ min: 1, max: 6 }),
        (range, offset, length) => {
          const value = formatHundredths(Math.min(range.min + offset, range.max));
          expect(canReachLimits(convertToLimits(range), value.slice(0, length))).toBe(true);
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });

  it('is true only when some value within limits starts with the input', () => {
    fc.assert(
      fc.property(
        hundredthsRange,
        fc.stringMatching(/^-?[1-9]\d?(\.\d{0,2})?$/),
        (range, input) => {
          const values = Array.from({ length: range.max - range.min + 1 }, (_, index) =>
            formatHundredths(range.min + index),
          );
          expect(canReachLimits(convertToLimits(range), input)).toBe(
            values.some((value) => value.startsWith(input)),
          );
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });
});
