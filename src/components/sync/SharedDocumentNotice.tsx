// SEED
import type { LibraryDocument } from '../../types/library';

export function SharedDocumentNotice(_: { document: LibraryDocument }) {
  return null;
}
