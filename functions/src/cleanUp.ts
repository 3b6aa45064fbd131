import { range, sum } from '../../src/utils/collections';
import { fileCost, recordCost } from '../../src/wire/limits';
import type { Call } from './Handler';
import { dropInvites, requireMember } from './membership';
import { type FileRow, LIBRARIES, libraryPaths, type RecordRow } from './store/layout';
import { type Collection, type Filter, getOne, type Ref, type Store } from './store/Store';

const ROWS_PER_STEP = 200;

type Condition<Row> = Omit<Filter<Row>, 'limit'>;

interface Removal<Row> {
  collection: Collection<Row>;
  condition: Condition<Row>;
  refsOf: (row: Row) => Ref<unknown>[];
  costOf: (row: Row) => number;
}

/** In steps that each give their bytes back to the allowance, so it is safe to cut short. */
async function removeAll<Row>(store: Store, libraryId: string, removal: Removal<Row>) {
  const { collection, condition, refsOf, costOf } = removal;
  const ref = LIBRARIES.ref(libraryId);

  while ((await store.find(collection, { ...condition, limit: 1 })).length > 0) {
    await store.transact(async (transaction) => {
      const library = await getOne(transaction, ref);
      const rows = await transaction.find(collection, { ...condition, limit: ROWS_PER_STEP });
      rows.flatMap(refsOf).forEach((each) => transaction.delete(each));
      if (!library) return;
      transaction.set(ref, { ...library, usedBytes: library.usedBytes - sum(rows.map(costOf)) });
    });
  }
}

function removeFiles(store: Store, libraryId: string, condition: Condition<FileRow>) {
  const { files, file, chunk } = libraryPaths(libraryId);
  return removeAll(store, libraryId, {
    collection: files,
    condition,
    refsOf: (row) => [file(row), ...range(row.nextIndex).map((index) => chunk(row, index))],
    costOf: ({ byteSize }) => fileCost(byteSize),
  });
}

function removeRecords(store: Store, libraryId: string, condition: Condition<RecordRow>) {
  const { records } = libraryPaths(libraryId);
  return removeAll(store, libraryId, {
    collection: records,
    condition,
    refsOf: ({ id }) => [records.ref(id)],
    costOf: ({ version }) => recordCost(version),
  });
}

async function removeBelongings(store: Store, libraryId: string, ownerIds: string[]) {
  for (const value of ownerIds) {
    const owned = { field: 'ownerId', is: '==', value } as const;
    await removeRecords(store, libraryId, owned);
    await removeFiles(store, libraryId, owned);
  }
}

export const sweepUnusedFiles = (libraryId: string, { store, now }: Call) =>
  removeFiles(store, libraryId, { field: 'sweepAt', is: '<=', value: now });

export async function clearDeparted(store: Store, libraryId: string, clearedIds: string[]) {
  if (clearedIds.length === 0) return;
  await removeBelongings(store, libraryId, clearedIds);
  await store.transact(async (transaction) => {
    const library = await getOne(transaction, LIBRARIES.ref(libraryId));
    if (!library) return;
    const departedIds = library.departedIds.filter((id) => !clearedIds.includes(id));
    transaction.set(LIBRARIES.ref(libraryId), { ...library, departedIds });
  });
}

/** Shuts every other device out first, so that nothing is added behind the deletion. */
export async function destroyLibrary(store: Store, libraryId: string, deviceId: string) {
  const ref = LIBRARIES.ref(libraryId);
  const ownerIds = await store.transact(async (transaction) => {
    const { library, device } = await requireMember(transaction, libraryId, deviceId);
    const invites = dropInvites(transaction, library, () => true);
    transaction.set(ref, { ...library, invites, devices: { [deviceId]: device } });
    return [...library.members.map(({ id }) => id), ...library.departedIds];
  });
  await removeBelongings(store, libraryId, ownerIds);
  await store.transact((transaction) => Promise.resolve(transaction.delete(ref)));
}
