import { describe, expect, it } from 'vitest';

import { excludeCorrectedResults, indexEffectiveResults } from '../corrections';
import { getRecentReadings } from '../recent-readings';
import { buildResult } from './builders';

const original = buildResult({ id: 'original', value: '465' });
const correction = buildResult({ id: 'correction', corrected_result_id: 'original' });

describe('excludeCorrectedResults', () => {
  it('keeps only the last of a chain of corrections', () => {
    const second = buildResult({ id: 'second', corrected_result_id: 'correction' });
    expect(excludeCorrectedResults([second, original, correction])).toEqual([second]);
  });

  it('keeps a correction whose original is absent', () => {
    expect(excludeCorrectedResults([correction])).toEqual([correction]);
  });
});

describe('indexEffectiveResults', () => {
  it('maps a task to its correction when the original comes last', () => {
    expect(indexEffectiveResults([correction, original]).get('task')).toBe(correction);
  });
});

describe('getRecentReadings', () => {
  it('uses a correction instead of its original', () => {
    expect(getRecentReadings([original, correction])).toEqual(['46.5']);
  });

  it.each([{ skipped: true, value: '' }, { not_applicable: true }, { value: 'Dry' }])(
    'leaves out a result with %j',
    (overrides) => {
      expect(getRecentReadings([buildResult(overrides)])).toEqual([]);
    },
  );

  it('returns the latest 20 values, oldest first', () => {
    const days = Array.from({ length: 25 }, (_, index) => index + 1);
    const results = days.map((day) =>
      buildResult({
        id: `${day}`,
        value: `${day}`,
        recorded_at: new Date(Date.UTC(2027, 0, day)).toISOString(),
      }),
    );
    expect(getRecentReadings(results)).toEqual(days.slice(5).map(String));
  });
});
