import { describe, expect, it } from 'vitest';

import { detectDrift } from '../drift';

const LIMITS = { min: 10, max: 50 };

describe('detectDrift', () => {
  it('projects a steady rise to the maximum', () => {
    expect(detectDrift(LIMITS, ['41', '38', '40', '42', '44', '46'])).toEqual({
      limit: 'max',
      limitValue: 50,
      readingCount: 5,
      roundsToLimit: 2,
    });
  });

  it('detects a fall towards a negative minimum', () => {
    const readings = ['-0.70', '-0.73', '-0.76', '-0.79', '-0.82'];
    expect(detectDrift({ min: -0.9, max: -0.6 }, readings)?.limit).toBe('min');
  });

  it('tolerates a repeated value', () => {
    expect(detectDrift(LIMITS, ['42', '43', '44', '44', '45', '46'])?.readingCount).toBe(6);
  });

  it.each([
    ['there are no readings', ''],
    ['there are too few readings', '42 44 46 48'],
    ['the latest reading turns back', '40 42 44 46 48 47'],
    ['the readings have levelled off', '40 42 44 46 48 48 48'],
    ['the limit is far away at this rate', '20.0 20.1 20.2 20.3 20.4'],
    ['the limit is already crossed', '44 46 48 50 52'],
    ['one jump makes most of the change', '30.0 30.1 30.2 45.0 45.1'],
  ])('returns null when %s', (_, readings) => {
    expect(detectDrift(LIMITS, readings.split(' ').filter(Boolean))).toBeNull();
  });

  it('returns null when there is no limit in the direction of movement', () => {
    expect(detectDrift({ min: 10, max: null }, ['11', '12', '13', '14', '15'])).toBeNull();
  });
});
