import { CloudError } from '../../../src/wire/refusals';
import type { Access } from '../../../src/wire/values';
import { clearDeparted, destroyLibrary } from '../cleanUp';
import type { Handler } from '../Handler';
import { dropInvites, requireMember } from '../membership';
import { type Invite, LIBRARIES, type LibraryRow, type Member } from '../store/layout';

/** The member whose access it is. `undefined` when it has already gone. */
function holderOf({ members, devices, invites }: LibraryRow, { kind, id }: Access) {
  if (kind === 'member') return members.find((member) => member.id === id)?.id;
  const held = kind === 'device' ? Object.values(devices) : invites;
  return held.find((each) => each.id === id)?.memberId;
}

/** A member or device that goes takes along every code that it made. */
const goesWith = ({ kind, id }: Access, invite: Invite) =>
  ({ member: invite.memberId, device: invite.deviceId, invite: invite.id })[kind] === id;

/** When the keeper leaves, the member who has been there longest takes over. */
const withKeeper = (members: Member[]): Member[] =>
  members.map((member, index) => (index === 0 ? { ...member, role: 'keeper' } : member));

function without(library: LibraryRow, { kind, id }: Access): LibraryRow {
  if (kind === 'invite') return library;
  const kept = Object.entries(library.devices).filter(
    ([, device]) => (kind === 'device' ? device.id : device.memberId) !== id,
  );
  const devices = Object.fromEntries(kept);
  if (kind === 'device') return { ...library, devices };
  const members = withKeeper(library.members.filter((member) => member.id !== id));
  return { ...library, devices, members, departedIds: [...library.departedIds, id] };
}

export const revokeAccess: Handler<'revokeAccess'> = async (
  { libraryId, access },
  { store, deviceId },
) => {
  const after = await store.transact(async (transaction) => {
    const { library, device, isKeeper } = await requireMember(transaction, libraryId, deviceId);
    const holderId = holderOf(library, access);
    if (!holderId) return library;
    if (holderId !== device.memberId && !isKeeper) {
      throw new CloudError('forbidden', 'Only the keeper of the library can remove others.');
    }

    const rest = without(library, access);
    // The last member stays in until all is deleted, so that a call cut short can be repeated.
    if (rest.members.length > 0) {
      const invites = dropInvites(transaction, library, (invite) => goesWith(access, invite));
      transaction.set(LIBRARIES.ref(libraryId), { ...rest, invites });
    }
    return rest;
  });

  if (after.members.length > 0) await clearDeparted(store, libraryId, after.departedIds);
  else await destroyLibrary(store, libraryId, deviceId);
  return null;
};
