import { useEffect, useEffectEvent } from 'react';

import type { PagedListState } from '../../api/use-paged-list';
import { useUrlFilters } from '../../hooks/use-url-filters';

export interface Selection {
  /** Empty when nothing is selected. */
  selectedId: string;
  select: (id: string) => void;
  /** Selects the nearest item that is not among `finishedIds`, preferring a later one. */
  selectNext: (finishedIds: readonly string[]) => void;
}

/**
 * Keeps the selected item of `list` in the URL as `id`. The first item is selected by writing its
 * id there, so that a refresh that adds a newer item never swaps the one that is being read.
 */
export function useSelection({ items, query }: PagedListState<{ id: string }>): Selection {
  const [{ id: selectedId }, setParameters] = useUrlFilters({ id: '' });
  const select = (id: string): void => setParameters({ id });

  const defaultId = selectedId === '' && !query.isFetching ? items[0]?.id : undefined;
  const selectDefault = useEffectEvent(select);
  useEffect(() => {
    if (defaultId !== undefined) selectDefault(defaultId);
  }, [defaultId]);

  function selectNext(finishedIds: readonly string[]): void {
    const selectedIndex = items.findIndex((item) => item.id === selectedId);
    const candidates = [...items.slice(selectedIndex + 1), ...items.toReversed()];
    select(candidates.find((item) => !finishedIds.includes(item.id))?.id ?? '');
  }

  return { selectedId, select, selectNext };
}
