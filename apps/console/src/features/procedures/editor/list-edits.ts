interface Identified {
  id: string;
}

export function createId(): string {
  return crypto.randomUUID();
}

export function updateItem<Item extends Identified>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function moveItem<Item extends Identified>(
  items: Item[],
  id: string,
  index: number,
): Item[] {
  const movedItem = items.find((item) => item.id === id);
  if (movedItem === undefined) return items;
  return items.filter((item) => item !== movedItem).toSpliced(index, 0, movedItem);
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Applies `edit` to the current list. Keep it referentially stable: memoized rows take it. */
export type EditList<Item> = (edit: (items: Item[]) => Item[]) => void;
