import { useState } from 'react';

import { RestoreOffer } from '../components/backup/RestoreOffer';
import { StatusCard } from '../components/backup/StatusCard';
import { Banner } from '../components/common/Banner';
import { ListRow } from '../components/common/ListRow';
import { ProgressCard } from '../components/common/ProgressCard';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { useBackup } from '../hooks/useBackup';
import { useTask } from '../hooks/useTask';
import type { BackupKind, FoundBackup } from '../types/backup';

export function RestoreScreen() {
  const { findBackup } = useBackup();
  const { run, busy, error, cancel } = useTask();
  const [found, setFound] = useState<FoundBackup | null>(null);
  const find = (kind: BackupKind) =>
    run(async ({ signal }) => setFound(await findBackup(kind, signal)));

  return (
    <Screen title="Restore">
      {found ? (
        <RestoreOffer backup={found} onChooseAnother={() => setFound(null)} />
      ) : (
        <>
          <StatusCard
            icon="refresh-outline"
            tone="accent"
            title="Bring your documents back"
            caption="Names, people, folders and expiry dates come back too. You see what a backup holds before anything changes."
          />
          <RowGroup label="Where is the backup?">
            <ListRow
              icon="folder-outline"
              title="In a folder"
              caption="The folder that Paperkin backed up to"
              onPress={() => find('folder')}
            />
            <ListRow
              icon="archive-outline"
              tone="sky"
              title="In a ZIP file"
              caption="A backup that was saved as a ZIP"
              onPress={() => find('zip')}
            />
          </RowGroup>
          {error !== null && <Banner tone="danger" message={error} />}
          {busy && <ProgressCard label="Opening the backup" onCancel={cancel} />}
        </>
      )}
    </Screen>
  );
}
