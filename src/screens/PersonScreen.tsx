import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { DocumentBrowser } from '../components/library/DocumentBrowser';
import { DrawerLock } from '../components/locks/DrawerLock';
import { DrawerFolders } from '../components/people/DrawerFolders';
import { DrawerSummary } from '../components/people/DrawerSummary';
import { PersonMenu } from '../components/people/PersonMenu';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';
import { useOpenTab } from '../hooks/useOpenTab';
import { useShelf } from '../hooks/useShelf';
import { spacing } from '../theme/spacing';
import type { ScreenProps } from '../types/navigation';

const SUMMARY_WIDTH = 300;

export function PersonScreen({ navigation, route }: ScreenProps<'Person'>) {
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const openTab = useOpenTab();
  const person = useLibrary().person(route.params.personId);
  const personId = person?.id ?? route.params.personId;
  const documents = useShelf({ personId });
  const [chosenId, setChosenId] = useState<string>();
  // Falls back to the whole drawer when a folder's last document leaves it.
  const folderId = documents.find((each) => each.folderId === chosenId)?.folderId;
  const shown = useShelf({ personId, folderId });
  const oldShelf = { personId, shelf: 'old' } as const;
  const oldCount = useShelf(oldShelf).length;
  const handleOpen = useCallback(
    (documentId: string) => navigation.navigate('Document', { documentId }),
    [navigation],
  );

  if (!person) {
    return (
      <Screen title="Drawer">
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title="This drawer has been removed"
          message="Its documents are still in your library."
          action={{ label: 'See all people', onPress: () => navigation.popTo('People') }}
        />
      </Screen>
    );
  }
  if (person.concealed) {
    return (
      <Screen title={person.displayName} pageTitle="Drawer">
        <DrawerLock person={person} />
      </Screen>
    );
  }

  const oldPolicies = (
    <View style={styles.old}>
      <RowGroup>
        <ListRow
          icon="archive"
          tone="neutral"
          title="Old policies"
          value={String(oldCount)}
          onPress={() => openTab({ screen: 'Library', params: oldShelf })}
        />
      </RowGroup>
    </View>
  );

  const summary = (
    <View>
      <DrawerSummary person={person} documents={documents} />
      {documents.length > 1 && (
        <DrawerFolders documents={documents} folderId={folderId} onChange={setChosenId} />
      )}
    </View>
  );
  const list = (
    <DocumentBrowser
      documents={shown}
      onOpen={handleOpen}
      header={!isWide && summary}
      footer={oldCount > 0 ? oldPolicies : null}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title="This drawer is empty"
          message="Documents that print this name will be filed here."
        />
      }
    />
  );

  return (
    <Screen
      title={person.displayName}
      width="wide"
      pageTitle="Drawer"
      scroll={false}
      actions={<PersonMenu person={person} onRemoved={goBack} />}
    >
      <TwoPane
        compact="primary"
        primary={list}
        secondary={<ScrollView>{summary}</ScrollView>}
        secondaryWidth={SUMMARY_WIDTH}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  old: { paddingTop: spacing.lg },
});
