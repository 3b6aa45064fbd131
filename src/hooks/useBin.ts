import type { LibraryDocument } from '../types/library';
import { idsOf } from '../utils/documentLists';
import { countOf } from '../utils/format';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

export const useBinContents = () => useStoreValue(useServices().bin.contents);

export function useBinActions() {
  const { bin, library } = useServices();
  const { attempt, confirm, notify } = useFeedback();

  function placeOf({ id, folderId }: LibraryDocument) {
    const { document, folder } = library.getState();
    return document(id)?.status === 'superseded' ? 'Old policies' : folder(folderId)?.name;
  }

  return {
    restore: (document: LibraryDocument) =>
      attempt(async () => {
        await bin.restore([document.id]);
        notify(`Restored to ${placeOf(document) ?? 'your library'}`);
      }),

    deleteForever: (documents: LibraryDocument[], onDeleted?: () => void) =>
      attempt(async () => {
        const what =
          documents.length === 1 ? 'this document' : countOf(documents.length, 'document');
        const agreed = await confirm({
          title: `Delete ${what} forever?`,
          message: 'The pages and their text are erased. This cannot be undone.',
          confirmLabel: 'Delete forever',
          destructive: true,
        });
        if (!agreed) return;
        await bin.deleteForever(idsOf(documents));
        onDeleted?.();
        notify('Deleted forever');
      }),
  };
}
