import { MAX_DEVICES, MAX_MEMBERS } from '../../../src/wire/limits';
import { CloudError } from '../../../src/wire/refusals';
import type { Call, Handler } from '../Handler';
import { inviteIdOf } from '../inviteId';
import { isOpen } from '../membership';
import { type Invite, INVITES, LIBRARIES, type LibraryRow } from '../store/layout';
import { getOne, type Reader } from '../store/Store';

async function findInvite(reader: Reader, lookup: string, { deviceId, now }: Call) {
  const id = inviteIdOf(lookup);
  const row = await getOne(reader, INVITES.ref(id));
  const library = row && (await getOne(reader, LIBRARIES.ref(row.libraryId)));
  const invite = library?.invites.find((each) => each.id === id);
  const admitted = invite?.usedBy === deviceId ? library?.devices[deviceId] : undefined;
  if (!row || !library || !invite || !(admitted ?? isOpen(invite, now))) {
    throw new CloudError(
      'bad-code',
      'This code does not work. It has been used or cancelled, or it has expired.',
    );
  }
  return { ...row, library, invite, admitted };
}

function withMember(library: LibraryRow, memberId: string): LibraryRow {
  if (library.members.some(({ id }) => id === memberId) || library.departedIds.includes(memberId)) {
    throw new CloudError('forbidden', 'A new member cannot take the place of another.');
  }
  if (library.members.length >= MAX_MEMBERS) {
    throw new CloudError('full', `A library can have ${MAX_MEMBERS} members at most.`);
  }
  return {
    ...library,
    members: [...library.members, { id: memberId, role: 'member', name: null }],
  };
}

function withDevice(library: LibraryRow, invite: Invite, memberId: string, call: Call): LibraryRow {
  const { deviceId, now } = call;
  const device = { id: deviceId, memberId, name: null, joinedAt: now };
  const devices = { ...library.devices, [deviceId]: device };
  if (Object.keys(devices).length > MAX_DEVICES) {
    throw new CloudError('full', `A library can have ${MAX_DEVICES} devices. Remove one first.`);
  }
  // A recovery code is on paper, and must work for the next lost phone too.
  const used = invite.kind === 'recovery' ? invite : { ...invite, usedBy: deviceId };
  const invites = library.invites.map((each) => (each.id === invite.id ? used : each));
  return { ...library, devices, invites };
}

export const acceptShareInvite: Handler<'acceptShareInvite'> = ({ lookup, newMemberId }, call) =>
  call.store.transact(async (transaction) => {
    const found = await findInvite(transaction, lookup, call);
    const { libraryId, wrappedKey, memberNames, library, invite, admitted } = found;
    const { kind } = invite;
    const preview = { libraryId, kind, memberNames, memberCount: library.members.length };
    if (!newMemberId) return { ...preview, admission: null };
    if (admitted) return { ...preview, admission: { memberId: admitted.memberId, wrappedKey } };

    const memberId = kind === 'family' ? newMemberId : invite.memberId;
    const family = kind === 'family' ? withMember(library, memberId) : library;
    transaction.set(LIBRARIES.ref(libraryId), withDevice(family, invite, memberId, call));
    return { ...preview, admission: { memberId, wrappedKey } };
  });
