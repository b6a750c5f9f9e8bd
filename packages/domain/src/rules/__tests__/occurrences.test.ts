import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Procedure } from '../../schemas/procedure';
import { listOccurrences } from '../occurrences';
import {
  BERLIN_SITE,
  buildProcedure,
  buildScheduledProcedure,
  PROPERTY_PARAMETERS,
} from './builders';

function listInBerlin(procedure: Procedure, from: string, to: string) {
  return listOccurrences(procedure, BERLIN_SITE, { from: new Date(from), to: new Date(to) });
}

function listUtcDueTimes(procedure: Procedure, from: string, to: string): string[] {
  return listInBerlin(procedure, from, to).map(({ dueAt }) => dueAt.toISOString().slice(5, 16));
}

describe('listOccurrences', () => {
  it("applies weekdays to the site's date, not the UTC date", () => {
    const mondayNight = buildScheduledProcedure({ times: ['00:30'], weekdays: [1] });
    expect(listUtcDueTimes(mondayNight, '2027-01-09', '2027-01-13')).toEqual(['01-10T23:30']);
  });

  it('sorts the times of a night shift across midnight', () => {
    const nightShift = buildScheduledProcedure({ times: ['22:00', '02:00'] });
    expect(listUtcDueTimes(nightShift, '2027-01-11T12:00Z', '2027-01-12T12:00Z')).toEqual([
      '01-11T21:00',
      '01-12T01:00',
    ]);
  });

  it('keeps the local time when daylight saving starts', () => {
    expect(listUtcDueTimes(buildScheduledProcedure(), '2027-03-27', '2027-03-29')).toEqual([
      '03-27T07:00',
      '03-28T06:00',
    ]);
  });

  it('keeps the local time when daylight saving ends', () => {
    expect(listUtcDueTimes(buildScheduledProcedure(), '2027-10-30', '2027-11-01')).toEqual([
      '10-30T06:00',
      '10-31T07:00',
    ]);
  });

  it('moves a time that daylight saving skips forward by an hour', () => {
    const procedure = buildScheduledProcedure({ times: ['02:30'] });
    expect(listUtcDueTimes(procedure, '2027-03-28', '2027-03-29')).toEqual(['03-28T01:30']);
  });

  it('merges a skipped time with the time that it moves to', () => {
    const procedure = buildScheduledProcedure({ times: ['02:00', '03:00'] });
    expect(listUtcDueTimes(procedure, '2027-03-28', '2027-03-29')).toEqual(['03-28T01:00']);
  });

  it('lists a time that daylight saving repeats once, at its first instance', () => {
    const procedure = buildScheduledProcedure({ times: ['02:30'] });
    expect(listUtcDueTimes(procedure, '2027-10-31', '2027-11-01')).toEqual(['10-31T00:30']);
  });

  it('lists nothing before schedule_starts_at', () => {
    const procedure = { ...buildScheduledProcedure(), schedule_starts_at: '2027-01-11T07:01:00Z' };
    expect(listUtcDueTimes(procedure, '2027-01-10', '2027-01-13')).toEqual(['01-12T07:00']);
  });

  it.each([
    ['retired', { ...buildScheduledProcedure(), retired: true }],
    ['unscheduled', buildProcedure()],
  ])('lists nothing for a procedure that is %s', (_, procedure) => {
    expect(listUtcDueTimes(procedure, '2027-01-10', '2027-01-13')).toEqual([]);
  });

  describe('for any schedule', () => {
    const scheduledProcedure = fc
      .record({
        times: fc.array(fc.stringMatching(/^[01]\d:[0-5]\d$/), { minLength: 1, maxLength: 4 }),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        minutes_before: fc.nat(3000),
        minutes_after: fc.nat(3000),
      })
      .map(buildScheduledProcedure);

    it('returns windows that contain their time and do not overlap', () => {
      fc.assert(
        fc.property(scheduledProcedure, (procedure) => {
          const occurrences = listInBerlin(procedure, '2027-03-24', '2027-04-02');
          const isOrdered = occurrences.every(
            ({ opensAt, dueAt, closesAt }, index) =>
              opensAt <= dueAt &&
              dueAt <= closesAt &&
              closesAt < (occurrences[index + 1]?.opensAt ?? Infinity),
          );
          expect(isOrdered).toBe(true);
        }),
        PROPERTY_PARAMETERS,
      );
    });

    it('returns the same windows wherever the range is split', () => {
      fc.assert(
        fc.property(scheduledProcedure, (procedure) => {
          expect([
            ...listInBerlin(procedure, '2027-10-27', '2027-10-31'),
            ...listInBerlin(procedure, '2027-10-31', '2027-11-04'),
          ]).toEqual(listInBerlin(procedure, '2027-10-27', '2027-11-04'));
        }),
        PROPERTY_PARAMETERS,
      );
    });
  });
});
