import { groupByKey, type HistoryItem } from '@gaugewalk/domain';
import { useEffect, useMemo, useState } from 'react';

import { useAccount, useAppSelector } from '../../shell';
import {
  mergeTaskHistory,
  selectHistoryRevision,
  selectLocalHistory,
  type HistoryView,
} from '../../state';

export interface TaskHistory {
  /** The state of the read from the history cache. This phone's results are present in each. */
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. A task without results has no entry. */
  itemsByTaskId: ReadonlyMap<string, HistoryView[]>;
  retry(): void;
}

interface CacheRead {
  queryKey: string;
  status: 'loaded' | 'failed';
  items: HistoryItem[];
}

/** Returns the site's results for `taskIds`, merged with this phone's. Works offline. */
export function useTaskHistory(taskIds: readonly string[]): TaskHistory {
  const { history } = useAccount();
  const historyRevision = useAppSelector(selectHistoryRevision);
  const localHistory = useAppSelector(selectLocalHistory);
  const [lastRead, setLastRead] = useState<CacheRead | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  // A string, so that callers can pass a new array on each render.
  const queryKey = taskIds.join();
  const read = lastRead?.queryKey === queryKey ? lastRead : null;

  useEffect(() => {
    let isCurrent = true;
    history.getByTaskIds(queryKey.split(',')).then(
      (items) => isCurrent && setLastRead({ queryKey, status: 'loaded', items }),
      () => isCurrent && setLastRead({ queryKey, status: 'failed', items: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [history, queryKey, historyRevision, retryCount]);

  const itemsByTaskId = useMemo(() => {
    const items = mergeTaskHistory(read?.items ?? [], localHistory, queryKey.split(','));
    return groupByKey(items, (item) => item.task_id);
  }, [read, localHistory, queryKey]);

  return {
    status: read?.status ?? 'loading',
    itemsByTaskId,
    retry: () => setRetryCount(retryCount + 1),
  };
}
