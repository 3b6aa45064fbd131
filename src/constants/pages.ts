import type { ImageRequest } from '../types/engine';
import type { PageRecipe } from '../types/page';

export const UNTOUCHED: PageRecipe = { crop: null, rotation: 0, filter: 'original' };

/** The long side of A4 at 200 dpi. */
export const PAGE_IMAGE: ImageRequest = { maxSide: 2339, quality: 0.82 };
export const THUMBNAIL: ImageRequest = { maxSide: 320, quality: 0.75 };
export const PREVIEW_SIDE = 1400;

/** A long document is proposed from its first few pages, and once more from a few more. */
export const PAGES_FOR_FIRST_PROPOSAL = 3;
export const PAGES_FOR_PROPOSAL = 8;
