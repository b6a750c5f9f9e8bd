import { describe, expect, it } from 'vitest';

import { formatSchedule } from '../schedules';

describe('formatSchedule', () => {
  it.each([
    [['22:00', '06:00', '14:00'], [1, 2, 3, 4, 5, 6, 7], 'Daily at 06:00, 14:00 and 22:00'],
    [['11:00'], [5, 4, 3, 2, 1], 'Weekdays at 11:00'],
    [['09:00'], [7, 1], 'Mon and Sun at 09:00'],
    [
      ['06:00', '09:00', '12:00', '15:00', '18:00'],
      [6, 7],
      'Weekends, 5 times from 06:00 to 18:00',
    ],
  ])('formats the times %j on the weekdays %j as %j', (times, weekdays, expected) => {
    expect(formatSchedule({ times, weekdays })).toBe(expected);
  });
});
