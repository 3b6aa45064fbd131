import { useBackup } from '../../hooks/useBackup';
import type { BackupProblem } from '../../types/backup';
import { Banner } from '../common/Banner';

interface Props {
  problem: BackupProblem;
  onChooseFolder: () => void;
}

export function BackupProblemBanner({ problem: { kind, message }, onChooseFolder }: Props) {
  const { backUpNow } = useBackup();
  const actions = {
    lapsed: { label: 'Allow access', onPress: backUpNow },
    occupied: { label: 'Change folder', onPress: onChooseFolder },
    failed: { label: 'Try again', onPress: backUpNow },
  };

  return (
    <Banner
      tone={kind === 'failed' ? 'danger' : 'warning'}
      title={kind === 'failed' ? 'The backup did not finish' : 'A backup is waiting'}
      message={message}
      action={actions[kind]}
    />
  );
}
