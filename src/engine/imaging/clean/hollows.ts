import type { Plane } from '../plane';

/** Each round carries a level around one more bend; a hand's shadow has few. */
const ROUNDS = 2;

/** Raises every dark patch that has no dark way out to the border, as water fills a hollow. */
export function fillHollows({ values, width, height }: Plane): Plane {
  const level = values.slice();
  for (let y = 1; y < height - 1; y++) level.fill(Infinity, y * width + 1, (y + 1) * width - 1);

  const drainRow = (first: number, direction: number) => {
    for (let index = first, left = width - 2; left > 0; index += direction, left--) {
      const outlet = Math.min(
        level[index]!,
        level[index - direction]!,
        level[index - direction * width]!,
      );
      level[index] = Math.max(values[index]!, outlet);
    }
  };
  for (let round = 0; round < ROUNDS; round++) {
    for (let y = 1; y < height - 1; y++) drainRow(y * width + 1, 1);
    for (let y = height - 2; y > 0; y--) drainRow((y + 1) * width - 2, -1);
  }
  return { values: level, width, height };
}
