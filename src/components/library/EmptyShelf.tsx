import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLibrary } from '../../hooks/useLibrary';
import type { LibraryFilter } from '../../utils/documentLists';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { folderLook } from '../documents/folderLook';
import { DrawerLock } from '../locks/DrawerLock';

interface Props {
  filter: LibraryFilter;
  onClear: () => void;
}

/** Why the Library shows nothing, and what to do next. */
export function EmptyShelf({ filter, onClear }: Props) {
  const captureSheet = useCaptureSheet();
  const person = useLibrary().person(filter.personId);
  const { shelf, ...target } = filter;
  const isFiltered = Object.values(filter).some(Boolean);
  const clear = isFiltered && (
    <Button label="Show all documents" variant="text" onPress={onClear} />
  );

  if (person?.concealed) return <DrawerLock person={person} />;
  if (shelf) {
    return (
      <EmptyState
        icon="archive-outline"
        title="No old policies"
        message="When you renew a policy or any other document, the old copy is kept here."
      >
        {clear}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...(target.folderId ? folderLook(target.folderId) : { icon: 'documents-outline' })}
      title={isFiltered ? 'Nothing filed here yet' : 'No documents yet'}
      message="Scan a paper or choose a file. You check its name before it is saved."
      action={{
        label: 'Scan or choose a file',
        icon: 'scan',
        onPress: () => captureSheet.open(target),
      }}
    >
      {clear}
    </EmptyState>
  );
}
