import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import { memoize } from '../../utils/memoize';
import { searchKeyOf } from '../../utils/searchKey';

function headingOf(document: LibraryDocument, library: Library): string {
  const vehicle = library.vehicle(document.vehicleId);
  return [
    document.generatedName,
    document.originalFilename,
    vehicle?.label,
    vehicle?.registrationNo,
    ...document.fields.flatMap(({ kind, value }) => (kind.endsWith('_date') ? [] : value)),
    ...kindFacts(document.kind).aliases,
  ].join(' ');
}

/** Search keys for each document's name and fields. Only a heading that changed is keyed again. */
export function createHeadingKeys() {
  const known = new Map<string, { heading: string; key: string }>();

  return memoize((library: Library) =>
    memoize((document: LibraryDocument) => {
      const heading = headingOf(document, library);
      const former = known.get(document.id);
      const key = former?.heading === heading ? former.key : searchKeyOf(heading);
      known.set(document.id, { heading, key });
      return key;
    }),
  );
}
