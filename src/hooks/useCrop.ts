import { useState } from 'react';

import type { DraftPage } from '../types/draft';
import type { Point } from '../types/geometry';
import { moveCorner, turnPoint, UNCROPPED } from '../utils/cropping';
import { useFeedback } from './useFeedback';
import { useGoBack } from './useGoBack';
import { useServices } from './useServices';

/** A crop is stored before the page's turn, and shown after it. */
export function useCrop(draftId: string, { id: pageId, recipe, wordsId }: DraftPage) {
  const { capture } = useServices();
  const { attempt, notify } = useFeedback();
  const goBack = useGoBack();
  const [crop, setCrop] = useState(recipe.crop ?? UNCROPPED);

  return {
    corners: crop.map((corner) => turnPoint(corner, recipe.rotation)),
    moveCorner: (index: number, to: Point) =>
      setCrop((current) => moveCorner(current, index, turnPoint(to, -recipe.rotation))),
    keepWhole: () => setCrop(UNCROPPED),
    findEdges: () =>
      attempt(async () => {
        const found = await capture.findOutline(draftId, pageId);
        if (found) setCrop(found);
        else notify('No clear edges. Drag the corners to the page.');
      }),
    apply: () =>
      attempt(async () => {
        const chosen = crop === UNCROPPED ? null : crop;
        // Until a page is read, the engine would still crop it in its own way.
        if (!wordsId || JSON.stringify(chosen) !== JSON.stringify(recipe.crop))
          await capture.crop(draftId, pageId, chosen);
        goBack();
      }),
  };
}
