import { useSearchParams } from 'react-router';

/** Keeps filters in the query string. A filter at its default value is left out of the URL. */
export function useUrlFilters<Name extends string>(
  defaults: Record<Name, string>,
): [Record<Name, string>, (changes: Partial<Record<Name, string>>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const names = Object.keys(defaults) as Name[];

  const filters = { ...defaults };
  for (const name of names) filters[name] = searchParams.get(name) ?? defaults[name];

  function setFilters(changes: Partial<Record<Name, string>>): void {
    // `searchParams` is stale in a debounced callback and after another change in the same tick.
    const nextParams = new URLSearchParams(window.location.search);
    for (const name of names) {
      const value = changes[name];
      if (value === defaults[name]) nextParams.delete(name);
      else if (value !== undefined) nextParams.set(name, value);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [filters, setFilters];
}
