/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a copy of `items` in descending order of an ISO timestamp. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, timestampMs: Date.parse(getTimestamp(item)) }))
    .sort((left, right) => right.timestampMs - left.timestampMs)
    .map(({ item }) => item);
}
