import { fromByteArray } from 'base64-js';

import { pageTextSchema } from '../../database/schemas/page';
import type { MediaStore } from '../../platform/MediaStore';
import type { PageRef } from '../../types/engine';
import type { PageRecipe, PageText } from '../../types/page';
import { bytesToJson } from '../../utils/bytes';
import type { Core } from '../core';

const PREVIEW_QUALITY = 0.8;

export const readPageText = async (media: MediaStore, wordsId: string): Promise<PageText> =>
  pageTextSchema.parse(bytesToJson(await media.get(wordsId)));

/** Pictures and words of single pages, for the screens. */
export function createPageService({ media, engine }: Core) {
  return {
    openImage: (mediaId: string) => media.open(mediaId),

    /** A page under any recipe, drawn now and not stored. */
    async preview(page: PageRef, recipe: PageRecipe, maxSide: number, signal: AbortSignal) {
      const requests = [{ maxSide, quality: PREVIEW_QUALITY }];
      const [image] = await engine.run('renderPage', { page, recipe, requests }, { signal });
      if (!image) throw new Error('This page could not be drawn.');
      const { bytes, ...size } = image;
      return { ...size, uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` };
    },
  };
}
