import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const DAYS_PER_WEEK = 7;

/**
 * Returns `today`, `yesterday`, `Fri`, `4 Jan` or `4 Jan 2026`. The result is in the time zone
 * of the arguments: local for a `Date`, the given zone for a `TZDate`.
 */
export function formatRelativeDay(date: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return format(date, 'EEE');
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

export function formatTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

/** Returns `yesterday 18:20`. */
export function formatRelativeTime(date: Date, now: Date): string {
  return `${formatRelativeDay(date, now)} ${formatTimeOfDay(date)}`;
}

/** Returns `41 min` or `2 h 5 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
