import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { Directory, File } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { createStore } from 'zustand/vanilla';

import { nextChange } from '../../utils/store';
import type { BackupFolders } from '../BackupFolders';
import { openPhoneBackupFolder } from './phoneBackupFolder';
import { pickDirectory } from './pickDirectory';

const TASK = 'paperkin-backup';
const MINUTES_BETWEEN_CHECKS = 6 * 60;

/** `undefined` until the library is open. */
const background = createStore<{ work?: (() => Promise<void>) | null }>(() => ({}));

// At the top level, because the system may start the app for this task alone.
defineTask(TASK, async () => {
  if (background.getState().work === undefined) await nextChange(background);
  await background.getState().work?.();
  return BackgroundTaskResult.Success;
});

async function choose(initialUri?: string) {
  const root = await pickDirectory(initialUri);
  return root && openPhoneBackupFolder(root);
}

export const createPhoneBackupFolders = (): BackupFolders => ({
  writable: true,
  maxArchiveBytes: 150_000_000,
  choose,
  chooseToRead: choose,

  // Android keeps its grant. On iOS it ends with the app, and the folder then seems not to exist.
  reopen(uri) {
    const root = new Directory(uri);
    return Promise.resolve(root.exists ? openPhoneBackupFolder(root) : null);
  },

  async renew(uri) {
    const folder = await choose(uri);
    if (folder && folder.uri !== uri) {
      throw new Error(
        'That is not the backup folder. To use another, change it under Backup in Settings.',
      );
    }
    return folder;
  },

  async chooseArchive() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['application/zip'] });
    if (!file) return null;
    // On Android it is only the end of an address, such as `msf:1042`.
    const name = /[^:]+\.zip$/i.exec(file.name)?.[0] ?? 'Chosen ZIP';
    return { name, byteSize: file.size, read: () => file.bytes() };
  },

  runInBackground(work) {
    background.setState({ work });
    return work
      ? registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_CHECKS })
      : unregisterTaskAsync(TASK);
  },
});
