import { dilate } from '../morphology';
import { createPlane, type Plane } from '../plane';
import type { Scene } from '../scene';
import { maskOf, regionsOf } from './regions';

const WIDEST = 9;
/** Longer than any letter that the page's edge cuts through. */
const SHORTEST = 16;
const DEPTH = 0.12;

/** A mask of the thin strips of table that show beside a bowed edge or a card's round corner. */
export function findSlivers(scene: Scene): Plane {
  const { width, height, surface, ink } = scene;
  const dark = createPlane(scene);
  const markInward = (start: number, inward: number) => {
    const end = start + WIDEST * inward;
    const threshold = surface.light.values[end]! - DEPTH;
    for (
      let index = start;
      index !== end && surface.light.values[index]! - ink.values[index]! < threshold;
      index += inward
    ) {
      dark.values[index] = 1;
    }
  };
  if (Math.min(width, height) <= 2 * WIDEST) return dark;
  for (let x = 0; x < width; x++) {
    markInward(x, width);
    markInward((height - 1) * width + x, -width);
  }
  for (let y = 0; y < height; y++) {
    markInward(y * width, 1);
    markInward((y + 1) * width - 1, -1);
  }
  return dilate(
    maskOf(
      scene,
      regionsOf(dark).filter(({ border }) => border.length >= SHORTEST),
    ),
    1,
  );
}
