import { useNavigation } from '@react-navigation/native';

import { useBackup } from '../../hooks/useBackup';
import { useSettings } from '../../hooks/useSettings';
import { useFamily, useSyncStatus } from '../../hooks/useSync';
import { Banner } from '../common/Banner';
import { BackupProblemBanner } from './BackupProblemBanner';

/** Says so when a backup needs attention, or when no copy exists off this device. */
export function BackupNotice() {
  const navigation = useNavigation();
  const { lastBackupAt, syncEnabled } = useSettings();
  const family = useFamily();
  const { phase } = useSyncStatus();
  const isInCloud = syncEnabled && family !== null && phase !== 'shut-out';
  const { problem, running } = useBackup();
  const handleOpen = () => navigation.navigate('Backup');

  if (problem) return <BackupProblemBanner problem={problem} onChooseFolder={handleOpen} />;
  if (running || isInCloud || lastBackupAt !== null) return null;
  return (
    <Banner
      tone="neutral"
      icon="shield-outline"
      message="Your documents are only on this device."
      action={{ label: 'Set up a backup', onPress: handleOpen }}
    />
  );
}
