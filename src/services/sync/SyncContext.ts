import type { SyncRepository } from '../../database/repositories/syncRepository';
import type { SyncPlatform } from '../../platform/SyncPlatform';
import { Cancelled } from '../../utils/errors';
import type { CallName, Replies, Requests } from '../../wire/calls';
import { failedAs } from '../../wire/refusals';
import type { Core } from '../core';
import type { LockService } from '../locks/lockService';

/** What every part of sync stands on. */
export interface SyncContext extends Core, SyncRepository {
  platform: SyncPlatform;
  locks: Pick<LockService, 'confirmOwner'>;
  /** The chunks so far of files that are coming down, by file. They outlast a failed call. */
  partialFiles: Map<string, { byteSize: number; parts: Uint8Array[] }>;
}

export const keyNameOf = (libraryId: string) => `library-key.${libraryId}`;

/** A call that is refused for its sign-in gets one more try, with a new token. */
export async function callCloud<Name extends CallName>(
  { platform: { cloud } }: SyncContext,
  name: Name,
  request: Requests[Name],
): Promise<Replies[Name]> {
  if (!cloud) throw new Error('Sync is not set up in this copy of Paperkin.');
  try {
    return await cloud.call(name, request);
  } catch (error) {
    if (!failedAs(error, 'unauthenticated')) throw error;
    await cloud.refreshToken();
    return cloud.call(name, request);
  }
}

/** For giving up a place in a library, where having none already is as good. */
export const unlessAlreadyOut = (work: Promise<unknown>) =>
  work.catch((error: unknown) => {
    if (!failedAs(error, 'not-member')) throw error;
  });

/** Before anything that could take papers out of a locked drawer. */
export async function requireOwner({ locks }: SyncContext, reason: string): Promise<void> {
  if (!(await locks.confirmOwner(reason))) throw new Cancelled();
}
