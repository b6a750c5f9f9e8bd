import { TZDate } from '@date-fns/tz';
import { formatRelativeTime } from '@gaugewalk/domain';
import { format } from 'date-fns/format';

import { useSession } from '../session/session-context';

/** An ISO 8601 timestamp, milliseconds since the epoch, or a date. */
type Instant = string | number | Date;

interface SiteTime {
  toSiteDate: (instant: Instant) => TZDate;
  /** Returns `yesterday 18:20`. */
  formatTime: (instant: Instant) => string;
  /** Returns `4 Jan 2027 18:20`. */
  formatDateTime: (instant: Instant) => string;
}

/** Converts and formats times in the site's time zone, whatever the browser's is. */
export function useSiteTime(): SiteTime {
  const { site } = useSession();
  const toSiteDate = (instant: Instant): TZDate => new TZDate(new Date(instant), site.time_zone);

  return {
    toSiteDate,
    formatTime: (instant) => formatRelativeTime(toSiteDate(instant), toSiteDate(new Date())),
    formatDateTime: (instant) => format(toSiteDate(instant), 'd MMM yyyy HH:mm'),
  };
}
