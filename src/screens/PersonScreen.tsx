import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { DocumentBrowser } from '../components/library/DocumentBrowser';
import { DrawerLock } from '../components/locks/DrawerLock';
import { DrawerSummary } from '../components/people/DrawerSummary';
import { PersonMenu } from '../components/people/PersonMenu';
import { useGoBack } from '../hooks/useGoBack';
import { useLibrary } from '../hooks/useLibrary';
import { useShelf } from '../hooks/useShelf';
import { spacing } from '../theme/spacing';
import type { ScreenProps } from '../types/navigation';

export function PersonScreen({ navigation, route }: ScreenProps<'Person'>) {
  const goBack = useGoBack();
  const person = useLibrary().person(route.params.personId);
  const personId = person?.id ?? route.params.personId;
  const documents = useShelf({ personId });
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
          onPress={() => navigation.popTo('Tabs', { screen: 'Library', params: oldShelf })}
        />
      </RowGroup>
    </View>
  );

  return (
    <Screen
      title={person.displayName}
      pageTitle="Drawer"
      scroll={false}
      actions={<PersonMenu person={person} onRemoved={goBack} />}
    >
      <DocumentBrowser
        documents={documents}
        onOpen={handleOpen}
        header={<DrawerSummary person={person} documents={documents} />}
        footer={oldCount > 0 ? oldPolicies : null}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title="This drawer is empty"
            message="Add a document here, or anywhere: one that prints this name comes to this drawer."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  old: { paddingTop: spacing.lg },
});
