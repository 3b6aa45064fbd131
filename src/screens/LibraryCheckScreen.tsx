import { FaultList } from '../components/backup/FaultList';
import { StatusCard } from '../components/backup/StatusCard';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { ProgressCard } from '../components/common/ProgressCard';
import { Screen } from '../components/common/Screen';
import { useLibraryCheck } from '../hooks/useLibraryCheck';
import type { LibraryReport } from '../types/backup';
import type { ScreenProps } from '../types/navigation';
import { countOf } from '../utils/format';

export function LibraryCheckScreen({ navigation }: ScreenProps<'LibraryCheck'>) {
  const { report, busy, progress, error, cancel, check, recoverStrays, deleteStrays } =
    useLibraryCheck();

  function renderReport({
    documentCount,
    faults,
    waiting,
    damagedRecords,
    strayIds,
  }: LibraryReport) {
    const troubled = faults.length + damagedRecords;
    return (
      <>
        {troubled === 0 ? (
          <StatusCard
            icon="checkmark"
            tone="success"
            title="Nothing is missing or damaged"
            caption={`${countOf(documentCount, 'document')} checked.`}
          />
        ) : (
          <StatusCard
            icon="warning-outline"
            tone="danger"
            title={`${countOf(troubled, 'problem')} found`}
            caption="Restoring a backup puts right what is missing or damaged, and keeps your newer changes."
          >
            <ButtonRow
              buttons={[
                { label: 'Repair from a backup', onPress: () => navigation.navigate('Restore') },
              ]}
            />
          </StatusCard>
        )}
        <FaultList faults={faults} />
        {damagedRecords > 0 && (
          <Banner
            tone="danger"
            message={`${countOf(damagedRecords, 'saved entry', 'saved entries')} could not be read.`}
          />
        )}
        {waiting > 0 && (
          <Banner
            tone="neutral"
            icon="cloud-download-outline"
            message={`${countOf(waiting, 'document is', 'documents are')} waiting for files from sync.`}
          />
        )}
        {strayIds.length > 0 && (
          <StatusCard
            icon="help-outline"
            tone="warning"
            title={countOf(strayIds.length, 'stray file')}
            caption="A stray belongs to no document, perhaps because a save was cut short. Recover sends pictures and PDFs to the inbox."
          >
            <ButtonRow
              buttons={[
                { label: 'Recover', icon: 'file-tray-outline', onPress: recoverStrays },
                {
                  label: 'Delete',
                  icon: 'trash-outline',
                  variant: 'dangerTint',
                  onPress: deleteStrays,
                },
              ]}
            />
          </StatusCard>
        )}
      </>
    );
  }

  return (
    <Screen
      title="Check my library"
      footer={<Button label="Check again" size="large" busy={busy} onPress={check} />}
    >
      {error !== null && <Banner tone="danger" message={error} />}
      {busy ? (
        <ProgressCard label="Checking every file" progress={progress} onCancel={cancel} />
      ) : (
        report && renderReport(report)
      )}
    </Screen>
  );
}
