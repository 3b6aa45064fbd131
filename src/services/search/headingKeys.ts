import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import { memoizeWith } from '../../utils/memoize';
import { searchKeyOf } from '../../utils/searchKey';

const keyOf = memoizeWith(
  (document: LibraryDocument, vehicle: { label?: string; plate?: string }) =>
    searchKeyOf(
      [
        document.generatedName,
        document.originalFilename,
        vehicle.label,
        vehicle.plate,
        ...document.fields.flatMap(({ kind, value }) => (kind.endsWith('_date') ? [] : value)),
        ...kindFacts(document.kind).aliases,
      ].join(' '),
    ),
);

/** The search key of a document's name and fields. */
export function headingKeyOf(document: LibraryDocument, library: Library): string {
  const vehicle = library.vehicle(document.vehicleId);
  return keyOf(document, { label: vehicle?.label, plate: vehicle?.registrationNo });
}
