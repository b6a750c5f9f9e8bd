import { formatRelativeDay, formatTimeOfDay } from '@gaugewalk/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { useSiteTime } from '../../hooks/use-site-time';

/** A time for the end of a row, under its day unless that is today. */
export function ShortTime({ timestamp }: { timestamp: string }): ReactNode {
  const { toSiteDate } = useSiteTime();
  const date = toSiteDate(timestamp);
  const now = toSiteDate(new Date());
  return (
    <time
      dateTime={timestamp}
      className="text-muted-foreground w-19 shrink-0 text-right text-sm/4.5"
    >
      {!isSameDay(date, now) && <span className="block">{formatRelativeDay(date, now)} </span>}
      {formatTimeOfDay(date)}
    </time>
  );
}
