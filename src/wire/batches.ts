/** The longest run of leading items within a budget, and always the first one. */
export function takeWithin<Item>(
  items: readonly Item[],
  budget: number,
  costOf: (item: Item) => number,
): Item[] {
  let spent = 0;
  const end = items.findIndex((item, index) => (spent += costOf(item)) > budget && index > 0);
  return items.slice(0, end < 0 ? items.length : end);
}
