import { TZDate, tzOffset, tzScan } from '@date-fns/tz';
import type { UtcOffsetPeriod } from '@gaugewalk/domain';
import { startOfMonth, subMinutes } from 'date-fns';

const TRANSITION_RESOLUTION_MINUTES = 15;

/** The periods start at or before `from` and cover at least up to `to`. */
export function getUtcOffsetPeriods(timeZone: string, from: Date, to: Date): UtcOffsetPeriod[] {
  // tzScan steps by calendar months, which is exact only from a day that every month has.
  const start = new Date(startOfMonth(new TZDate(from, 'UTC')));
  const transitions = tzScan(timeZone, { start, end: to }).map(({ date }) =>
    findTransition(timeZone, date),
  );
  return [start, ...transitions].map((date) => ({
    starts_at: date.toISOString(),
    offset_minutes: tzOffset(timeZone, date),
  }));
}

/** tzScan reports the next full UTC hour, but zones such as Australia/Adelaide change in between. */
function findTransition(timeZone: string, date: Date): Date {
  const earlierDate = subMinutes(date, TRANSITION_RESOLUTION_MINUTES);
  const isSameOffset = tzOffset(timeZone, earlierDate) === tzOffset(timeZone, date);
  return isSameOffset ? findTransition(timeZone, earlierDate) : date;
}
