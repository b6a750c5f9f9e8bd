import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit';

const MINUTE_MS = 60_000;
/** Time zones change their offset only on a quarter of a UTC hour. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

/** The function returns `2026-03-10 09:00:00`, which spreadsheets read as a date in every locale. */
export function createSiteTimeFormatter(timeZone: string): (date: Date) => string {
  // Memoized because `tzOffset` formats the date with Intl, which is slow.
  const getOffsetMs = memoize(
    (intervalIndex: number) =>
      tzOffset(timeZone, new Date(intervalIndex * OFFSET_INTERVAL_MS)) * MINUTE_MS,
  );
  return (date) => {
    const timeMs = date.getTime();
    const siteTime = new Date(timeMs + getOffsetMs(Math.floor(timeMs / OFFSET_INTERVAL_MS)));
    return siteTime.toISOString().slice(0, 19).replace('T', ' ');
  };
}
