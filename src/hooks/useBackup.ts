import type { BackupKind } from '../types/backup';
import type { BackupFrequency } from '../types/settings';
import type { WorkOptions } from '../types/work';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** The backup folder and its state. A backup carries on when its screen is left. */
export function useBackup() {
  const { backup } = useServices();
  const { attempt, notify } = useFeedback();

  return {
    ...useStoreValue(backup.status),
    canUseFolders: backup.canUseFolders,
    chooseFolder: () => backup.chooseFolder(),
    saveArchive: (options: WorkOptions) => backup.saveArchive(options),
    findBackup: (kind: BackupKind, signal: AbortSignal) => backup.findBackup(kind, signal),
    cancel: () => attempt(backup.cancel),
    setFrequency: (frequency: BackupFrequency) => attempt(() => backup.setFrequency(frequency)),
    backUpNow: () =>
      attempt(async () => {
        if (await backup.backUpNow()) notify('Backup finished');
      }),
  };
}
