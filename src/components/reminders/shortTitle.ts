import type { LibraryDocument } from '../../types/library';

/** Its type and year, for a row whose surroundings say whose it is. */
export function shortTitle(document: LibraryDocument): string {
  const { docType, year, displayName, useOriginalName, conflictOf } = document;
  const needsWholeName = !docType || useOriginalName || conflictOf;
  return needsWholeName ? displayName : [docType, year].filter(Boolean).join(' ');
}
