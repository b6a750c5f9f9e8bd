import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { Procedure, Schedule } from '../schemas/procedure';
import { convertToInstantMs, convertToWallClockMs, type SiteTimeZone } from './site-time';

export type ScheduledProcedure = Pick<Procedure, 'retired' | 'schedule' | 'schedule_starts_at'>;

/**
 * One scheduled round. A run counts for it when it is completed from `opensAt` to `closesAt`,
 * both inclusive. The windows of a schedule never overlap: an instant that is within
 * `minutes_after` of one time and `minutes_before` of the next belongs to the nearer time.
 */
export interface Occurrence {
  dueAt: Date;
  opensAt: Date;
  closesAt: Date;
}

export interface TimeRange {
  from: Date;
  to: Date;
}

/** Returns the occurrences with `from <= dueAt < to`, in ascending order. */
export function listOccurrences(
  procedure: ScheduledProcedure,
  site: SiteTimeZone,
  { from, to }: TimeRange,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(procedure, site, from)) {
    if (occurrence.dueAt >= to) break;
    if (occurrence.dueAt >= from) occurrences.push(occurrence);
  }
  return occurrences;
}

/** Yields the occurrences with `closesAt >= from`, in ascending order and without end. */
export function* iterateOccurrences(
  { retired, schedule, schedule_starts_at }: ScheduledProcedure,
  site: SiteTimeZone,
  from: Date,
): Generator<Occurrence, void> {
  if (retired || !schedule?.times.length || !schedule.weekdays.length) return;

  const beforeMs = schedule.minutes_before * millisecondsInMinute;
  const afterMs = schedule.minutes_after * millisecondsInMinute;
  // Far enough back to include any earlier window that shortens the first yielded one.
  const lookBackMs = from.getTime() - 2 * afterMs - beforeMs;
  const startsAtMs = schedule_starts_at === null ? -Infinity : Date.parse(schedule_starts_at);
  const dueTimes = iterateDueTimes(schedule, site, Math.max(lookBackMs, startsAtMs));

  let dueMs = dueTimes.next().value;
  let opensMs = dueMs - beforeMs;
  for (const nextDueMs of dueTimes) {
    const midpointMs = (dueMs + nextDueMs) / 2;
    const closesMs = Math.min(dueMs + afterMs, Math.max(midpointMs, nextDueMs - beforeMs - 1));
    if (closesMs >= from.getTime()) {
      yield { dueAt: new Date(dueMs), opensAt: new Date(opensMs), closesAt: new Date(closesMs) };
    }
    dueMs = nextDueMs;
    opensMs = Math.max(nextDueMs - beforeMs, closesMs + 1);
  }
}

function* iterateDueTimes(
  schedule: Schedule,
  site: SiteTimeZone,
  fromMs: number,
): Generator<number, never> {
  const timesOfDayMs = schedule.times.map(parseTimeOfDayMs);
  // Starts a day early, because a skipped local time can move forward across midnight.
  const firstDayIndex = Math.floor(convertToWallClockMs(site, fromMs) / millisecondsInDay) - 1;
  let minDueMs = fromMs;

  for (let dayMs = firstDayIndex * millisecondsInDay; ; dayMs += millisecondsInDay) {
    const isoWeekday = new Date(dayMs).getUTCDay() || 7;
    if (!schedule.weekdays.includes(isoWeekday)) continue;

    const dueTimesMs = timesOfDayMs.map((timeMs) => convertToInstantMs(site, dayMs + timeMs));
    for (const dueMs of dueTimesMs.sort((left, right) => left - right)) {
      if (dueMs < minDueMs) continue;
      minDueMs = dueMs + 1;
      yield dueMs;
    }
  }
}

function parseTimeOfDayMs(time: string): number {
  return (Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3))) * millisecondsInMinute;
}
