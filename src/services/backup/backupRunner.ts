import { createStore } from 'zustand/vanilla';

import type { BackupRepository } from '../../database/repositories/backupRepository';
import type { BackupFolders, BackupSource } from '../../platform/BackupFolders';
import type { BackupProblem, BackupStatus } from '../../types/backup';
import type { Progress } from '../../types/work';
import { isAutomatic, isBackupDue } from '../../utils/backupSchedule';
import { dateOf } from '../../utils/calendar';
import { isCancelled, messageOf, throwIfCancelled } from '../../utils/errors';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import { FolderBackup } from './FolderBackup';
import { listManifests, type ManifestFile } from './sideFolder';

type RunState = Pick<BackupStatus, 'running' | 'progress' | 'problem'>;

const IDLE: RunState = { running: false, progress: null, problem: null };

const LAPSED: BackupProblem = {
  kind: 'lapsed',
  message: 'Paperkin needs your permission to open the backup folder again.',
};
const OCCUPIED: BackupProblem = {
  kind: 'occupied',
  message:
    'Another device now backs up to this folder, so Paperkin left it alone. Choose another folder.',
};

/** Runs backups to the chosen folder: when asked, and whenever one falls due. */
export function createBackupRunner(core: Core, folders: BackupFolders, stored: BackupRepository) {
  const { settings, clock } = core;
  const state = createStore(() => IDLE);
  let current: { stop: AbortController; finished: Promise<boolean> } | undefined;

  function isAnotherInstalls(manifests: ManifestFile[]): boolean {
    const { installId, restoredManifests } = stored.getState();
    return manifests.some(
      (file) => file.installId !== installId && !restoredManifests.includes(file.path),
    );
  }

  function onProgress(progress: Progress) {
    if (progress.done !== state.getState().progress?.done) state.setState({ progress });
  }

  async function writeBackup(signal: AbortSignal): Promise<BackupProblem | null> {
    await core.database.refresh();
    throwIfCancelled(signal);
    const { backupFolderUri } = settings.getState();
    if (!backupFolderUri) throw new Error('Choose a backup folder first.');
    const folder = await folders.reopen(backupFolderUri);
    if (!folder) return LAPSED;
    const manifests = await listManifests(folder);
    if (isAnotherInstalls(manifests)) return OCCUPIED;

    const found = { installId: stored.getState().installId, manifests };
    const { incomplete } = await new FolderBackup(core, folder, found, {
      signal,
      onProgress,
    }).run();
    await core.database.write((transaction) => {
      settings.patch(transaction, { lastBackupAt: clock.now() });
      stored.patch(transaction, { incomplete });
    });
    return null;
  }

  async function follow(signal: AbortSignal): Promise<boolean> {
    state.setState({ ...IDLE, running: true });
    try {
      const problem = await core.tabs.exclusive('backup', () => writeBackup(signal));
      state.setState({ ...IDLE, problem });
      return problem === null;
    } catch (error) {
      state.setState({
        ...IDLE,
        problem: isCancelled(error) ? null : { kind: 'failed', message: messageOf(error) },
      });
      return false;
    } finally {
      current = undefined;
    }
  }

  /** Whether it finished. Why it did not is in the state, where Home shows it too. */
  function run(): Promise<boolean> {
    const stop = new AbortController();
    current ??= { stop, finished: follow(stop.signal) };
    return current.finished;
  }

  async function runIfDue(): Promise<void> {
    const schedule = settings.getState();
    if (schedule.backupFolderUri && isBackupDue(schedule, dateOf(clock.now()))) await run();
  }

  const isScheduled = deriveStore(
    [settings],
    (now) => now.backupFolderUri !== null && isAutomatic(now),
  );
  const tellSystem = () =>
    core.problems.watch(folders.runInBackground(isScheduled.getState() ? runIfDue : null));
  isScheduled.subscribe(tellSystem);
  tellSystem();
  core.today.subscribe(() => void runIfDue());
  core.lifecycle.onChange((presence) => {
    // Renewing access leaves the app and comes back, and then starts its own backup.
    if (presence === 'active' && state.getState().problem !== LAPSED) void runIfDue();
  });
  void runIfDue();

  return {
    state,
    run,
    isOccupied: async (folder: BackupSource) => isAnotherInstalls(await listManifests(folder)),

    /** Settles once nothing is running. */
    stop: async () => {
      current?.stop.abort();
      await current?.finished;
      state.setState(IDLE);
    },
  };
}
