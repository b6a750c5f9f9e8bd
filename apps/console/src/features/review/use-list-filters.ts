import { useUrlFilters } from '../../hooks/use-url-filters';

interface ListFilters<Name extends string> {
  filters: Record<Name, string>;
  setFilters: (changes: Partial<Record<Name, string>>) => void;
  isFiltered: boolean;
  clearFilters: () => void;
}

/** Keeps a list's filters in the URL. Changing one also clears the selection (`useSelection`). */
export function useListFilters<Name extends string>(
  defaults: Record<Name, string>,
): ListFilters<Name> {
  const [filters] = useUrlFilters(defaults);
  const [, setParameters] = useUrlFilters<string>({ ...defaults, id: '' });
  const setFilters: ListFilters<Name>['setFilters'] = (changes) =>
    setParameters({ ...changes, id: '' });

  return {
    filters,
    setFilters,
    isFiltered: JSON.stringify(filters) !== JSON.stringify(defaults),
    clearFilters: () => setFilters(defaults),
  };
}
