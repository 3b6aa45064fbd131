import { openBackupRepository } from '../../database/repositories/backupRepository';
import type { BackupSource } from '../../platform/BackupFolders';
import type { Platform } from '../../platform/Platform';
import type { BackupKind, BackupStatus, FoundBackup } from '../../types/backup';
import type { BackupFrequency } from '../../types/settings';
import type { WorkOptions } from '../../types/work';
import { dateOf } from '../../utils/calendar';
import { sum } from '../../utils/collections';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import type { DraftService } from '../drafts/draftService';
import type { LockService } from '../locks/lockService';
import { openArchive, writeArchive } from './archive';
import { createBackupRunner } from './backupRunner';
import { createLibraryCheck } from './libraryCheck';
import { createPacer } from './pacer';
import { packSize } from './packs';
import { restoreBackup } from './restore';
import { listManifests, readNewestManifest, SIDE_FOLDER } from './sideFolder';

/** A backup holds locked drawers too, so whatever lets one out or in asks who is there. */
export async function createBackupService(
  core: Core,
  { backupFolders: folders, sharing }: Pick<Platform, 'backupFolders' | 'sharing'>,
  locks: Pick<LockService, 'confirmOwner'>,
  drafts: DraftService,
) {
  const { database, settings, clock, crypto } = core;
  const stored = await openBackupRepository(database, crypto.newId());
  const runner = createBackupRunner(core, folders, stored);

  async function open(source: BackupSource, signal?: AbortSignal): Promise<FoundBackup> {
    const files = await listManifests(source);
    if (files.length === 0) {
      throw new Error(
        `“${source.name}” holds no Paperkin backup. A backup has a folder named “${SIDE_FOLDER}” inside it.`,
      );
    }
    const newest = await readNewestManifest(source, files, crypto, createPacer(clock, signal));
    if (!newest) {
      throw new Error(
        'This backup’s list of documents is damaged or unfinished. You can still add its PDFs and pictures as new documents.',
      );
    }

    const { manifest } = newest;
    const documents = manifest.entries.filter(
      ({ record }) => record.type === 'document' && record.body,
    );
    return {
      name: source.name,
      savedAt: manifest.savedAt,
      documentCount: documents.length,
      byteSize: sum(documents.flatMap(({ packs }) => packs).map(packSize)),
      fellBack: newest.file !== files[0],
      async restore(options = {}) {
        if (!(await locks.confirmOwner('Restore a backup'))) return null;
        return core.tabs.exclusive('backup', () =>
          restoreBackup(core, source, manifest, options, (transaction, { damaged }) => {
            if (damaged === 0)
              stored.patch(transaction, { restoredManifests: files.map(({ path }) => path) });
          }),
        );
      },
    };
  }

  return {
    ...createLibraryCheck(core, locks, drafts),
    canUseFolders: folders.writable,
    status: deriveStore(
      [runner.state, stored],
      (run, { folderName, incomplete }): BackupStatus => ({ ...run, folderName, incomplete }),
    ),
    cancel: runner.stop,

    /** Starts the first backup. A folder with another install's backup is not taken, but offered. */
    async chooseFolder(): Promise<FoundBackup | null> {
      // The picker comes first: a browser opens it only straight after a tap.
      const folder = await folders.choose();
      if (!folder || !(await locks.confirmOwner('Choose the backup folder'))) return null;
      if (await runner.isOccupied(folder)) return open(folder);

      await runner.stop();
      await database.write((transaction) => {
        const { backupFrequency } = settings.getState();
        stored.patch(transaction, { folderName: folder.name, incomplete: 0 });
        settings.patch(transaction, {
          backupFolderUri: folder.uri,
          backupFrequency: backupFrequency === 'off' ? 'daily' : backupFrequency,
          lastBackupAt: null,
        });
      });
      void runner.run();
      return null;
    },

    /** Asks for the folder again if access has lapsed. Gives whether the backup finished. */
    async backUpNow(): Promise<boolean> {
      const uri = settings.getState().backupFolderUri;
      if (uri && !(await folders.reopen(uri))) await folders.renew(uri);
      return runner.run();
    },

    async setFrequency(backupFrequency: BackupFrequency): Promise<void> {
      await settings.update({ backupFrequency });
      if (backupFrequency === 'off') await runner.stop();
    },

    /** The same backup as one ZIP. Gives whether the user kept it. */
    async saveArchive(options: WorkOptions = {}): Promise<boolean> {
      if (!(await locks.confirmOwner('Make a backup'))) return false;
      const label = {
        name: `Paperkin backup ${dateOf(clock.now())}.zip`,
        mimeType: 'application/zip',
      };
      let written = { incomplete: 0 };
      // Under an id of its own: restoring an old ZIP must not make a later folder look restored.
      const file = await sharing.stageStream(label, async (append) => {
        written = await writeArchive(core, crypto.newId(), append, options);
      });
      if ((await file.save()) === 'dismissed') return false;
      await database.write((transaction) => {
        stored.patch(transaction, written);
        if (!settings.getState().backupFolderUri)
          settings.patch(transaction, { lastBackupAt: clock.now() });
      });
      return true;
    },

    /** Lets the user pick a backup. `null` when they close the picker. */
    async findBackup(kind: BackupKind, signal?: AbortSignal): Promise<FoundBackup | null> {
      if (kind === 'folder') {
        const folder = await folders.chooseToRead();
        return folder && open(folder, signal);
      }
      const archive = await folders.chooseArchive();
      return archive && open(await openArchive(archive, folders.maxArchiveBytes), signal);
    },
  };
}
