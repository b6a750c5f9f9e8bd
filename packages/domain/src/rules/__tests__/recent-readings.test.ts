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
});

describe('getComparableResults', () => {
  it("leaves out a reading in a unit other than the task's", () => {
    const results = [
      { ...buildResult({ id: 'bar' }), unit: 'bar' },
      { ...buildResult({ id: 'psi' }), unit: 'psi' },
    ];
    expect(getComparableResults({ unit: 'psi' }, results).map(({ id }) => id)).toEqual(['psi']);
  });
});
