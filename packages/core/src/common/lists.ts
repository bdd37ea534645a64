// Cutting and grouping lists. `Map.groupBy` needs a newer Node than the oldest supported.
export function* slicesOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size);
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Gives a function from a key to its items, which may be none. */
export function lookupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = groupBy(items, keyOf);
  return (key: Key): Item[] => groups.get(key) ?? [];
}

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
