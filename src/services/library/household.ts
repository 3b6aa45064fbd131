import { BUILT_IN_FOLDER_NAMES } from '../../constants/folders';
import { nameWords } from '../../reading/personNames';
import { formatPlate, plateKey } from '../../reading/plates';
import { BUILT_IN_FOLDER_KINDS } from '../../types/kind';
import type { Folder, Person, Vehicle } from '../../types/library';
import type {
  AliasBody,
  DocumentBody,
  FolderBody,
  LiveRecord,
  PersonBody,
  VehicleBody,
} from '../../types/records';
import { groupBy, unique } from '../../utils/collections';
import { fieldValue } from '../../utils/documents';
import { mergeRecords } from './mergeRecords';

/** Which drawers have a lock on this device, and which of them are open for now. */
export interface DrawerLocks {
  locked: ReadonlySet<string>;
  revealed: ReadonlySet<string>;
}

/** Equal for two spellings that differ only in case, titles or word order. */
export const personKey = (name: string) =>
  [...nameWords(name), ...(name.match(/\d+/g) ?? [])].sort().join(' ');

export const folderKey = (name: string) => name.normalize('NFKC').trim().toLowerCase();

export function lockStateOf(personIds: string[], locks: DrawerLocks) {
  const lockedIds = personIds.filter((id) => locks.locked.has(id));
  const concealed = lockedIds.some((id) => !locks.revealed.has(id));
  return { locked: lockedIds.length > 0, concealed };
}

/** A name counts as a person's variant for as long as a paper that prints it is filed under them. */
export function viewPeople(
  records: LiveRecord<PersonBody>[],
  aliases: AliasBody[],
  documents: LiveRecord<DocumentBody>[],
  locks: DrawerLocks,
): Person[] {
  const byHolder = groupBy(documents, ({ body }) => body.personId);
  const printedNames = (personId: string) =>
    (byHolder.get(personId) ?? []).flatMap(({ body }) => fieldValue(body, 'name') ?? []);

  return mergeRecords(records, aliases, ({ displayName }) => personKey(displayName)).map(
    ({ id, recordIds, body, bodies }) => ({
      ...body,
      ...lockStateOf(recordIds, locks),
      id,
      recordIds,
      nameVariants: unique([
        ...bodies.flatMap((each) => [each.displayName, ...each.nameVariants]),
        ...recordIds.flatMap(printedNames),
      ]),
    }),
  );
}

export function viewFolders(records: LiveRecord<FolderBody>[], aliases: AliasBody[]): Folder[] {
  const builtIn = BUILT_IN_FOLDER_KINDS.map((kind) => ({
    id: kind,
    recordIds: [kind],
    name: BUILT_IN_FOLDER_NAMES[kind],
    builtIn: true,
    kind,
  }));
  const custom = mergeRecords(records, aliases, ({ name }) => folderKey(name)).map(
    ({ id, recordIds, body }) => ({
      id,
      recordIds,
      name: body.name,
      builtIn: false,
      kind: 'custom' as const,
    }),
  );
  return [...builtIn, ...custom].map((folder, sortIndex) => ({ ...folder, sortIndex }));
}

export function viewVehicles(
  records: LiveRecord<VehicleBody>[],
  aliases: AliasBody[],
  personOf: (id: string | null) => Person | undefined,
): Vehicle[] {
  return mergeRecords(records, aliases, ({ registrationNo }) => plateKey(registrationNo)).map(
    ({ id, recordIds, body }) => ({
      ...body,
      id,
      recordIds,
      label: body.label || formatPlate(plateKey(body.registrationNo)),
      personId: personOf(body.personId)?.id ?? null,
    }),
  );
}
