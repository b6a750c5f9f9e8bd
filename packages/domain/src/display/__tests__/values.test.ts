import { describe, expect, it } from 'vitest';

import { formatCount, formatDrift, formatLimits, formatResultValue } from '../values';

describe('formatResultValue', () => {
  it.each([
    ['number', '-0.80', '−0.80 bar'],
    ['boolean', 'true', 'Yes'],
    ['boolean', 'false', 'No'],
    ['scan', 'VLV-7', 'VLV-7'],
  ] as const)('formats the %s value %j as %j', (input_type, value, expected) => {
    expect(formatResultValue({ input_type, unit: 'bar' }, { value, skipped: false })).toBe(
      expected,
    );
  });

  it('formats a skipped yes/no task as skipped, not as No', () => {
    expect(
      formatResultValue({ input_type: 'boolean', unit: null }, { value: '', skipped: true }),
    ).toBe('Skipped');
  });
});

describe('formatLimits', () => {
  it.each([
    [10, 50, '10–50 bar'],
    [-0.9, -0.6, '−0.9 to −0.6 bar'],
    [0, null, 'min 0 bar'],
    [null, 0, 'max 0 bar'],
    [null, 1e-7, 'max 0.0000001 bar'],
    [null, null, null],
  ])('formats min %s and max %s as %j', (min, max, expected) => {
    expect(formatLimits({ min, max, unit: 'bar' })).toBe(expected);
  });
});

describe('formatDrift', () => {
  it('names the direction, the limit and the rounds left', () => {
    expect(
      formatDrift(
        { unit: 'bar' },
        { limit: 'min', limitValue: -0.9, readingCount: 5, roundsToLimit: 1 },
      ),
    ).toBe(
      'Falling over the last 5 readings. At this rate it reaches the −0.9 bar minimum in about 1 round.',
    );
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 tasks'],
    [1, '1 task'],
    [2, '2 tasks'],
  ])('formats %d as %j', (count, expected) => {
    expect(formatCount(count, 'task')).toBe(expected);
  });
});
