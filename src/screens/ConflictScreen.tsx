import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { DocumentCard } from '../components/documents/DocumentCard';
import { VersionCard } from '../components/sync/VersionCard';
import { useFeedback } from '../hooks/useFeedback';
import { useGoBack } from '../hooks/useGoBack';
import { useLibrary } from '../hooks/useLibrary';
import { useSyncActions } from '../hooks/useSync';
import type { ScreenProps } from '../types/navigation';
import type { ConflictChoice } from '../types/sync';

const TITLE = 'Compare versions';

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>) {
  const library = useLibrary();
  const { resolveConflict } = useSyncActions();
  const { attempt, notify } = useFeedback();
  const goBack = useGoBack();
  const copy = library.document(route.params.documentId);
  const current = library.document(copy?.conflictOf);

  if (!copy?.conflictOf) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to compare"
          message="This conflict has been settled, or its document is not shown on this device."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  const keep = (choice: ConflictChoice) => () =>
    attempt(async () => {
      await resolveConflict(copy.id, choice);
      notify(
        choice === 'both'
          ? 'The copy is now a document of its own'
          : 'The version you left is in the Recycle Bin',
      );
      const keptId = choice === 'both' ? copy.id : current?.id;
      if (keptId) navigation.popTo('Document', { documentId: keptId });
      else goBack();
    });
  const onlyOwner = 'Only the family member who added it can choose.';

  if (!current) {
    return (
      <Screen title={TITLE}>
        <AppText color="secondary">
          This copy holds a change made on one device. The document itself has been deleted, or is
          in a locked drawer. {!copy.editable && onlyOwner}
        </AppText>
        <DocumentCard document={copy} />
        {copy.editable && (
          <ButtonRow
            buttons={[
              { label: 'Delete the copy', size: 'medium', onPress: keep('current') },
              { label: 'Keep the copy', size: 'medium', variant: 'filled', onPress: keep('both') },
            ]}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      width="wide"
      footer={copy.editable && <Button label="Keep both" variant="grey" onPress={keep('both')} />}
    >
      <AppText color="secondary">
        This document was changed on two devices before they had synced.{' '}
        {copy.editable ? 'The version that you do not keep goes to the Recycle Bin.' : onlyOwner}
      </AppText>
      <TwoPane
        primary={
          <VersionCard
            title="Current version"
            version={current}
            other={copy}
            onKeep={keep('current')}
          />
        }
        secondary={
          <VersionCard title="Conflict copy" version={copy} other={current} onKeep={keep('copy')} />
        }
      />
    </Screen>
  );
}
