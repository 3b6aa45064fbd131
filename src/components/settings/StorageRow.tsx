import { useMemo } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import { useHasShutDrawers } from '../../hooks/useLocks';
import { sum } from '../../utils/collections';
import { storedSizeOf } from '../../utils/documentLists';
import { formatBytes } from '../../utils/format';
import { ListRow } from '../common/ListRow';

export function StorageRow() {
  const { documents, binned } = useLibrary();
  const size = useMemo(() => sum([...documents, ...binned].map(storedSizeOf)), [documents, binned]);
  const hasShutDrawer = useHasShutDrawers();

  return (
    <ListRow
      title="Storage used"
      caption={hasShutDrawer ? 'Not counting locked drawers' : 'Originals and page pictures'}
      value={formatBytes(size)}
      icon="server"
      tone="neutral"
    />
  );
}
