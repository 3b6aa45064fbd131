import { kindFacts } from '../../reading/catalogue';
import { singleSpaced } from '../../reading/letters';
import type { Library, LibraryDocument } from '../../types/library';

const firstWithoutDigits = (...texts: (string | undefined)[]) =>
  texts.map((text) => singleSpaced(text ?? '')).find((text) => text && !/\p{N}/u.test(text));

export const publicType = ({ docType, kind }: LibraryDocument) =>
  firstWithoutDigits(docType) ?? kindFacts(kind).label;

/**
 * What a document is called outside the app: on a lock screen, a widget or a calendar. Anything
 * with a digit in it could be an ID, policy or plate number, and is left out.
 */
export function publicName(document: LibraryDocument, library: Library): string {
  const type = publicType(document);
  const subject = firstWithoutDigits(
    library.vehicle(document.vehicleId)?.label,
    library.person(document.personId)?.displayName,
  );
  return subject ? `${type} – ${subject}` : type;
}
