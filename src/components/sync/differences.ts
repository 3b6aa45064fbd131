import type { Library, LibraryDocument } from '../../types/library';
import { unique } from '../../utils/collections';
import { countOf } from '../../utils/format';
import { shownFields } from '../documents/shownFields';

function factsOf(document: LibraryDocument, library: Library) {
  return new Map<string, string | undefined>([
    ['Type', document.docType],
    ['Detail', document.detail],
    ['Issuer', document.issuer],
    ['Year', document.year?.toString()],
    ['Person', library.person(document.personId)?.displayName],
    ['Folder', library.folder(document.folderId)?.name],
    ['Vehicle', library.vehicle(document.vehicleId)?.label],
    ['Original file name', document.useOriginalName ? 'Used' : 'Not used'],
    ['In the Recycle Bin', document.binnedAt === null ? 'No' : 'Yes'],
    ...shownFields(document).map(({ label, value }) => [label, value] as const),
  ]);
}

const picturesOf = ({ pages }: LibraryDocument) =>
  pages.map(({ rendering }) => rendering.imageId).join();

/** What one version says, wherever the other says something else. */
export function differencesOf(version: LibraryDocument, other: LibraryDocument, library: Library) {
  const [own, others] = [factsOf(version, library), factsOf(other, library)];
  const facts = unique([...own.keys(), ...others.keys()])
    .filter((label) => own.get(label) !== others.get(label))
    .map((label) => ({ label, value: own.get(label) || 'None' }));
  if (picturesOf(version) === picturesOf(other)) return facts;
  const value = `${countOf(version.pages.length, 'page')}, edited differently`;
  return [...facts, { label: 'Pages', value }];
}
