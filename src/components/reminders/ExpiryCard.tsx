// SEED
import type { LibraryDocument } from '../../types/library';

export function ExpiryCard(_: { document: LibraryDocument }) {
  return null;
}
