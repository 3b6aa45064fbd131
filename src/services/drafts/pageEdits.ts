import type { Draft, DraftPage } from '../../types/draft';
import type { Framing, PageFilter } from '../../types/page';
import { needsPassword } from '../../utils/documents';

/** The words are read again, since their boxes belong to the old framing. */
export const reframed = (page: DraftPage, { crop, rotation }: Framing): DraftPage => ({
  ...page,
  recipe: { ...page.recipe, crop, rotation },
  framedByUser: true,
  wordsId: null,
  rendering: null,
});

export const filtered = (page: DraftPage, filter: PageFilter): DraftPage =>
  page.recipe.filter === filter
    ? page
    : { ...page, recipe: { ...page.recipe, filter }, rendering: null };

/** A file whose last page is removed goes with it. */
export function withPages(draft: Draft, pages: DraftPage[]): Draft {
  const used = new Set(pages.map(({ fileId }) => fileId));
  const files = draft.files.filter((file) => used.has(file.mediaId) || needsPassword(file));
  return { ...draft, files, pages };
}
