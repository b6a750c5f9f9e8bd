import { describe, expect, it } from 'vitest';

import { removeUnstorableCharacters, textSchema, timestampSchema } from '../primitives';

describe('timestampSchema', () => {
  it('converts a time with an offset to UTC', () => {
    expect(timestampSchema.parse('2027-01-11T00:30:00+01:00')).toBe('2027-01-10T23:30:00.000Z');
  });

  it.each(['2027-01-11T08:00:00', '2027-02-30T08:00:00Z', '0001-01-01T00:00:00Z', 'today'])(
    'refuses %j',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    },
  );
});

describe('textSchema', () => {
  it.each([
    [2000, true],
    [2001, false],
  ])('for %d characters reports success as %s', (length, expected) => {
    expect(textSchema.safeParse('a'.repeat(length)).success).toBe(expected);
  });

  it.each(['a\0', 'a\uD83D'])('refuses %j, which PostgreSQL cannot store', (text) => {
    expect(textSchema.safeParse(text).success).toBe(false);
  });
});

describe('removeUnstorableCharacters', () => {
  it('removes NUL and an unpaired surrogate, and keeps an emoji', () => {
    expect(removeUnstorableCharacters('a\0🔧\uD83D')).toBe('a🔧');
  });
});
