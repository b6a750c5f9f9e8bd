import { TZDate } from '@date-fns/tz';
import { describe, expect, it } from 'vitest';

import { formatDuration, formatRelativeTime } from '../times';

describe('formatRelativeTime', () => {
  const now = new TZDate('2027-01-11T00:10+13:00', 'Pacific/Auckland');

  it.each([
    ['2027-01-11T00:05', 'today 00:05'],
    ['2027-01-10T23:50', 'yesterday 23:50'],
    ['2027-01-08T18:20', 'Fri 18:20'],
    ['2027-01-04T06:00', '4 Jan 06:00'],
    ['2026-12-31T06:00', '31 Dec 2026 06:00'],
  ])('formats %s as %j in the time zone of its arguments', (time, expected) => {
    expect(formatRelativeTime(new TZDate(`${time}+13:00`, 'Pacific/Auckland'), now)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0.1, '1 min'],
    [41, '41 min'],
    [59.9, '1 h'],
    [125, '2 h 5 min'],
  ])('formats %d minutes as %j', (minutes, expected) => {
    expect(formatDuration(minutes * 60_000)).toBe(expected);
  });
});
