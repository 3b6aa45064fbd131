import type { Library, LibraryDocument, Merged } from '../../types/library';
import type { LiveRecord, RecordBodies, RecordType, StoredRecord } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { type DrawerLocks, viewFolders, viewPeople, viewVehicles } from './household';
import { spreadLocks } from './spreadLocks';
import { viewDocuments } from './viewDocuments';

function finder<Item extends { id: string } & Partial<Merged>>(items: Item[]) {
  const byId = new Map<string | null | undefined, Item>();
  for (const item of items) {
    byId.set(item.id, item);
    item.recordIds?.forEach((id) => byId.set(id, item));
  }
  return (id: string | null | undefined) => byId.get(id);
}

const shelve = (documents: LibraryDocument[]) => ({
  documents: documents.filter(({ status }) => status !== 'binned'),
  binned: documents.filter(({ status }) => status === 'binned'),
  document: finder(documents),
});

/** The whole library that a set of records describes, locked drawers included. */
export function viewLibrary(
  records: Iterable<StoredRecord>,
  memberId: string,
  deviceLocks: DrawerLocks,
): Library {
  const byType: Map<string, LiveRecord<unknown>[]> = groupBy(records, ({ type, body }) =>
    body ? type : 'deleted',
  );
  const live = <Type extends RecordType>(type: Type) =>
    (byType.get(type) ?? []) as LiveRecord<RecordBodies[Type]>[];

  const aliases = live('alias').flatMap(({ body, conflictOf }) => (conflictOf ? [] : body));
  const locks = spreadLocks(deviceLocks, aliases);
  const people = viewPeople(live('person'), aliases, live('document'), locks);
  const person = finder(people);
  const folders = viewFolders(live('folder'), aliases);
  const vehicles = viewVehicles(live('vehicle'), aliases, person);
  const finders = { person, folder: finder(folders), vehicle: finder(vehicles) };
  const documents = viewDocuments(live('document'), { ...finders, memberId, locks });

  return { people, folders, vehicles, ...finders, ...shelve(documents) };
}

/** The visibility gate: the library without the papers of anyone whose drawer is shut. */
export function withoutConcealed(library: Library): Library {
  const all = [...library.documents, ...library.binned];
  const shown = all.filter(({ concealed }) => !concealed);
  if (shown.length === all.length) return library;

  // A vehicle that only hidden papers mention would give their plate away.
  const mentioned = new Set(all.map(({ vehicleId }) => vehicleId));
  const mentionedOpenly = new Set(shown.map(({ vehicleId }) => vehicleId));
  const vehicles = library.vehicles.filter(
    ({ id }) => mentionedOpenly.has(id) || !mentioned.has(id),
  );
  return { ...library, vehicles, vehicle: finder(vehicles), ...shelve(shown) };
}
