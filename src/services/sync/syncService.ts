import { DOWNLOADS, openSyncRepository } from '../../database/repositories/syncRepository';
import type { SyncPlatform } from '../../platform/SyncPlatform';
import type { ConflictChoice, ShareCode } from '../../types/sync';
import type { WorkOptions } from '../../types/work';
import { deriveStore } from '../../utils/store';
import type { Access, InviteKind } from '../../wire/values';
import type { Core } from '../core';
import { resolveConflict } from './conflicts';
import { filesOf } from './downloadDocuments';
import { createCode, familyOf, joinByCode, previewCode } from './invites';
import { deleteCloudCopy, leaveLibrary, revokeAccess, startLibrary } from './membership';
import { keepLeftBehind, leftBehind, removeLeftBehind } from './ownership';
import type { SyncContext } from './SyncContext';
import { startSyncLoop } from './syncLoop';
import { deriveStatus } from './syncStatus';

export type SyncService = Awaited<ReturnType<typeof createSyncService>>;

/** Lets the cloud mend documents that have lost a file on this device. */
async function queueLostFiles({ database, media, records }: SyncContext): Promise<void> {
  const listed = [...records.getState().values()];
  const here = new Set(await media.list());
  const damaged = listed.filter((each) => filesOf(each).some(({ fileId }) => !here.has(fileId)));
  await database.write((transaction) => {
    for (const { id } of damaged) {
      if (!transaction.get(DOWNLOADS, id)) transaction.put(DOWNLOADS, id, 'downloading');
    }
  });
}

export async function createSyncService(
  core: Core,
  platform: SyncPlatform,
  locks: SyncContext['locks'],
) {
  const { database, records, member, settings } = core;
  const repository = await openSyncRepository(database);
  const { link, downloads } = repository;
  const context: SyncContext = { ...core, ...repository, platform, locks, partialFiles: new Map() };
  const loop = startSyncLoop(context);
  let arrivalCount = 0;

  /** For changes to the family, which show here only through a pull. */
  async function thenSync<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    void loop.wake();
    return result;
  }

  return {
    status: deriveStatus(context, loop.state),
    family: deriveStore([link], familyOf),
    /** By document id, for those whose files are not all here. */
    downloads,
    /** Rises when files may have arrived, through this tab or another. */
    arrivals: deriveStore([downloads], () => arrivalCount++),
    /** Documents whose owner no longer shares a library with this device. */
    leftBehindCount: deriveStore(
      [records, member, link],
      (rows, { memberId }, current) =>
        leftBehind(rows, memberId, current).filter(({ type }) => type === 'document').length,
    ),

    start: () => startLibrary(context),
    setEnabled: (syncEnabled: boolean) => settings.update({ syncEnabled }),
    /** Settles when the sync has ended. How it went is in `status`. */
    syncNow: () => queueLostFiles(context).then(loop.wake),
    setName: (name: string) =>
      thenSync(
        database.write((transaction) =>
          context.patchLink(transaction, { unsentNames: { member: name } }),
        ),
      ),

    createCode: (kind: InviteKind) => thenSync(createCode(context, kind)),
    recoverySheet: async (code: ShareCode) =>
      (await import('../pdfMakers')).makeRecoverySheet(code, core.today.getState()),
    previewCode: (code: string) => previewCode(context, code),
    join: (code: string, memberName: string | null = null, options: WorkOptions = {}) =>
      joinByCode(context, { code, memberName }, options),
    revoke: (access: Access, options: WorkOptions = {}) =>
      thenSync(revokeAccess(context, access, options)),
    leave: (options: WorkOptions = {}) => leaveLibrary(context, options),
    deleteCloudCopy: (options: WorkOptions = {}) => deleteCloudCopy(context, options),

    keepLeftBehind: () => keepLeftBehind(context),
    removeLeftBehind: () => removeLeftBehind(context),
    resolveConflict: (copyId: string, choice: ConflictChoice) =>
      resolveConflict(context, copyId, choice),
  };
}
