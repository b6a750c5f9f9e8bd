import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Site } from '../schemas/site';

export type SiteTimeZone = Pick<Site, 'utc_offset_periods'>;

interface ParsedPeriod {
  startsAtMs: number;
  offsetMs: number;
}

/** A list of procedures converts thousands of times against the same periods. */
const parsedPeriodsCache = new WeakMap<Site['utc_offset_periods'], ParsedPeriod[]>();

/** Returns the timestamp whose UTC fields equal the site's local date and time at `instantMs`. */
export function convertToWallClockMs(site: SiteTimeZone, instantMs: number): number {
  return instantMs + getUtcOffsetMs(site, instantMs);
}

/**
 * The inverse of `convertToWallClockMs`. A local time that a daylight-saving change repeats
 * resolves to its first instance, and one that it skips moves forward by the change.
 */
export function convertToInstantMs(site: SiteTimeZone, wallClockMs: number): number {
  const earlierOffsetMs = getUtcOffsetMs(site, wallClockMs - millisecondsInDay);
  const laterOffsetMs = getUtcOffsetMs(site, wallClockMs + millisecondsInDay);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(site, wallClockMs - offsetMs) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

/** The first period also applies before its start. */
function getUtcOffsetMs(site: SiteTimeZone, instantMs: number): number {
  const periods = parsePeriods(site.utc_offset_periods);
  let offsetMs = periods[0]?.offsetMs ?? 0;
  for (const period of periods) {
    if (period.startsAtMs > instantMs) break;
    offsetMs = period.offsetMs;
  }
  return offsetMs;
}

function parsePeriods(periods: Site['utc_offset_periods']): ParsedPeriod[] {
  let parsedPeriods = parsedPeriodsCache.get(periods);
  if (parsedPeriods === undefined) {
    parsedPeriods = periods.map((period) => ({
      startsAtMs: Date.parse(period.starts_at),
      offsetMs: period.offset_minutes * millisecondsInMinute,
    }));
    parsedPeriodsCache.set(periods, parsedPeriods);
  }
  return parsedPeriods;
}
