import { useMemo } from 'react';

import { filterDocuments, type LibraryFilter, sortDocuments } from '../utils/documentLists';
import { useLibrary } from './useLibrary';
import { useSettings } from './useSettings';

/** The documents that pass a filter, in the order that the user last chose. */
export function useShelf({ folderId, personId, vehicleId, shelf }: LibraryFilter) {
  const { documents } = useLibrary();
  const { librarySort } = useSettings();
  return useMemo(
    () =>
      sortDocuments(
        filterDocuments(documents, { folderId, personId, vehicleId, shelf }),
        librarySort,
      ),
    [documents, librarySort, folderId, personId, vehicleId, shelf],
  );
}
