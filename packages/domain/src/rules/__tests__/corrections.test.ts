import { describe, expect, it } from 'vitest';

import { excludeCorrectedResults, indexEffectiveResults } from '../corrections';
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
