export function weightedMedian<Item>(
  items: Item[],
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number,
): number | undefined {
  const samples = items.map((item) => ({ value: valueOf(item), weight: weightOf(item) }));
  let left = samples.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return samples.sort((a, b) => a.value - b.value).find(({ weight }) => (left -= weight) <= 0)
    ?.value;
}
