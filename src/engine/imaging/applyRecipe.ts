import type { PageRecipe } from '../../types/page';
import { framedSize, framedToSource } from './framing';
import { project } from './homography';
import { createPixels, fitWithin, type Pixels } from './pixels';

export function applyRecipe(source: Pixels, recipe: PageRecipe, maxSide: number): Pixels {
  const page = createPixels(fitWithin(framedSize(source, recipe), maxSide));
  const transform = framedToSource(recipe);
  const from = new Uint32Array(source.data.buffer, source.data.byteOffset, source.data.length / 4);
  const to = new Uint32Array(page.data.buffer);
  for (let y = 0; y < page.height; y++) {
    for (let x = 0; x < page.width; x++) {
      const at = project(transform, { x: (x + 0.5) / page.width, y: (y + 0.5) / page.height });
      const index =
        Math.floor(at.y * source.height) * source.width + Math.floor(at.x * source.width);
      to[y * page.width + x] = from[index] ?? 0;
    }
  }
  return page;
}
