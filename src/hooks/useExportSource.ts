import { useMemo } from 'react';

import type { ExportScope } from '../types/navigation';
import { documentsIn, scopeTitle } from '../utils/exportScope';
import { useLibrary } from './useLibrary';

export type ExportSource = ReturnType<typeof useExportSource>;

/** The documents that an export covers, as they are now. */
export function useExportSource({ documentIds, folderId, personId, vehicleId }: ExportScope = {}) {
  const library = useLibrary();
  return useMemo(() => {
    // A link would spell out a key that has no value.
    const given = Object.entries({ documentIds, folderId, personId, vehicleId }).filter(
      ([, id]) => id !== undefined,
    );
    const scope: ExportScope = Object.fromEntries(given);
    const documents = documentsIn(library, scope);
    return {
      scope,
      documents,
      title: scopeTitle(library, scope, documents),
      pages: documents.flatMap(({ pages }) => pages),
    };
  }, [library, documentIds, folderId, personId, vehicleId]);
}
