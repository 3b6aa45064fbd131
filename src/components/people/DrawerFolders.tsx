import { useMemo } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import type { LibraryDocument } from '../../types/library';
import { groupBy } from '../../utils/collections';
import { ChipRow } from '../common/ChipRow';
import { folderLook } from '../documents/folderLook';

interface Props {
  documents: LibraryDocument[];
  /** `undefined` shows the whole drawer. */
  folderId: string | undefined;
  onChange: (folderId: string | undefined) => void;
}

/** Narrows a drawer to one of the folders that it uses. */
export function DrawerFolders({ documents, folderId, onChange }: Props) {
  const { folders } = useLibrary();
  const byFolder = useMemo(() => groupBy(documents, (each) => each.folderId), [documents]);
  const used = folders.flatMap(({ id, name }) => {
    const count = byFolder.get(id)?.length;
    return count ? { value: id, label: `${name} · ${count}`, icon: folderLook(id).icon } : [];
  });

  return (
    <ChipRow
      label="Folder"
      options={[{ value: undefined, label: 'All' }, ...used]}
      value={folderId}
      onChange={onChange}
    />
  );
}
