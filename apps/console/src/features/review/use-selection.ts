import { useState } from 'react';

import type { PagedListState } from '../../api/use-paged-list';
import { useUrlFilters } from '../../hooks/use-url-filters';

export interface Selection {
  /** Empty when nothing is selected. */
  selectedId: string;
  /** True while the list that will supply the selection loads. */
  isPending: boolean;
  select: (id: string) => void;
  /** Selects the nearest item that is not among `excludedIds`, preferring a later one. */
  selectNext: (excludedIds: readonly string[]) => void;
}

/**
 * Keeps the chosen item of a list in the URL as `id`. Without one, the first item is selected and
 * stays so until `filters` change: a refetch must not replace the displayed item.
 */
export function useSelection(
  { items, query }: PagedListState<{ id: string }>,
  filters: object = {},
): Selection {
  const [{ id: urlId }, setParameters] = useUrlFilters({ id: '' });
  const [lastExcludedIds, setLastExcludedIds] = useState<readonly string[]>([]);
  const [defaultItem, setDefaultItem] = useState<{ id: string; filterKey: string } | null>(null);

  const filterKey = JSON.stringify(filters);
  const defaultId = defaultItem?.filterKey === filterKey ? defaultItem.id : '';
  const firstItem = items.find((item) => !lastExcludedIds.includes(item.id));
  if (defaultId === '' && firstItem !== undefined && !query.isFetching) {
    setDefaultItem({ id: firstItem.id, filterKey });
  }

  const selectedId = urlId || defaultId;
  const select = (id: string): void => setParameters({ id });

  function selectNext(excludedIds: readonly string[]): void {
    const selectedIndex = items.findIndex((item) => item.id === selectedId);
    const candidates = [...items.slice(selectedIndex + 1), ...items.toReversed()];
    select(candidates.find((item) => !excludedIds.includes(item.id))?.id ?? '');
    setLastExcludedIds(excludedIds);
    setDefaultItem(null);
  }

  const isPending = query.isPending || (query.isFetching && firstItem !== undefined);
  return { selectedId, isPending, select, selectNext };
}
