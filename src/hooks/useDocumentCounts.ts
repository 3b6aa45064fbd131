import { useMemo } from 'react';

import { groupBy } from '../utils/collections';
import { filterDocuments } from '../utils/documentLists';
import { useLibrary } from './useLibrary';

/** How many current documents a folder, or a drawer, shows when it is opened. */
export function useDocumentCounts(link: 'folderId' | 'personId') {
  const { documents } = useLibrary();
  const groups = useMemo(
    () => groupBy(filterDocuments(documents), (document) => document[link]),
    [documents, link],
  );
  return (id: string) => groups.get(id)?.length ?? 0;
}
