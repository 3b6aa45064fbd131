import { fromByteArray } from 'base64-js';

import { type Link, REVISIONS } from '../../database/repositories/syncRepository';
import type { WorkOptions } from '../../types/work';
import type { Access } from '../../wire/values';
import { fetchEverything } from './exchange';
import { becomeMember, forgetRevisions } from './ownership';
import { type Session, withSession } from './Session';
import {
  callCloud,
  keyNameOf,
  requireOwner,
  type SyncContext,
  unlessAlreadyOut,
} from './SyncContext';

const KEY_BYTES = 32;

interface Entry extends Pick<Link, 'libraryId' | 'memberId' | 'stage'> {
  key: string;
  memberName: string | null;
}

/** A member's last device takes the member along. Any other goes alone. */
function departureFrom({ libraryId, memberId, family, stage }: Link): Link['former'] {
  if (stage !== 'joined' || !family) return [];
  const hasOtherDevice = family.devices.filter((each) => each.memberId === memberId).length > 1;
  const access: Access = hasOtherDevice
    ? { kind: 'device', id: family.deviceId }
    : { kind: 'member', id: memberId };
  return [{ libraryId, access }];
}

/** Links this device to a library, and queues its papers to be sealed under that library's key. */
export async function enterLibrary(context: SyncContext, entry: Entry): Promise<void> {
  const { database, records, settings, platform, crypto } = context;
  const { libraryId, memberId, stage, key, memberName } = entry;
  const unsentNames = { member: memberName };
  await platform.secrets.set(keyNameOf(libraryId), key);
  await database.load(REVISIONS);
  const old = context.link.getState();
  const departure = old ? departureFrom(old) : [];

  await database.write((transaction) => {
    settings.patch(transaction, { syncEnabled: true });
    // Back after losing its sign-in: its revisions still hold, so its edits are no conflicts.
    if (old?.libraryId === libraryId && old.memberId === memberId) {
      context.patchLink(transaction, { stage, unsentNames, cursor: 0 });
      return;
    }

    for (const id of records.getState().keys()) forgetRevisions(transaction, id);
    becomeMember(transaction, context, memberId);
    const former = [...(old?.former ?? []), ...departure];
    context.setLink(transaction, {
      libraryId,
      memberId,
      writerId: crypto.newId(),
      stage,
      cursor: 0,
      family: null,
      unsentNames,
      unreadableIds: [],
      former: former.filter((each) => each.libraryId !== libraryId),
    });
  });
  if (old && old.libraryId !== libraryId) await platform.secrets.delete(keyNameOf(old.libraryId));
}

/** Works offline: the server hears of the library at the first sync. */
export const startLibrary = (context: SyncContext) =>
  enterLibrary(context, {
    libraryId: context.crypto.newId(),
    memberId: context.member.getState().memberId,
    stage: 'new',
    key: fromByteArray(context.crypto.randomBytes(KEY_BYTES)),
    memberName: null,
  });

/** For a step that takes papers out of reach: first they all come down, even with sync paused. */
export function afterFetching(
  context: SyncContext,
  options: WorkOptions,
  step?: (session: Session) => Promise<unknown>,
): Promise<unknown> {
  const isWanted = () => !options.signal?.aborted;
  return context.tabs.exclusive('sync', () =>
    withSession(context, isWanted, async (session) => {
      await fetchEverything(session, options);
      await step?.(session);
    }),
  );
}

async function unlinkAfter(
  context: SyncContext,
  options: WorkOptions,
  farewell: (session: Session) => Promise<unknown>,
): Promise<void> {
  const link = context.link.getState();
  if (!link) return;
  await requireOwner(context, 'Stop syncing this library');
  if (link.stage === 'joined') await unlessAlreadyOut(afterFetching(context, options, farewell));
  await context.database.write((transaction) => {
    context.setLink(transaction, null);
    context.settings.patch(transaction, { syncEnabled: false });
  });
  await context.platform.secrets.delete(keyNameOf(link.libraryId));
}

export const leaveLibrary = (context: SyncContext, options: WorkOptions) =>
  unlinkAfter(context, options, ({ call, link }) => {
    const { libraryId, memberId } = link();
    return call('revokeAccess', { libraryId, access: { kind: 'member', id: memberId } });
  });

export const deleteCloudCopy = (context: SyncContext, options: WorkOptions) =>
  unlinkAfter(context, options, ({ call, link }) =>
    call('deleteLibrary', { libraryId: link().libraryId }),
  );

export async function revokeAccess(context: SyncContext, access: Access, options: WorkOptions) {
  const libraryId = context.link.getState()?.libraryId;
  if (!libraryId) return;
  await requireOwner(context, 'Change who shares this library');
  const revoke = () => callCloud(context, 'revokeAccess', { libraryId, access });
  // A member's papers go with them, and those who stay are offered copies.
  await (access.kind === 'member' ? afterFetching(context, options, revoke) : revoke());
}
