import { describe, expect, it } from 'vitest';

import { getActiveRuns } from '../active-runs';
import { compareDueStatuses, getDueStatus } from '../due-status';
import { BERLIN_SITE, buildProcedure, buildScheduledProcedure } from './builders';

function getStatus(
  localTime: string,
  procedure = buildScheduledProcedure(),
  completionTimes: string[] = [],
) {
  return getDueStatus({
    procedure,
    site: BERLIN_SITE,
    runs: completionTimes.map((time) => ({ completed_at: `2027-01-11T${time}+01:00` })),
    now: new Date(`2027-01-11T${localTime}+01:00`),
  });
}

describe('getDueStatus', () => {
  it.each([
    ['05:00', 'upcoming', 'Due 08:00'],
    ['07:30', 'due', 'Due 08:00'],
    ['08:30', 'overdue', 'Overdue'],
    ['10:30', 'upcoming', 'Due Tue 12'],
    ['23:00', 'upcoming', 'Due 08:00'],
  ])('at %s site time returns %s with the label %j', (time, status, label) => {
    expect(getStatus(time)).toMatchObject({ status, label });
  });

  it('names the day of a round that is more than a day away', () => {
    expect(getStatus('09:00', buildScheduledProcedure({ weekdays: [7] }))?.label).toBe(
      'Due Sun 17',
    );
  });

  it('returns the next round once the current one is completed', () => {
    const procedure = buildScheduledProcedure({ times: ['08:00', '16:00'] });
    expect(getStatus('08:30', procedure, ['08:10'])).toMatchObject({
      label: 'Due 16:00',
      isCurrentRoundCompleted: true,
    });
  });

  it('stays overdue after midnight for a round of the evening before', () => {
    expect(getStatus('00:30', buildScheduledProcedure({ times: ['23:00'] }))?.status).toBe(
      'overdue',
    );
  });

  it('returns null without a schedule', () => {
    expect(getStatus('08:00', buildProcedure())).toBeNull();
  });
});

describe('compareDueStatuses', () => {
  it('sorts by status, then by time, with unscheduled procedures last', () => {
    const statuses = ['06:30', '07:30', '08:30', '12:00'].map((time) =>
      getStatus('08:00', buildScheduledProcedure({ times: [time] })),
    );
    expect([null, ...[...statuses].reverse()].sort(compareDueStatuses)).toEqual([
      ...statuses,
      null,
    ]);
  });
});

describe('getActiveRuns', () => {
  const now = new Date('2027-01-11T20:00Z');
  const openRun = { started_at: '2027-01-11T19:00Z', completed_at: null, abandoned_at: null };

  it('returns an open run', () => {
    expect(getActiveRuns([openRun], now)).toEqual([openRun]);
  });

  it.each([
    { completed_at: '2027-01-11T19:30Z' },
    { abandoned_at: '2027-01-11T19:30Z' },
    { started_at: '2027-01-11T07:59Z' },
  ])('excludes a run with %j', (overrides) => {
    expect(getActiveRuns([{ ...openRun, ...overrides }], now)).toEqual([]);
  });
});
