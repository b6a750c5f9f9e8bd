import { describe, expect, it } from 'vitest';

import { getComparableResults, getCountedResults } from '../recent-readings';
import { buildResult } from './builders';

describe('getCountedResults', () => {
  it('orders a late correction by the time of its original', () => {
    const results = [
      buildResult({ id: 'original', recorded_at: '2027-01-01T06:00:00.000Z' }),
      buildResult({ id: 'later', recorded_at: '2027-01-02T06:00:00.000Z' }),
      buildResult({
        id: 'correction',
        corrected_result_id: 'original',
        recorded_at: '2027-01-03T06:00:00.000Z',
      }),
    ];
    expect(getCountedResults(results).map(({ id }) => id)).toEqual(['later', 'correction']);
  });

  it('counts a correction whose originals form a cycle', () => {
    const results = [
      buildResult({ id: 'first', corrected_result_id: 'second' }),
      buildResult({ id: 'second', corrected_result_id: 'first' }),
      buildResult({ id: 'correction', corrected_result_id: 'first' }),
    ];
    expect(getCountedResults(results).map(({ id }) => id)).toEqual(['correction']);
  });
});

describe('getComparableResults', () => {
  function getComparableValues(results: ReturnType<typeof buildResult>[]): string[] {
    const items = results.map((result) => ({ ...result, unit: 'psi' }));
    return getComparableResults({ unit: 'psi' }, items).map(({ value }) => value);
  }

  it("excludes a reading in a unit other than the task's", () => {
    const results = [
      { ...buildResult({ id: 'bar' }), unit: 'bar' },
      { ...buildResult({ id: 'psi' }), unit: 'psi' },
    ];
    expect(getComparableResults({ unit: 'psi' }, results).map(({ id }) => id)).toEqual(['psi']);
  });

  it('uses a correction instead of its original', () => {
    const original = buildResult({ id: 'original', value: '465' });
    const correction = buildResult({ id: 'correction', corrected_result_id: 'original' });
    expect(getComparableValues([original, correction])).toEqual(['46.5']);
  });

  it.each([{ skipped: true, value: '' }, { not_applicable: true }, { value: 'Dry' }])(
    'excludes a result with %j',
    (overrides) => {
      expect(getComparableValues([buildResult(overrides)])).toEqual([]);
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
    expect(getComparableValues(results)).toEqual(days.slice(5).map(String));
  });
});
