import type { DraftPage } from '../types/draft';
import { type Paged, pageRefOf } from '../utils/documents';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';

/** A draft's page drawn by the engine, under its own recipe unless another is given. */
export function usePagePreview(
  draft: Paged,
  page: DraftPage,
  maxSide: number,
  recipe = page.recipe,
) {
  const { pages } = useServices();
  const source = pageRefOf(draft, page);
  return useLoaded(JSON.stringify([source, recipe, maxSide]), (signal) =>
    pages.preview(source, recipe, maxSide, signal),
  );
}
