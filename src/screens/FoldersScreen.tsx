import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { NewItemButton } from '../components/common/NewItemButton';
import { Screen } from '../components/common/Screen';
import { folderLook } from '../components/documents/folderLook';
import { FolderMenu } from '../components/folders/FolderMenu';
import { useDocumentCounts } from '../hooks/useDocumentCounts';
import { useFolderActions } from '../hooks/useFolderActions';
import { useLibrary } from '../hooks/useLibrary';
import { useOpenTab } from '../hooks/useOpenTab';
import type { Folder } from '../types/library';
import { countOf } from '../utils/format';

export function FoldersScreen() {
  const openTab = useOpenTab();
  const { folders } = useLibrary();
  const countIn = useDocumentCounts('folderId');
  const { add } = useFolderActions();
  const own = folders.filter(({ builtIn }) => !builtIn);

  const renderRow = (folder: Folder) => (
    <ListRow
      key={folder.id}
      {...folderLook(folder.id)}
      title={folder.name}
      caption={countOf(countIn(folder.id), 'document')}
      onPress={() => openTab({ screen: 'Library', params: { folderId: folder.id } })}
      trailing={!folder.builtIn && <FolderMenu folder={folder} />}
    />
  );

  return (
    <Screen title="Folders" actions={<NewItemButton label="New folder" onPress={add} />}>
      {own.length > 0 && <RowGroup label="Your folders">{own.map(renderRow)}</RowGroup>}
      <RowGroup label="Built in" footnote="New documents are sorted into these by what they are.">
        {folders.filter(({ builtIn }) => builtIn).map(renderRow)}
      </RowGroup>
    </Screen>
  );
}
