import { z } from 'zod';

import type { Link } from '../../database/repositories/syncRepository';
import type { Family, JoinPreview, ShareCode } from '../../types/sync';
import type { WorkOptions } from '../../types/work';
import { isPresent } from '../../utils/collections';
import { throwIfCancelled } from '../../utils/errors';
import type { InviteKind } from '../../wire/values';
import { afterFetching, enterLibrary } from './membership';
import { withSession } from './Session';
import { newCode, parseCode, presentCode, secretsOf } from './shareCode';
import { callCloud, requireOwner, type SyncContext, unlessAlreadyOut } from './SyncContext';
import { Vault } from './Vault';

/** The family as last pulled, with this member's name if that has not been sent yet. */
export function familyOf(link: Link | null): Family | null {
  if (!link?.family) return null;
  const { family, memberId, unsentNames } = link;
  const members = family.members.map((each) =>
    each.id === memberId ? { ...each, name: unsentNames?.member ?? each.name } : each,
  );
  return { ...family, members };
}

const wrapperOf = async ({ platform }: SyncContext, code: string, libraryId: string) =>
  new Vault(await platform.createCipher(secretsOf(code).wrappingKey), libraryId);

/** The code is not stored anywhere: it can be shown only now. */
export async function createCode(context: SyncContext, kind: InviteKind): Promise<ShareCode> {
  await requireOwner(context, 'Show a code that opens your library');
  const code = newCode(context.crypto);

  const created = await withSession(
    context,
    () => true,
    async ({ key, link, call }) => {
      const { libraryId } = link();
      const wrapper = await wrapperOf(context, code, libraryId);
      const names = (familyOf(link())?.members ?? []).map(({ name }) => name).filter(isPresent);
      return call('createShareInvite', {
        libraryId,
        kind,
        lookup: secretsOf(code).lookup,
        wrappedKey: await wrapper.sealNote(`key/${kind}`, key),
        memberNames: await wrapper.sealNote(`members/${kind}`, JSON.stringify(names)),
      });
    },
  );
  return { ...created, ...presentCode(code), kind };
}

async function presentToServer(context: SyncContext, code: string, newMemberId: string | null) {
  const { lookup } = secretsOf(code);
  const reply = await callCloud(context, 'acceptShareInvite', { lookup, newMemberId });
  return { ...reply, wrapper: await wrapperOf(context, code, reply.libraryId) };
}

const joinedLibraryId = ({ link }: SyncContext) =>
  link.getState()?.stage === 'joined' ? link.getState()?.libraryId : undefined;

/** Looks at a code without using it up. */
export async function previewCode(context: SyncContext, typed: string): Promise<JoinPreview> {
  const invite = await presentToServer(context, parseCode(typed), null);
  const { libraryId, kind, memberCount, wrapper } = invite;

  // This device may have been removed from that library without having heard so yet.
  if (joinedLibraryId(context) === libraryId) await unlessAlreadyOut(afterFetching(context, {}));
  if (joinedLibraryId(context) === libraryId) {
    throw new Error('This device is already in that library. Use the code on another device.');
  }

  const names = await wrapper.openNote(`members/${kind}`, invite.memberNames);
  const { documents, binned } = context.library.whole.getState();
  return {
    kind,
    memberCount,
    memberNames: z.array(z.string()).parse(JSON.parse(names)),
    documentCount: [...documents, ...binned].filter(({ editable }) => editable).length,
    leavesLibrary: joinedLibraryId(context) !== undefined,
  };
}

export async function joinByCode(
  context: SyncContext,
  { code: typed, memberName }: { code: string; memberName: string | null },
  options: WorkOptions,
): Promise<void> {
  const code = parseCode(typed);
  await requireOwner(context, 'Share the documents on this device');
  if (joinedLibraryId(context)) await unlessAlreadyOut(afterFetching(context, options));
  throwIfCancelled(options.signal);

  const invite = await presentToServer(context, code, context.crypto.newId());
  const { libraryId, kind, admission, wrapper } = invite;
  if (!admission) throw new Error('The sync service did not let this device in. Try again.');
  const key = await wrapper.openNote(`key/${kind}`, admission.wrappedKey);
  const { memberId } = admission;
  await enterLibrary(context, { libraryId, memberId, stage: 'joined', key, memberName });
}
