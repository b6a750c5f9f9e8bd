import { describe, expect, it } from 'vitest';

import type { Schedule } from '../../schemas/procedure';
import { getCompletionRate, getRoundOutcomes } from '../round-outcomes';
import { buildScheduledProcedure, UTC_SITE } from './builders';

const NEXT_DAY = '2027-01-12T12:00Z';

/** Returns the statuses of the rounds of 11 January. */
function getStatuses(
  now: string,
  completionTimes: (string | null)[] = [],
  schedule: Partial<Schedule> = {},
) {
  return getRoundOutcomes({
    procedure: buildScheduledProcedure(schedule),
    site: UTC_SITE,
    runs: completionTimes.map((completed_at) => ({ completed_at })),
    now: new Date(now),
    from: new Date('2027-01-11'),
    to: new Date('2027-01-12'),
  }).map(({ status }) => status);
}

describe('getRoundOutcomes', () => {
  it.each([
    ['06:59', 'upcoming'],
    ['07:00', 'due'],
    ['08:00', 'due'],
    ['08:01', 'overdue'],
    ['10:00', 'overdue'],
    ['10:01', 'missed'],
  ])('at %s reports a round of 08:00 without a run as %s', (time, expected) => {
    expect(getStatuses(`2027-01-11T${time}Z`)).toEqual([expected]);
  });

  it.each([
    ['06:59', 'missed'],
    ['07:00', 'completed'],
    ['10:00', 'completed'],
    ['10:01', 'missed'],
  ])('with a run completed at %s reports a round of 08:00 as %s', (time, expected) => {
    expect(getStatuses(NEXT_DAY, [`2027-01-11T${time}Z`])).toEqual([expected]);
  });

  it('does not count a run that is not completed', () => {
    expect(getStatuses(NEXT_DAY, [null])).toEqual(['missed']);
  });

  it('counts a run completed after midnight for the round before midnight', () => {
    expect(getStatuses(NEXT_DAY, ['2027-01-12T00:40Z'], { times: ['23:00'] })).toEqual([
      'completed',
    ]);
  });

  it('counts a run completed before midnight for the round after midnight', () => {
    expect(getStatuses(NEXT_DAY, ['2027-01-10T23:45Z'], { times: ['00:30'] })).toEqual([
      'completed',
    ]);
  });

  it.each([
    ['08:50', ['completed', 'missed']],
    ['09:10', ['missed', 'completed']],
  ])(
    'counts a run at %s in two overlapping windows for the nearer round only',
    (time, expected) => {
      const schedule = { times: ['08:00', '10:00'], minutes_before: 180, minutes_after: 180 };
      expect(getStatuses(NEXT_DAY, [`2027-01-11T${time}Z`], schedule)).toEqual(expected);
    },
  );

  it('does not carry a second run over to the next round', () => {
    expect(
      getStatuses(NEXT_DAY, ['2027-01-11T08:20Z', '2027-01-11T08:10Z'], {
        times: ['08:00', '16:00'],
      }),
    ).toEqual(['completed', 'missed']);
  });
});

describe('getCompletionRate', () => {
  it('excludes rounds that can still be completed', () => {
    const statuses = ['completed', 'missed', 'overdue', 'due', 'upcoming'] as const;
    expect(getCompletionRate(statuses.map((status) => ({ status })))).toBe(0.5);
  });

  it('returns null when no round has ended', () => {
    expect(getCompletionRate([{ status: 'due' }])).toBeNull();
  });
});
