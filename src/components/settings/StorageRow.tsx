import { useMemo } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import { sum } from '../../utils/collections';
import { storedSizeOf } from '../../utils/documentLists';
import { formatBytes } from '../../utils/format';
import { ListRow } from '../common/ListRow';

export function StorageRow() {
  const { documents, binned, people } = useLibrary();
  const size = useMemo(() => sum([...documents, ...binned].map(storedSizeOf)), [documents, binned]);
  const hasShutDrawer = people.some(({ concealed }) => concealed);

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
