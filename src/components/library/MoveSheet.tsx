import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { countOf } from '../../utils/format';
import { ChipRow } from '../common/ChipRow';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { folderLook } from '../documents/folderLook';
import { PersonAvatar } from '../people/PersonAvatar';

interface Props {
  documents: LibraryDocument[];
  onMoved: () => void;
  onClose: () => void;
}

const PLACES = [
  { value: 'folderId', label: 'To a folder' },
  { value: 'personId', label: 'To a drawer' },
] as const;

export function MoveSheet({ documents, onMoved, onClose }: Props) {
  const { folders, people } = useLibrary();
  const { moveToFolder, moveToDrawer } = useDocumentActions(onMoved);
  const [place, setPlace] = useState<'folderId' | 'personId'>('folderId');
  const noteFor = (id: string) =>
    documents.every((document) => document[place] === id) ? 'Here now' : undefined;

  return (
    <Sheet
      visible
      padded={false}
      title={`Move ${countOf(documents.length, 'document')}`}
      onClose={onClose}
    >
      {people.length > 0 && (
        <View style={styles.places}>
          <ChipRow wrap label="Where to" options={PLACES} value={place} onChange={setPlace} />
        </View>
      )}
      {place === 'folderId'
        ? folders.map((folder) => (
            <ListRow
              key={folder.id}
              {...folderLook(folder.id)}
              title={folder.name}
              value={noteFor(folder.id)}
              chevron={false}
              onPress={() => moveToFolder(documents, folder)}
            />
          ))
        : people.map((person) => (
            <ListRow
              key={person.id}
              leading={<PersonAvatar person={person} />}
              title={person.displayName}
              value={noteFor(person.id)}
              chevron={false}
              onPress={() => moveToDrawer(documents, person)}
            />
          ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  places: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
