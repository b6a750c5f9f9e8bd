import { useState } from 'react';

import type { PagedListState } from '../../api/use-paged-list';
import { useUrlFilters } from '../../hooks/use-url-filters';

export interface Selection {
  /** Empty when nothing is selected. */
  selectedId: string;
  /** True while the list that will supply the selection loads. */
  isPending: boolean;
  select: (id: string) => void;
  /** Selects the nearest item that is not among `finishedIds`, preferring a later one. */
  selectNext: (finishedIds: readonly string[]) => void;
}

/**
 * Keeps the chosen item of a list in the URL as `id`. Without one, the first item is selected and
 * stays so until `filters` change: a refresh must not swap the item that is being read.
 */
export function useSelection(
  { items, query }: PagedListState<{ id: string }>,
  filters: object = {},
): Selection {
  const [{ id: urlId }, setParameters] = useUrlFilters({ id: '' });
  const [lastFinishedIds, setLastFinishedIds] = useState<readonly string[]>([]);
  const [defaultItem, setDefaultItem] = useState<{ id: string; filterKey: string } | null>(null);

  const filterKey = JSON.stringify(filters);
  const defaultId = defaultItem?.filterKey === filterKey ? defaultItem.id : '';
  const firstItem = items.find((item) => !lastFinishedIds.includes(item.id));
  if (defaultId === '' && firstItem !== undefined && !query.isFetching) {
    setDefaultItem({ id: firstItem.id, filterKey });
  }

  const selectedId = urlId || defaultId;
  const select = (id: string): void => setParameters({ id });

  function selectNext(finishedIds: readonly string[]): void {
    const selectedIndex = items.findIndex((item) => item.id === selectedId);
    const candidates = [...items.slice(selectedIndex + 1), ...items.toReversed()];
    select(candidates.find((item) => !finishedIds.includes(item.id))?.id ?? '');
    setLastFinishedIds(finishedIds);
    setDefaultItem(null);
  }

  const isPending = query.isPending || (query.isFetching && firstItem !== undefined);
  return { selectedId, isPending, select, selectNext };
}
