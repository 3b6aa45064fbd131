import { useDebouncedCallback } from 'use-debounce';

import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditDocument } from '../../hooks/useEditDocument';
import { DOUBLE_TAP_MS } from '../../hooks/useJustAppeared';
import type { LibraryDocument } from '../../types/library';
import { IconButton } from '../common/IconButton';

interface Props {
  document: LibraryDocument;
  onDeleted?: () => void;
}

/** What only the member who added a document may do with it. */
export function OwnerButtons({ document, onDeleted }: Props) {
  const edit = useEditDocument();
  const { moveToBin } = useDocumentActions(onDeleted);
  // Beside a list the next document takes this one's place, and a double click would delete it too.
  const handleDelete = useDebouncedCallback(() => moveToBin([document]), DOUBLE_TAP_MS, {
    leading: true,
    trailing: false,
  });

  if (!document.editable) return null;
  return (
    <>
      <IconButton icon="create-outline" label="Edit" onPress={() => edit(document.id)} />
      <IconButton icon="trash-outline" label="Delete" color="danger" onPress={handleDelete} />
    </>
  );
}
