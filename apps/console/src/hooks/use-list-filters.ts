import { useUrlFilters } from './use-url-filters';

export interface FilterProps {
  value: string;
  onChange: (value: string) => void;
}

interface ListFilters<Name extends string> {
  filters: Record<Name, string>;
  /** Returns the props that connect a control to the filter `name`. */
  bindFilter: (name: Name) => FilterProps;
  isFiltered: boolean;
  clearFilters: () => void;
}

/** Keeps a list's filters in the URL. Changing one also clears the selection (`useSelection`). */
export function useListFilters<Name extends string>(
  defaults: Record<Name, string>,
): ListFilters<Name> {
  const [filters] = useUrlFilters(defaults);
  const [, setParameters] = useUrlFilters<string>({ ...defaults, id: '' });

  return {
    filters,
    bindFilter: (name) => ({
      value: filters[name],
      onChange: (value) => setParameters({ [name]: value, id: '' }),
    }),
    isFiltered: JSON.stringify(filters) !== JSON.stringify(defaults),
    clearFilters: () => setParameters({ ...defaults, id: '' }),
  };
}
