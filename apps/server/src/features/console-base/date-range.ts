import { tz } from '@date-fns/tz';
import type { DateRange } from '@gaugewalk/domain/console/review';
import { addDays, parseISO } from 'date-fns';
import { and, type Column, gte, lt, type SQL } from 'drizzle-orm';

/** Matches the timestamps in `column` that fall on the range's days in `timeZone`. */
export function matchDateRange(
  column: Column,
  { from, to }: DateRange,
  timeZone: string,
): SQL | undefined {
  const getDayStart = (isoDate: string, dayOffset: number): string =>
    new Date(addDays(parseISO(isoDate, { in: tz(timeZone) }), dayOffset)).toISOString();
  return and(
    from ? gte(column, getDayStart(from, 0)) : undefined,
    to ? lt(column, getDayStart(to, 1)) : undefined,
  );
}
