export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return range(Math.ceil(items.length / size)).map((index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export const range = (length: number) => Array.from({ length }, (_, index) => index);

export const unique = <Item>(items: Iterable<Item>) => [...new Set(items)];

export const isPresent = <Item>(item: Item | null | undefined): item is Item =>
  item !== null && item !== undefined;

export const sum = (numbers: readonly number[]) => numbers.reduce((total, each) => total + each, 0);
