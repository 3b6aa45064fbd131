import type { Draft } from '../types/draft';
import { useFeedback } from './useFeedback';
import { useLeaveDraft } from './useLeaveDraft';
import { useServices } from './useServices';

/** Takes a draft's twin out of the bin, in place of filing the draft. */
export function useRestoreInstead(draft: Draft) {
  const { bin } = useServices();
  const { attempt } = useFeedback();
  const { leaveFor } = useLeaveDraft(draft);

  return (documentId: string) =>
    attempt(async () => {
      await bin.restore([documentId]);
      await leaveFor(documentId);
    });
}
