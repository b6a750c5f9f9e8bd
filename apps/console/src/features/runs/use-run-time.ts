import { formatTimeOfDay } from '@gaugewalk/domain';
import { isSameDay } from 'date-fns/isSameDay';

import { useSiteTime } from '../../hooks/use-site-time';

/**
 * Formats a time in a run's report, with its date unless the run started on that day. It is never
 * relative, because the report is printed.
 */
export function useRunTime(run: { started_at: string }): (timestamp: string) => string {
  const { toSiteDate, formatDateTime } = useSiteTime();
  return (timestamp) =>
    isSameDay(toSiteDate(timestamp), toSiteDate(run.started_at))
      ? formatTimeOfDay(toSiteDate(timestamp))
      : formatDateTime(timestamp);
}
