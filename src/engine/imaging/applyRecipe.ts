import type { PageFilter, PageRecipe } from '../../types/page';
import { cleanPage } from './clean/cleanPage';
import { framedSize, framedToSource } from './framing';
import { fitWithin, luma, type Pixels } from './pixels';
import { warp } from './warp';

/** Each changes the page in place. */
const FILTERS: Record<Exclude<PageFilter, 'original'>, (page: Pixels) => void> = {
  grey: removeColour,
  bw: cleanPage,
};

/** Draws the page that a recipe describes, at most `maxSide` long. The source is left as it is. */
export function applyRecipe(source: Pixels, recipe: PageRecipe, maxSide: number): Pixels {
  const size = fitWithin(framedSize(source, recipe), maxSide);
  const movesNothing =
    !recipe.crop &&
    !recipe.rotation &&
    size.width === source.width &&
    size.height === source.height;
  const page = movesNothing
    ? { ...size, data: source.data.slice() }
    : warp(source, framedToSource(recipe), size);
  if (recipe.filter !== 'original') FILTERS[recipe.filter](page);
  return page;
}

function removeColour({ data }: Pixels): void {
  for (let at = 0; at < data.length; at += 4) {
    data[at] = data[at + 1] = data[at + 2] = luma(data[at]!, data[at + 1]!, data[at + 2]!);
  }
}
