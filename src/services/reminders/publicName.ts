// What a document is called outside the app: on a lock screen, a widget or a calendar.
import { kindFacts } from '../../reading/catalogue';
import { singleSpaced } from '../../reading/letters';
import type { Library, LibraryDocument } from '../../types/library';

/** Anything with a digit in it could be an ID, policy or plate number. */
const firstWithoutDigits = (...texts: (string | undefined)[]) =>
  texts.map((text) => singleSpaced(text ?? '')).find((text) => text && !/\p{N}/u.test(text));

export const publicType = ({ docType, kind }: LibraryDocument) =>
  firstWithoutDigits(docType) ?? kindFacts(kind).label;

export const publicSubject = ({ vehicleId, personId }: LibraryDocument, library: Library) =>
  firstWithoutDigits(library.vehicle(vehicleId)?.label, library.person(personId)?.displayName);

export const publicName = (document: LibraryDocument, library: Library) =>
  [publicType(document), publicSubject(document, library)].filter(Boolean).join(' – ');
