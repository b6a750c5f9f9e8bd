import { mdiSyncAlert } from '@mdi/js';
import type { ReactNode } from 'react';

import { useSiteTime } from '../hooks/use-site-time';
import { Banner } from './banner';

interface StaleDataBannerProps {
  query: { isRefetchError: boolean; dataUpdatedAt: number };
}

/** Warns that the last refetch of `query` failed, so its data is stale. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactNode {
  const { formatTime } = useSiteTime();
  if (!query.isRefetchError) return null;
  return (
    <Banner tone="warning" icon={mdiSyncAlert}>
      This could not be refreshed. Last updated {formatTime(query.dataUpdatedAt)}.
    </Banner>
  );
}
