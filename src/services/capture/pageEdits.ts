import { UNTOUCHED } from '../../constants/pages';
import type { DraftPage } from '../../types/draft';
import type { Quad, QuarterTurn } from '../../types/geometry';
import type { Framing, PageFilter } from '../../types/page';

/** The words are read again, since their boxes belong to the old framing. */
const reframed = (page: DraftPage, framing: Partial<Framing>): DraftPage => ({
  ...page,
  recipe: { ...page.recipe, ...framing },
  framedByUser: true,
  wordsId: null,
  rendering: null,
});

export const cropped = (page: DraftPage, crop: Quad | null) => reframed(page, { crop });

export const turned = (page: DraftPage) =>
  reframed(page, { rotation: ((page.recipe.rotation + 90) % 360) as QuarterTurn });

export const filtered = (page: DraftPage, filter: PageFilter): DraftPage =>
  page.recipe.filter === filter
    ? page
    : { ...page, recipe: { ...page.recipe, filter }, rendering: null };

/** As it came in, for the engine to frame afresh. */
export const reset = (page: DraftPage): DraftPage => ({
  ...reframed(page, {}),
  recipe: UNTOUCHED,
  framedByUser: false,
});

/** Nobody has framed it yet: neither the user, nor the engine by reading it. */
export const isUnframed = (page: DraftPage) =>
  !page.framedByUser && !page.wordsId && !page.recipe.crop;

export function moved(pages: DraftPage[], pageId: string, toIndex: number): DraftPage[] {
  const others = pages.filter(({ id }) => id !== pageId);
  const at = Math.max(0, toIndex);
  return [...others.slice(0, at), ...pages.filter(({ id }) => id === pageId), ...others.slice(at)];
}
