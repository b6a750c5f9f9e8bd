import { describe, expect, it } from 'vitest';

import type { DraftTask } from '../procedure-draft';
import { findHistoryWarnings } from '../procedure-history';
import { buildDraft, buildTask } from './procedure-builders';

const pressure = buildTask('Pressure', { unit: 'psi', max: '50' });
const published = buildDraft([pressure]);

describe('findHistoryWarnings', () => {
  it.each<[Partial<DraftTask>, string]>([
    [{ unit: 'bar' }, '“Pressure” changes from psi to bar.'],
    [{ input_type: 'text' }, '“Pressure” changes from Number to Text.'],
  ])('warns about %o', (changes, message) => {
    const warnings = findHistoryWarnings(published, buildDraft([{ ...pressure, ...changes }]));

    expect(warnings).toEqual([{ taskId: pressure.id, message }]);
  });

  it('does not warn about a changed limit', () => {
    expect(findHistoryWarnings(published, buildDraft([{ ...pressure, max: '40' }]))).toEqual([]);
  });
});
