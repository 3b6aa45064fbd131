import type { Folder, LibraryDocument, Person } from '../types/library';
import { idsOf } from '../utils/documentLists';
import { countOf } from '../utils/format';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

const UNDO_MS = 5000;

const moved = ({ length }: LibraryDocument[], place: string) =>
  length === 1 ? `Moved to ${place}` : `${countOf(length, 'document')} moved to ${place}`;

/** `onDone` runs once the change is stored. */
export function useDocumentActions(onDone?: () => void) {
  const services = useServices();
  const { attempt, notify } = useFeedback();

  return {
    moveToFolder: (documents: LibraryDocument[], folder: Folder) =>
      attempt(async () => {
        await services.documents.moveToFolder(idsOf(documents), folder.id);
        notify(moved(documents, folder.name));
        onDone?.();
      }),

    moveToDrawer: (documents: LibraryDocument[], person: Person) =>
      attempt(async () => {
        await services.documents.moveToDrawer(idsOf(documents), person.id);
        notify(moved(documents, `${person.displayName}’s drawer`));
        onDone?.();
      }),

    moveToBin: (documents: LibraryDocument[]) =>
      attempt(async () => {
        await services.bin.add(idsOf(documents));
        const undo = () => attempt(() => services.bin.restore(idsOf(documents)));
        notify(moved(documents, 'the Recycle Bin'), {
          action: { label: 'Undo', onPress: undo },
          durationMs: UNDO_MS,
        });
        onDone?.();
      }),
  };
}
