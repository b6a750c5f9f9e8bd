import { joinDetails } from '@gaugewalk/domain';
import type { ReactNode } from 'react';

import { useSiteTime } from '../../hooks/use-site-time';
import { useSession } from '../../session/session-context';
import { formatTimeZone } from '../settings/format-time-zone';

/** A print-only footer with the site, its time zone and the time of `loadedAtMs`. */
export function PrintFooter({ loadedAtMs }: { loadedAtMs: number }): ReactNode {
  const { site } = useSession();
  const { formatDateTime } = useSiteTime();
  return (
    <p className="text-muted-foreground hidden text-sm print:block">
      {joinDetails(
        'Gaugewalk',
        site.name,
        `as of ${formatDateTime(loadedAtMs)}`,
        `times in ${formatTimeZone(site.time_zone)}`,
      )}
    </p>
  );
}
