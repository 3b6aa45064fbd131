import type { Library, LibraryDocument } from '../../types/library';
import type { DocumentBody } from '../../types/records';
import type { Core } from '../core';

/** Refuses a document in a shut drawer in the same words as one that is gone. */
export function requireDocument(library: Library, documentId: string): LibraryDocument {
  const document = library.document(documentId);
  if (!document) throw new Error('This document is no longer in your library.');
  return document;
}

/** Changes all of the documents or none. */
export const changeDocuments = (
  { database, records, library }: Core,
  documentIds: string[],
  changes: Partial<DocumentBody>,
) =>
  database.write((transaction) => {
    for (const id of documentIds) {
      requireDocument(library.visible.getState(), id);
      records.update(transaction, 'document', id, changes);
    }
  });

export const createDocumentService = (core: Core) => ({
  moveToFolder: (documentIds: string[], folderId: string) =>
    changeDocuments(core, documentIds, { folderId }),

  moveToDrawer: (documentIds: string[], personId: string) =>
    changeDocuments(core, documentIds, { personId }),
});
