import { useState } from 'react';

import type { Quad, Size } from '../types/geometry';
import type { StackParams } from '../types/navigation';
import { purposeOf } from '../utils/drafts';
import { useDraft } from './useDrafts';
import { useServices } from './useServices';
import { useTask } from './useTask';

export function useScanner({ draftId, retakePageId, ...target }: StackParams['Camera']) {
  const { capture, Viewfinder } = useServices();
  const draft = useDraft(draftId);
  const { run, busy, error } = useTask();
  const [live, setLive] = useState<{ outline: Quad | null; frame: Size }>();
  const [retakenId, setRetakenId] = useState(retakePageId);
  const [lastShotId, setLastShotId] = useState<string>();
  const [unstored, setUnstored] = useState<Uint8Array>();

  const keep = (shot: Promise<Uint8Array>) =>
    run(async ({ signal }) => {
      const jpeg = await shot;
      setUnstored(jpeg);
      const pageId = await capture.addShot(draftId, purposeOf(target), jpeg, retakenId);
      setUnstored(undefined);
      setRetakenId(undefined);
      setLastShotId(pageId);
      await capture.presetOutlines(draftId, [pageId], signal);
    });

  return {
    Viewfinder,
    draft,
    live,
    busy,
    error,
    keep,
    lastShot: draft?.pages.find(({ id }) => id === lastShotId),
    /** The page that the next shot replaces, counted from 1, or 0. */
    retakenNumber: (draft?.pages.findIndex(({ id }) => id === retakenId) ?? -1) + 1,
    retakeLast: () => setRetakenId(lastShotId),
    retryStoring: unstored && (() => keep(Promise.resolve(unstored))),
    followFrame: async (jpeg: Uint8Array, frame: Size) =>
      setLive({ outline: await capture.outlineOfFrame(jpeg), frame }),
  };
}
