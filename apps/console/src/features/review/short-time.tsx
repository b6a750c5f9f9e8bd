import type { ReactNode } from 'react';

import { useSiteTime } from '../../hooks/use-site-time';

/** A time for the end of a row. The day is left out when it is today. */
export function ShortTime({ timestamp }: { timestamp: string }): ReactNode {
  const { formatTime } = useSiteTime();
  return (
    <time
      dateTime={timestamp}
      className="text-muted-foreground max-w-16 min-w-10 shrink-0 text-right text-sm/4.5"
    >
      {formatTime(timestamp).replace(/^today /, '')}
    </time>
  );
}
