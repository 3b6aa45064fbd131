import { isPresent } from '../../../src/utils/collections';
import { MAX_RECORDS_PER_PULL } from '../../../src/wire/limits';
import { clearDeparted } from '../cleanUp';
import type { Handler } from '../Handler';
import { requireMember, rosterOf } from '../membership';
import { takenEditOf } from '../resolveChange';
import { libraryPaths } from '../store/layout';

export const pullChanges: Handler<'pullChanges'> = async (request, { store, deviceId, now }) => {
  const { libraryId, writerId, cursor, rereadIds } = request;
  const { records } = libraryPaths(libraryId);
  const { library } = await requireMember(store, libraryId, deviceId);
  await clearDeparted(store, libraryId, library.departedIds);

  const limit = MAX_RECORDS_PER_PULL;
  const found =
    cursor < library.cursor
      ? await store.find(records, { field: 'position', is: '>', value: cursor, limit })
      : [];
  // What was written after the roster was read waits, so that every owner is in the roster.
  const changed = found.filter(({ position }) => position <= library.cursor);
  const reread = await store.getAll(rereadIds.map(records.ref));
  const byId = new Map([...changed, ...reread.filter(isPresent)].map((row) => [row.id, row]));
  const lastOfFullPage = changed[limit - 1];

  return {
    records: [...byId.values()].map((row) => ({
      id: row.id,
      ownerId: row.ownerId,
      version: row.version,
      takenEdit: takenEditOf(row, writerId),
    })),
    cursor: lastOfFullPage?.position ?? library.cursor,
    hasMore: found.length === limit || changed.length < found.length,
    roster: rosterOf(library, now),
    deviceId,
  };
};
