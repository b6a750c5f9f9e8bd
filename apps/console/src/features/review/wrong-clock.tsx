import { mdiClockAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { useSiteTime } from '../../hooks/use-site-time';

export function WrongClockBadge(): ReactNode {
  return (
    <Badge tone="warning" icon={mdiClockAlertOutline}>
      Phone clock wrong
    </Badge>
  );
}

export function WrongClockBanner({ receivedAt }: { receivedAt: string }): ReactNode {
  const { formatDateTime } = useSiteTime();
  return (
    <Banner tone="warning" icon={mdiClockAlertOutline} title="The phone’s clock was wrong">
      The times here may be off. The server received this on {formatDateTime(receivedAt)}.
    </Banner>
  );
}
