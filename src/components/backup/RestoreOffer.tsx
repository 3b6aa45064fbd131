import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTask } from '../../hooks/useTask';
import type { FoundBackup, RestoreReport } from '../../types/backup';
import { countOf, formatBytes } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressCard } from '../common/ProgressCard';
import { formatMoment } from '../../utils/calendar';
import { StatusCard } from './StatusCard';

interface Props {
  backup: FoundBackup;
  onChooseAnother: () => void;
}

function describe({ restored, repaired, alreadyHere }: RestoreReport) {
  const done = [
    restored > 0 && `${countOf(restored, 'document')} restored`,
    repaired > 0 && `${countOf(repaired, 'document')} repaired`,
  ];
  const remarks = [
    alreadyHere > 0 && `${countOf(alreadyHere, 'was', 'were')} already here.`,
    'Locks and settings are not part of a backup.',
  ];
  return {
    title: done.filter(Boolean).join(', ') || 'No documents were added',
    caption: remarks.filter(Boolean).join(' '),
  };
}

/** A found backup, from the offer to restore it to how that went. */
export function RestoreOffer({ backup, onChooseAnother }: Props) {
  const navigation = useNavigation();
  const { run, busy, progress, error, cancel } = useTask();
  const [report, setReport] = useState<RestoreReport | null>(null);
  const handleRestore = () => run(async (options) => setReport(await backup.restore(options)));

  if (report) {
    return (
      <>
        <StatusCard
          icon={report.damaged > 0 ? 'warning-outline' : 'checkmark'}
          tone={report.damaged > 0 ? 'warning' : 'success'}
          {...describe(report)}
        />
        {report.damaged > 0 && (
          <Banner
            tone="danger"
            title={`${countOf(report.damaged, 'document')} could not be restored`}
            message="The backup’s restore data is incomplete. Look in its folders for the PDFs and pictures, and add those as new documents."
          />
        )}
        <Button
          label="Go to Home"
          size="large"
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      </>
    );
  }

  return (
    <>
      <StatusCard
        icon="archive-outline"
        tone="accent"
        title={`Backup of ${formatMoment(backup.savedAt)}`}
        caption={[
          countOf(backup.documentCount, 'document'),
          formatBytes(backup.byteSize),
          backup.name,
        ].join(' · ')}
      >
        <AppText color="secondary">
          Restoring adds what is missing here. It deletes nothing, makes no doubles, and keeps your
          newer changes.
        </AppText>
      </StatusCard>
      {backup.fellBack && (
        <Banner
          tone="warning"
          message="The latest backup here did not finish, so this is the one before it."
        />
      )}
      {error !== null && <Banner tone="danger" title="Nothing was restored" message={error} />}
      {busy ? (
        <ProgressCard label="Restoring" progress={progress} onCancel={cancel} />
      ) : (
        <>
          <Button label="Restore this backup" size="large" onPress={handleRestore} />
          <Button label="Choose another" variant="text" onPress={onChooseAnother} />
        </>
      )}
    </>
  );
}
