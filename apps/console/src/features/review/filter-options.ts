import type { SelectOption } from '../../components/fields';

/** Returns an option for no filter, labelled `anyLabel`, and one for each entry of `labels`. */
export function buildFilterOptions(
  anyLabel: string,
  labels: Record<string, string>,
): SelectOption[] {
  return [
    { value: '', label: anyLabel },
    ...Object.entries(labels).map(([value, label]) => ({ value, label })),
  ];
}
