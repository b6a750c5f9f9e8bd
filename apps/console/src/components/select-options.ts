export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

/** Returns one option for each entry of `labels`, in its order. */
export function buildOptions<Value extends string>(
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
