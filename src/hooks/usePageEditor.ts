import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Draft, DraftPage } from '../types/draft';
import type { PageFilter } from '../types/page';
import { countOf } from '../utils/format';
import { useFeedback } from './useFeedback';
import { useLeaveDraft } from './useLeaveDraft';
import { useServices } from './useServices';
import { useTask } from './useTask';

export type PageEditor = ReturnType<typeof usePageEditor>;

export function usePageEditor(draft: Draft, page: DraftPage) {
  const { capture, drafts } = useServices();
  const { attempt, confirm, notify } = useFeedback();
  const { discard } = useLeaveDraft(draft);
  const navigation = useNavigation();
  const trimming = useTask();
  const [appliesToAll, setAppliesToAll] = useState(false);

  const draftId = draft.id;
  const allIds = draft.pages.map(({ id }) => id);
  const pageIds = appliesToAll ? allIds : [page.id];

  useEffect(
    () => attempt(() => capture.presetOutlines(draftId, [page.id])),
    [attempt, capture, draftId, page.id],
  );

  const removePage = () =>
    attempt(async () => {
      const isSure = await confirm({
        title: `Delete page ${allIds.indexOf(page.id) + 1}?`,
        message: 'It will be left out of this document.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (isSure) await capture.remove(draftId, page.id);
    });

  return {
    appliesToAll,
    trimming,
    toggleAll: () => {
      setAppliesToAll(!appliesToAll);
      if (!appliesToAll) attempt(() => capture.setFilter(draftId, allIds, page.recipe.filter));
    },
    turn: () => attempt(() => capture.turn(draftId, pageIds)),
    reset: () => attempt(() => capture.reset(draftId, pageIds)),
    setFilter: (filter: PageFilter) => attempt(() => capture.setFilter(draftId, pageIds, filter)),
    move: (pageId: string, toIndex: number) =>
      attempt(() => capture.move(draftId, pageId, toIndex)),
    remove: allIds.length > 1 ? removePage : discard,
    crop: () => navigation.navigate('Crop', { draftId, pageId: page.id }),
    retake: () => navigation.navigate('Camera', { draftId, retakePageId: page.id }),
    trim: () =>
      trimming.run(async (options) => {
        const missed = await capture.trim(draftId, pageIds, options);
        if (missed > 0)
          notify(`No clear edges on ${countOf(missed, 'page')}. Use Crop to set them.`);
      }),
    finish: () => {
      navigation.navigate('Review', { draftId }, { pop: true });
      if (draft.stage === 'pages') attempt(() => drafts.setStage(draftId, 'review'));
    },
  };
}
