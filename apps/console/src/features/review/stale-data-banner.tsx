import { mdiSyncAlert } from '@mdi/js';
import type { ReactNode } from 'react';

import { Banner } from '../../components/banner';
import { useSiteTime } from '../../hooks/use-site-time';

interface StaleDataBannerProps {
  query: { isRefetchError: boolean; dataUpdatedAt: number };
}

/** Warns that the last refetch of `query` failed, so the page shows stale data. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactNode {
  const { formatTime } = useSiteTime();
  if (!query.isRefetchError) return null;
  return (
    <Banner tone="warning" icon={mdiSyncAlert}>
      This page could not be refreshed and shows the situation at {formatTime(query.dataUpdatedAt)}.
      It keeps trying.
    </Banner>
  );
}
