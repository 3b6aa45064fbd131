import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** Everything captured and not filed yet, oldest first. */
export const useDrafts = () => useStoreValue(useServices().drafts.visible);

export const useDraft = (draftId: string) => useDrafts().find(({ id }) => id === draftId);
