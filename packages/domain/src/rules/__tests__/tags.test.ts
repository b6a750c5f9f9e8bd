import { describe, expect, it } from 'vitest';

import { cleanScannedCode, matchesTagCode, splitScannedCodes } from '../tags';

describe('matchesTagCode', () => {
  it.each(['P-12', 'P-12\r', 'P-12\t', '\u0002P-12\u0003', ' p-12 '])(
    'matches %j to P-12',
    (code) => {
      expect(matchesTagCode(code, 'P-12')).toBe(true);
    },
  );

  it.each(['P-120', 'P-1', 'P-13', ''])('does not match %j to P-12', (code) => {
    expect(matchesTagCode(code, 'P-12')).toBe(false);
  });
});

describe('cleanScannedCode', () => {
  it('removes CR LF and keeps the case', () => {
    expect(cleanScannedCode('Vlv-7\r\n')).toBe('Vlv-7');
  });
});

describe('splitScannedCodes', () => {
  it.each(['P-13\rP-12\r', 'P-13\r\nP-12', '\u0002P-13\u0003\u0002P-12\u0003'])(
    'splits %j into two codes',
    (input) => {
      expect(splitScannedCodes(input)).toEqual(['P-13', 'P-12']);
    },
  );
});
