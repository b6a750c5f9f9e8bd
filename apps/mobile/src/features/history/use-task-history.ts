import { groupByKey } from '@gaugewalk/domain';
import { useCallback, useMemo } from 'react';

import { useAccount, useAppSelector } from '../../shell';
import {
  mergeTaskHistory,
  selectHistoryRevision,
  selectLocalHistory,
  type HistoryView,
} from '../../state';
import { type CacheReadStatus, useCacheRead } from './use-cache-read';

export interface TaskHistory {
  /** The state of the read from the history cache. This phone's results are present in each. */
  status: CacheReadStatus;
  /** Newest first. A task without results has no entry. */
  itemsByTaskId: ReadonlyMap<string, HistoryView[]>;
  retry(): void;
}

/** Returns the site's results for `taskIds`, merged with this phone's. Works offline. */
export function useTaskHistory(taskIds: readonly string[]): TaskHistory {
  const { history } = useAccount();
  const historyRevision = useAppSelector(selectHistoryRevision);
  const localHistory = useAppSelector(selectLocalHistory);

  // A string, so that callers can pass a new array on each render.
  const queryKey = taskIds.join();
  const readItems = useCallback(
    () => history.getByTaskIds(queryKey.split(',')),
    [history, queryKey],
  );
  const { status, items: cachedItems, isStale, retry } = useCacheRead(readItems, historyRevision);

  const itemsByTaskId = useMemo(() => {
    const items = mergeTaskHistory(isStale ? [] : cachedItems, localHistory, queryKey.split(','));
    return groupByKey(items, (item) => item.task_id);
  }, [isStale, cachedItems, localHistory, queryKey]);

  return { status: isStale ? 'loading' : status, itemsByTaskId, retry };
}
