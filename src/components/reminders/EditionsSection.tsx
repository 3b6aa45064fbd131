// SEED
import type { LibraryDocument } from '../../types/library';

export function EditionsSection(_: { document: LibraryDocument }) {
  return null;
}
