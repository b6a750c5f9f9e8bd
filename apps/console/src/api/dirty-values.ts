/** Returns the entries of `values` that the user edited, given the form's `dirtyFields`. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, boolean>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}
