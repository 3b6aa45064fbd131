import { useState } from 'react';

import { useFolderActions } from '../../hooks/useFolderActions';
import type { Folder } from '../../types/library';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { folderLook } from '../documents/folderLook';

interface Props {
  folder: Folder;
}

/** The button that renames or deletes a folder. A built-in one has none. */
export function FolderMenu({ folder }: Props) {
  const { rename, remove } = useFolderActions();
  const [open, setOpen] = useState(false);

  if (folder.builtIn) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${folder.name}`}
        color="secondary"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={folder.name}
        leading={<IconTile {...folderLook(folder.id)} />}
        actions={[
          { icon: 'pencil-outline', label: 'Rename', onPress: () => rename(folder) },
          {
            icon: 'trash-outline',
            label: 'Delete folder',
            hint: 'Its documents move to Other',
            destructive: true,
            onPress: () => remove(folder),
          },
        ]}
      />
    </>
  );
}
