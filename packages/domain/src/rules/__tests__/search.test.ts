import { describe, expect, it } from 'vitest';

import { normalizeSearchText } from '../search';

describe('normalizeSearchText', () => {
  it.each([
    ['Kühler', 'kuhler'],
    ['POMPE À EAU', 'pompe a eau'],
    ['Straße', 'strasse'],
    ['KØLER', 'koler'],
    ['İzmir', 'izmir'],
    ['  Feed \t pump ', 'feed pump'],
    ['P-12 (a+b)', 'p-12 (a+b)'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
