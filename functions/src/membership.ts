import { CloudError } from '../../src/wire/refusals';
import type { Roster } from '../../src/wire/values';
import { type Device, type Invite, INVITES, LIBRARIES, type LibraryRow } from './store/layout';
import { getOne, type Reader, type Transaction } from './store/Store';

export interface Standing {
  library: LibraryRow;
  device: Device;
  isKeeper: boolean;
}

/** A stranger hears the same whether or not the library exists. */
export async function requireMember(
  reader: Reader,
  libraryId: string,
  deviceId: string,
): Promise<Standing> {
  const library = await getOne(reader, LIBRARIES.ref(libraryId));
  const device = Object.values(library?.devices ?? {}).find(({ id }) => id === deviceId);
  if (!library || !device) {
    throw new CloudError('not-member', 'This device is no longer part of the shared library.');
  }
  const member = library.members.find(({ id }) => id === device.memberId);
  return { library, device, isKeeper: member?.role === 'keeper' };
}

export const hasExpired = ({ expiresAt }: Invite, now: number) =>
  expiresAt !== null && expiresAt <= now;

export const isOpen = (invite: Invite, now: number) => !invite.usedBy && !hasExpired(invite, now);

/** Deletes the matching invites' wrapped keys, and gives the invites that are left. */
export function dropInvites(
  transaction: Transaction,
  { invites }: LibraryRow,
  matches: (invite: Invite) => boolean,
): Invite[] {
  for (const { id } of invites.filter(matches)) transaction.delete(INVITES.ref(id));
  return invites.filter((invite) => !matches(invite));
}

export const rosterOf = (library: LibraryRow, now: number): Roster => ({
  members: library.members,
  devices: Object.values(library.devices).sort(
    (one, other) => one.joinedAt - other.joinedAt || one.id.localeCompare(other.id),
  ),
  invites: library.invites
    .filter((invite) => isOpen(invite, now))
    .map(({ usedBy, ...invite }) => invite),
  usedBytes: library.usedBytes,
  allowanceBytes: library.allowanceBytes,
});
