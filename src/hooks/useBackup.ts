import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';
import type { BackupFrequency } from '../types/settings';

/** The backup folder and its state. A backup carries on when its screen is left. */
export function useBackup() {
  const { backup } = useServices();
  const { attempt, notify } = useFeedback();

  return {
    ...useStoreValue(backup.status),
    canUseFolders: backup.canUseFolders,
    chooseFolder: backup.chooseFolder,
    saveArchive: backup.saveArchive,
    findBackup: backup.findBackup,
    cancel: () => attempt(backup.cancel),
    setFrequency: (frequency: BackupFrequency) => attempt(() => backup.setFrequency(frequency)),
    backUpNow: () =>
      attempt(async () => {
        if (await backup.backUpNow()) notify('Backup finished');
      }),
  };
}
