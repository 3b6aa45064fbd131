import { useNavigation } from '@react-navigation/native';

import { useLibrary } from '../../hooks/useLibrary';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { LibraryDocument } from '../../types/library';
import { dateOf, formatDate } from '../../utils/calendar';
import { sum } from '../../utils/collections';
import { countOf, formatBytes } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { PersonAvatar } from '../people/PersonAvatar';
import { folderLook } from './folderLook';

interface Props {
  document: LibraryDocument;
}

const describeFile = ({ pages, files, createdAt }: LibraryDocument) =>
  [
    pages.length > 0 && countOf(pages.length, 'page'),
    formatBytes(sum(files.map(({ byteSize }) => byteSize))),
    `Added ${formatDate(dateOf(createdAt))}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** Where a document is filed, each place a link, and the file that it came from. */
export function PlaceRows({ document }: Props) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const library = useLibrary();
  const person = library.person(document.personId);
  const folder = library.folder(document.folderId);
  const vehicle = library.vehicle(document.vehicleId);

  return (
    <RowGroup label="Filed under">
      {person && (
        <ListRow
          title={person.displayName}
          caption="Drawer"
          leading={<PersonAvatar person={person} />}
          onPress={() => navigation.navigate('Person', { personId: person.id })}
        />
      )}
      {folder && (
        <ListRow
          {...folderLook(folder.id)}
          title={folder.name}
          caption="Folder"
          onPress={() => openTab({ screen: 'Library', params: { folderId: folder.id } })}
        />
      )}
      {vehicle && (
        <ListRow
          icon="car"
          tone="cyan"
          title={vehicle.label || vehicle.registrationNo}
          caption="Vehicle"
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      )}
      <ListRow
        icon="document-attach"
        tone="neutral"
        title={document.originalFilename}
        caption={describeFile(document)}
      />
    </RowGroup>
  );
}
