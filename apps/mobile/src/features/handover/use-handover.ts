import { buildHandover, type Handover, HANDOVER_HOURS, type ReviewStatus } from '@gaugewalk/domain';
import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { useCallback, useMemo } from 'react';

import { useAccount, useFocusedSelector, useNow } from '../../shell';
import {
  type HistoryView,
  type LogView,
  mergeHistory,
  selectHistoryRevision,
  selectLocalHistory,
  selectLogs,
  selectSite,
  selectSiteRuns,
  selectSyncMetadata,
  selectWorkOrders,
  type SiteRunView,
  type WorkOrderView,
} from '../../state';
import { type CacheReadStatus, useCacheRead } from '../history/use-cache-read';

/** A request that has not been submitted has no review status, and counts as new. */
type HandoverWorkOrder = Pick<WorkOrderView, 'priority' | 'created_at'> & {
  review_status: ReviewStatus;
  view: WorkOrderView;
};

export type SiteHandover = Handover<HistoryView, SiteRunView, HandoverWorkOrder, LogView>;

interface HandoverState {
  /** The state of the read from the history cache. */
  status: CacheReadStatus;
  /** Null until the site has been downloaded. */
  handover: SiteHandover | null;
  /** Null until a download has included procedures and history, which need a first request. */
  downloadedAt: string | null;
  retryRead(): void;
}

/** Merges what was downloaded with this phone's own records. Works offline. */
export function useHandover(): HandoverState {
  const { history } = useAccount();
  const now = useNow();
  const site = useFocusedSelector(selectSite);
  const procedures = useFocusedSelector((state) => state.procedures);
  const runs = useFocusedSelector(selectSiteRuns);
  const workOrders = useFocusedSelector(selectWorkOrders);
  const logs = useFocusedSelector(selectLogs);
  const localHistory = useFocusedSelector(selectLocalHistory);
  const historyRevision = useFocusedSelector(selectHistoryRevision);
  const { has_requested_download, last_download_at } = useFocusedSelector(selectSyncMetadata);

  const rangeStart = subHours(now, HANDOVER_HOURS).toISOString();
  // The range ends in the future, because another phone's clock can be ahead of this one's.
  const rangeEnd = addDays(now, 1).toISOString();

  const readItems = useCallback(
    () => history.getByTimeRange(rangeStart, rangeEnd),
    [history, rangeStart, rangeEnd],
  );
  const cacheRead = useCacheRead(readItems, historyRevision);

  const handover = useMemo(
    () =>
      site &&
      buildHandover({
        site,
        now,
        procedures: Object.values(procedures),
        historyItems: mergeHistory(
          cacheRead.items,
          localHistory,
          (item) => item.recorded_at >= rangeStart,
        ),
        runs,
        workOrders: workOrders.map((view) => ({
          ...view,
          review_status: view.review_status ?? 'new',
          view,
        })),
        logs,
      }),
    [site, now, procedures, cacheRead.items, localHistory, rangeStart, runs, workOrders, logs],
  );

  return {
    status: cacheRead.status,
    handover,
    downloadedAt: has_requested_download ? last_download_at : null,
    retryRead: cacheRead.retry,
  };
}
