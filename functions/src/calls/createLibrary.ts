import type { Handler } from '../Handler';
import { requireMember } from '../membership';
import { LIBRARIES } from '../store/layout';
import { getOne } from '../store/Store';

const ALLOWANCE_BYTES = 5_000_000_000;

export const createLibrary: Handler<'createLibrary'> = (
  { libraryId, memberId },
  { store, deviceId, now },
) =>
  store.transact(async (transaction) => {
    const ref = LIBRARIES.ref(libraryId);
    if (await getOne(transaction, ref)) {
      await requireMember(transaction, libraryId, deviceId);
      return null;
    }
    transaction.set(ref, {
      members: [{ id: memberId, role: 'keeper', name: null }],
      devices: { [deviceId]: { id: deviceId, memberId, name: null, joinedAt: now } },
      invites: [],
      departedIds: [],
      cursor: 0,
      usedBytes: 0,
      allowanceBytes: ALLOWANCE_BYTES,
    });
    return null;
  });
