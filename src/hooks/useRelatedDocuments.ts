import { useMemo } from 'react';

import { compareEditions } from '../services/library/editions';
import type { LibraryDocument } from '../types/library';
import { isReceiptKind } from '../utils/documents';
import { useLibrary } from './useLibrary';

const paysFor = (receipt: LibraryDocument, policy: LibraryDocument) =>
  receipt.policyId === policy.id && isReceiptKind(receipt.kind);

/** A document's other years, a policy's receipts and a receipt's policy, each newest first. */
export function useRelatedDocuments(document: LibraryDocument) {
  const { documents } = useLibrary();

  return useMemo(() => {
    const find = (isRelated: (other: LibraryDocument) => boolean) =>
      documents
        .filter((other) => other.id !== document.id && isRelated(other))
        .sort((one, other) => compareEditions(other, one));
    const editions = find(({ seriesId }) => seriesId === document.seriesId);
    return {
      newer: editions.filter((other) => compareEditions(other, document) > 0),
      older: editions.filter((other) => compareEditions(other, document) <= 0),
      policies: find((other) => paysFor(document, other)),
      receipts: find((other) => paysFor(other, document)),
    };
  }, [document, documents]);
}
