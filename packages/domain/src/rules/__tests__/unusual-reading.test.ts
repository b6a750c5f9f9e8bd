import { describe, expect, it } from 'vitest';

import { isUnusualReading } from '../unusual-reading';
import { PROPERTY_PARAMETERS } from './builders';
import { measurePromptRates, SERIES_FAMILIES } from './series-generators';

const PRESSURES = ['44.5', '46.0', '45.2', '43.8', '46.5', '44.9', '45.5', '44.1'];

describe('isUnusualReading', () => {
  it.each(['465', '4.65', '-46.5', '0', '96.5'])(
    'returns true for %s after readings near 45',
    (value) => {
      expect(isUnusualReading(value, PRESSURES)).toBe(true);
    },
  );

  it.each(['46.5', '38', '62'])('returns false for %s after readings near 45', (value) => {
    expect(isUnusualReading(value, PRESSURES)).toBe(false);
  });

  it('returns false with fewer than 8 readings', () => {
    expect(isUnusualReading('465', PRESSURES.slice(1))).toBe(false);
  });

  it('returns false for a monotonic counter', () => {
    expect(isUnusualReading('900', ['10', '12', '12', '15', '19', '19', '24', '30'])).toBe(false);
  });

  it('returns true although the history holds one misplaced decimal point', () => {
    expect(isUnusualReading('465', [...PRESSURES, '452'])).toBe(true);
  });

  it('returns false for a step of one after a constant zero', () => {
    expect(isUnusualReading('1', Array(10).fill('0'))).toBe(false);
  });

  it('returns false for a change of sign in a series around zero', () => {
    expect(
      isUnusualReading('-3.5', ['0.4', '-1.2', '2.0', '0.1', '-0.6', '1.5', '0.3', '-2.1']),
    ).toBe(false);
  });

  describe.each(Object.entries(SERIES_FAMILIES))('on %s series', (_, createSeries) => {
    const rates = measurePromptRates(createSeries, PROPERTY_PARAMETERS.seed);

    it('returns true for under 1% of normal readings', () => {
      expect(rates.falsePromptRate).toBeLessThan(0.01);
    });

    it('returns true for over 95% of misplaced decimal points', () => {
      expect(rates.detectionRate).toBeGreaterThan(0.95);
    });
  });
});
