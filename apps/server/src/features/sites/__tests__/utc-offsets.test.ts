import { expect, test } from 'vitest';

import { getUtcOffsetPeriods } from '../utc-offsets';

test.each([
  ['UTC', [['2026-01-01T00:00', 0]]],
  [
    'Europe/Berlin',
    [
      ['2026-01-01T00:00', 60],
      ['2026-03-29T01:00', 120],
      ['2026-10-25T01:00', 60],
    ],
  ],
  [
    'Australia/Adelaide',
    [
      ['2026-01-01T00:00', 630],
      ['2026-04-04T16:30', 570],
      ['2026-10-03T16:30', 630],
    ],
  ],
])('the periods of %s start exactly at its transitions', (timeZone, expectedPeriods) => {
  const periods = getUtcOffsetPeriods(
    timeZone,
    new Date('2026-01-31T10:17:00Z'),
    new Date('2026-12-31T00:00:00Z'),
  );
  expect(periods.map((period) => [period.starts_at.slice(0, 16), period.offset_minutes])).toEqual(
    expectedPeriods,
  );
});
