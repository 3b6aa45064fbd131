import type { Library, LibraryDocument } from '../types/library';
import type { ExportScope } from '../types/navigation';
import { isPresent, unique } from './collections';
import { countOf } from './format';

/** A selection keeps its order. Anything else goes by person, then folder, then name. */
export function documentsIn(library: Library, scope: ExportScope): LibraryDocument[] {
  if (scope.documentIds !== undefined) {
    return unique(scope.documentIds.split(','))
      .map(library.document)
      .filter(isPresent)
      .filter(({ status }) => status !== 'binned');
  }

  const { folder, person, vehicle } = library;
  const { compare } = new Intl.Collator('en', { numeric: true });
  const matches = (
    wanted: string | undefined,
    actual: string | null,
    find: (id: string) => { id: string } | undefined,
  ) => wanted === undefined || (find(wanted)?.id ?? wanted) === actual;
  return library.documents
    .filter(
      ({ folderId, personId, vehicleId }) =>
        matches(scope.folderId, folderId, folder) &&
        matches(scope.personId, personId, person) &&
        matches(scope.vehicleId, vehicleId, vehicle),
    )
    .sort(
      (a, b) =>
        compare(person(a.personId)?.displayName ?? '', person(b.personId)?.displayName ?? '') ||
        (folder(a.folderId)?.sortIndex ?? 0) - (folder(b.folderId)?.sortIndex ?? 0) ||
        compare(a.displayName, b.displayName),
    );
}

/** What the documents are called together, on screen and in a file's name. */
export function scopeTitle(
  library: Library,
  scope: ExportScope,
  documents: LibraryDocument[],
): string {
  if (scope.documentIds !== undefined) {
    const [only, second] = documents;
    return only && !second ? only.displayName : countOf(documents.length, 'document');
  }
  const vehicle = library.vehicle(scope.vehicleId);
  const names = [
    library.folder(scope.folderId)?.name,
    vehicle && (vehicle.label || vehicle.registrationNo),
    library.person(scope.personId)?.displayName,
  ];
  return names.filter(isPresent).join(' – ') || 'All documents';
}
