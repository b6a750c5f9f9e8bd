import type { HistoryItem } from '@gaugewalk/domain';
import { useEffect, useState } from 'react';

export type CacheReadStatus = 'loading' | 'loaded' | 'failed';

type ReadItems = () => Promise<HistoryItem[]>;

interface SettledRead {
  readItems: ReadItems | null;
  status: CacheReadStatus;
  items: HistoryItem[];
}

interface CacheRead extends Omit<SettledRead, 'readItems'> {
  /** True while `status` and `items` are those of an earlier `readItems`. */
  isStale: boolean;
  retry(): void;
}

/** Calls `readItems`, which must be memoized, again whenever it or `historyRevision` changes. */
export function useCacheRead(readItems: ReadItems, historyRevision: number): CacheRead {
  const [read, setRead] = useState<SettledRead>({ readItems: null, status: 'loading', items: [] });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    readItems().then(
      (items) => isCurrent && setRead({ readItems, status: 'loaded', items }),
      () => isCurrent && setRead({ readItems, status: 'failed', items: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [readItems, historyRevision, retryCount]);

  return {
    status: read.status,
    items: read.items,
    isStale: read.readItems !== readItems,
    retry: () => setRetryCount(retryCount + 1),
  };
}
