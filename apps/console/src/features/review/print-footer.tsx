import { joinDetails } from '@gaugewalk/domain';
import type { ReactNode } from 'react';

import { useSiteTime } from '../../hooks/use-site-time';
import { useSession } from '../../session/session-context';

/** Says on paper where a report comes from and how current it is. */
export function PrintFooter({ loadedAtMs }: { loadedAtMs: number }): ReactNode {
  const { site } = useSession();
  const { formatDateTime } = useSiteTime();
  return (
    <p className="text-muted-foreground hidden text-sm print:block">
      {joinDetails(
        'Gaugewalk',
        site.name,
        `as of ${formatDateTime(loadedAtMs)}`,
        `times in ${site.time_zone}`,
      )}
    </p>
  );
}
