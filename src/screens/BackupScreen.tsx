import { useState } from 'react';

import { BackupProblemBanner } from '../components/backup/BackupProblemBanner';
import { BackupSchedule } from '../components/backup/BackupSchedule';
import { formatMoment } from '../utils/calendar';
import { RestoreOffer } from '../components/backup/RestoreOffer';
import { StatusCard } from '../components/backup/StatusCard';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { ProgressCard } from '../components/common/ProgressCard';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { LinkRow } from '../components/settings/LinkRow';
import { LIBRARY_CHECK_LINK, RESTORE_LINK } from '../components/settings/repairLinks';
import { useBackup } from '../hooks/useBackup';
import { useFeedback } from '../hooks/useFeedback';
import { useSettings } from '../hooks/useSettings';
import { useTask } from '../hooks/useTask';
import type { FoundBackup } from '../types/backup';
import { countOf } from '../utils/format';

const OPEN_TO_ALL =
  'A backup is not encrypted, and it includes locked drawers. Keep it somewhere private, off this device.';

export function BackupScreen() {
  const { lastBackupAt, backupFrequency, syncEnabled } = useSettings();
  const { attempt, notify } = useFeedback();
  const backup = useBackup();
  const zip = useTask();
  const [occupant, setOccupant] = useState<FoundBackup | null>(null);

  const handleChoose = () => attempt(async () => setOccupant(await backup.chooseFolder()));
  const handleZip = () =>
    zip.run(async (options) => {
      if (await backup.saveArchive(options)) notify('Backup saved as a ZIP');
    });

  if (occupant) {
    return (
      <Screen title="Backup" onBack={() => setOccupant(null)}>
        <Banner
          title="This folder already holds a backup"
          message="Another install of Paperkin made it, so it has been left alone. Once you have restored it, you can choose this folder again."
        />
        <RestoreOffer key={occupant.savedAt} backup={occupant} onChooseAnother={handleChoose} />
      </Screen>
    );
  }

  function renderMainAction() {
    if (!backup.canUseFolders)
      return <Button label="Backup now" size="large" busy={zip.busy} onPress={handleZip} />;
    if (backup.folderName === null)
      return <Button label="Choose a folder" size="large" onPress={handleChoose} />;
    return (
      <Button
        label="Backup now"
        size="large"
        busy={backup.running}
        disabled={backupFrequency === 'off'}
        onPress={backup.backUpNow}
      />
    );
  }

  return (
    <Screen title="Backup" footer={renderMainAction()}>
      {lastBackupAt === null ? (
        <StatusCard
          icon="shield-outline"
          tone="accent"
          title="No backup yet"
          caption="A backup holds every document as an ordinary PDF or picture, sorted by person and folder."
        />
      ) : (
        <StatusCard
          icon="shield-checkmark-outline"
          tone="success"
          title="Last backup"
          caption={formatMoment(lastBackupAt)}
        />
      )}
      {backup.problem && (
        <BackupProblemBanner problem={backup.problem} onChooseFolder={handleChoose} />
      )}
      {backup.incomplete > 0 && (
        <Banner
          tone={syncEnabled ? 'neutral' : 'warning'}
          message={`${countOf(backup.incomplete, 'document has', 'documents have')} files that ${syncEnabled ? 'had not arrived yet. A later backup will add them' : 'are missing here, and so from the backup'}.`}
        />
      )}
      {zip.error !== null && (
        <Banner tone="danger" title="The ZIP was not made" message={zip.error} />
      )}
      {backup.running && (
        <ProgressCard
          label="Backing up"
          caption="You can keep using Paperkin."
          progress={backup.progress}
          onCancel={backup.cancel}
        />
      )}
      {zip.busy && (
        <ProgressCard label="Making the ZIP" progress={zip.progress} onCancel={zip.cancel} />
      )}

      {backup.canUseFolders ? (
        <>
          <RowGroup footnote={OPEN_TO_ALL}>
            <ListRow
              icon="folder"
              title="Backup folder"
              caption={backup.folderName ?? 'None chosen'}
              onPress={handleChoose}
            />
          </RowGroup>
          <BackupSchedule />
        </>
      ) : (
        <Banner
          tone="neutral"
          message={`This browser cannot write to a folder, so each backup downloads as one ZIP. ${OPEN_TO_ALL}`}
        />
      )}

      <RowGroup label="More">
        {backup.canUseFolders && (
          <ListRow
            icon="archive"
            tone="sky"
            title="Save as a ZIP"
            caption="The same backup in one file, for a move to a new device"
            disabled={zip.busy}
            onPress={handleZip}
          />
        )}
        <LinkRow {...RESTORE_LINK} />
        <LinkRow {...LIBRARY_CHECK_LINK} />
      </RowGroup>
    </Screen>
  );
}
