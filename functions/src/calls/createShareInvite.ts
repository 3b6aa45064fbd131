import { INVITE_LIFETIME_MS, MAX_OPEN_INVITES } from '../../../src/wire/limits';
import { CloudError } from '../../../src/wire/refusals';
import type { Handler } from '../Handler';
import { inviteIdOf } from '../inviteId';
import { dropInvites, hasExpired, isOpen, requireMember } from '../membership';
import { type Invite, INVITES, LIBRARIES } from '../store/layout';
import { getOne } from '../store/Store';

export const createShareInvite: Handler<'createShareInvite'> = (
  { libraryId, kind, lookup, wrappedKey, memberNames },
  { store, deviceId, now },
) =>
  store.transact(async (transaction) => {
    const { library, device, isKeeper } = await requireMember(transaction, libraryId, deviceId);
    if (kind === 'family' && !isKeeper) {
      throw new CloudError('forbidden', 'Only the keeper of the library can invite family.');
    }

    const id = inviteIdOf(lookup);
    if (await getOne(transaction, INVITES.ref(id))) {
      throw new CloudError('forbidden', 'That code is already in use. Make another.');
    }
    const open = library.invites.filter((each) => each.kind !== 'recovery' && isOpen(each, now));
    if (kind !== 'recovery' && open.length >= MAX_OPEN_INVITES) {
      throw new CloudError('full', `${MAX_OPEN_INVITES} invites are open. Cancel one first.`);
    }

    const { memberId } = device;
    const isReplaced = (each: Invite) =>
      kind === 'recovery' && each.kind === 'recovery' && each.memberId === memberId;
    const kept = dropInvites(
      transaction,
      library,
      (each) => hasExpired(each, now) || isReplaced(each),
    );

    const expiresAt = kind === 'recovery' ? null : now + INVITE_LIFETIME_MS;
    const invite = { id, kind, memberId, deviceId, createdAt: now, expiresAt, usedBy: null };
    transaction.set(INVITES.ref(id), { libraryId, wrappedKey, memberNames });
    transaction.set(LIBRARIES.ref(libraryId), { ...library, invites: [...kept, invite] });
    return { inviteId: id, expiresAt };
  });
