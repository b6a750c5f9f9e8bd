import { millisecondsInHour } from 'date-fns/constants';

import type { RoundStatus } from '../rules/round-outcomes';
import { convertToWallClockMs, type SiteTimeZone } from '../rules/site-time';
import type { Schedule } from '../schemas/procedure';

/** In ISO order: index 0 is weekday 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));
const MAX_LISTED_TIME_COUNT = 4;
const SHIFT_DURATION_MS = 12 * millisecondsInHour;

/** Keyed by the ISO weekdays in ascending order, concatenated. */
const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1234567': 'Daily',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

export const ROUND_STATUS_LABELS: Record<RoundStatus, string> = {
  upcoming: 'Upcoming',
  due: 'Due',
  overdue: 'Overdue',
  missed: 'Missed',
  completed: 'Completed',
};

/**
 * Returns `Due 08:00` when `dueAt` is today or within a shift, else `Due Sun 17`, in the site's
 * time. At 10:30, `Due 08:00` for the next day would read as a round that is late.
 */
export function formatDueLabel(site: SiteTimeZone, dueAt: Date, now: Date): string {
  const wallClock = new Date(convertToWallClockMs(site, dueAt.getTime()));
  const currentWallClock = new Date(convertToWallClockMs(site, now.getTime()));
  const isToday =
    wallClock.toISOString().slice(0, 10) === currentWallClock.toISOString().slice(0, 10);
  if (isToday || dueAt.getTime() - now.getTime() < SHIFT_DURATION_MS) {
    return `Due ${wallClock.toISOString().slice(11, 16)}`;
  }
  return `Due ${SHORT_WEEKDAY_NAMES[(wallClock.getUTCDay() + 6) % 7]} ${wallClock.getUTCDate()}`;
}

/** Returns `Daily at 06:00, 14:00 and 22:00` or `Mon and Thu, 12 times from 00:00 to 22:00`. */
export function formatSchedule(
  schedule: Pick<Schedule, 'times' | 'weekdays'>,
  maxListedTimeCount = MAX_LISTED_TIME_COUNT,
): string {
  const weekdays = [...new Set(schedule.weekdays)].sort();
  const times = [...new Set(schedule.times)].sort();
  const days =
    WEEKDAY_SET_NAMES[weekdays.join('')] ??
    formatList(SHORT_WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)));
  return times.length > maxListedTimeCount
    ? `${days}, ${times.length} times from ${times[0]} to ${times[times.length - 1]}`
    : `${days} at ${formatList(times)}`;
}

function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}
