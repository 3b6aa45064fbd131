import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Draft } from '../types/draft';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

type Onward =
  | { name: 'Document'; params: { documentId: string } }
  | { name: 'Review'; params: { draftId: string } };

/** The ways out of a draft. Each closes all of its screens, so that Back never returns to one. */
export function useLeaveDraft(draft: Draft) {
  const { drafts, library } = useServices();
  const { attempt, confirm, notify } = useFeedback();
  const navigation = useNavigation();
  const isEdit = draft.purpose.type === 'edit';

  function leave(onward?: Onward) {
    navigation.dispatch((state) => {
      const others = state.routes.filter(
        ({ params = {} }) => !('draftId' in params && params.draftId === draft.id),
      );
      const routes = onward ? [...others, onward] : others;
      return CommonActions.reset({ index: routes.length - 1, routes } as typeof state);
    });
  }

  function leaveSaved(documentId: string) {
    const saved = library.getState().document(documentId);
    const isFromPile = draft.stage === 'inbox';
    const next = drafts.visible.getState().find(({ stage }) => stage === 'inbox');

    if (!saved) notify('Saved in a locked drawer');
    else if (isFromPile) notify(`Saved as ${saved.displayName}`);

    if (isFromPile) leave(next && { name: 'Review', params: { draftId: next.id } });
    else leave(saved && !isEdit ? { name: 'Document', params: { documentId } } : undefined);
  }

  const discard = () =>
    attempt(async () => {
      const isSure = await confirm({
        title: isEdit ? 'Discard these changes?' : 'Discard this document?',
        message: isEdit
          ? 'The saved document stays as it is.'
          : 'It has not been filed, so it will not go to the Recycle Bin.',
        confirmLabel: 'Discard',
        destructive: true,
      });
      if (!isSure) return;
      await drafts.discard([draft.id]);
      leave();
    });

  /** For a duplicate: drops the draft and shows the copy that is already there. */
  const leaveFor = async (documentId: string) => {
    await drafts.discard([draft.id]);
    leave({ name: 'Document', params: { documentId } });
  };

  return { leaveSaved, leaveFor, discard };
}
