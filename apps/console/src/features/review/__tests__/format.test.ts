import { expect, it } from 'vitest';

import { formatLastSync, formatOpenCount, formatPercentage } from '../format';

const NOW_MS = Date.parse('2026-03-10T08:00:00Z');

it.each([
  [0.999, '99%'],
  [0.29, '29%'],
  [1, '100%'],
])('formats the ratio %d as %s', (ratio, expected) => {
  expect(formatPercentage(ratio)).toBe(expected);
});

it('shows a count that reached its cap as 99+', () => {
  expect([99, 100].map(formatOpenCount)).toEqual(['99', '99+']);
});

it.each([
  [null, 'no phone has synced yet'],
  ['2026-03-10T08:02:00Z', 'last phone sync just now'],
  ['2026-03-10T07:51:00Z', 'last phone sync 9 min ago'],
  ['2026-03-07T08:00:00Z', 'last phone sync 3 days ago'],
])('describes a last sync at %s as "%s"', (lastSyncAt, expected) => {
  expect(formatLastSync(lastSyncAt, NOW_MS)).toBe(expected);
});
