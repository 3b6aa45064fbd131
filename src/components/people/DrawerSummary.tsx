import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument, Person } from '../../types/library';
import { groupBy } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { folderLook } from '../documents/folderLook';
import { DrawerLock } from '../locks/DrawerLock';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: Person;
  documents: LibraryDocument[];
}

export function DrawerSummary({ person, documents }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const { folders } = useLibrary();
  const byFolder = useMemo(() => groupBy(documents, ({ folderId }) => folderId), [documents]);

  return (
    <View style={styles.summary}>
      <Card contentStyle={styles.card}>
        <View style={styles.identity}>
          <PersonAvatar person={person} size={56} />
          <View style={styles.folders}>
            {folders.map(({ id, name }) => {
              const count = byFolder.get(id)?.length;
              return count && <Pill key={id} {...folderLook(id)} label={`${name} ${count}`} />;
            })}
            {documents.length === 0 && <AppText color="secondary">Nothing filed yet</AppText>}
          </View>
        </View>
        <ButtonRow
          buttons={[
            {
              label: 'Add to drawer',
              icon: 'add',
              variant: 'filled',
              onPress: () => captureSheet.open({ personId: person.id }),
            },
            documents.length > 0 && {
              label: 'Export all',
              icon: 'download-outline',
              onPress: () => navigation.navigate('Export', { personId: person.id }),
            },
          ]}
        />
      </Card>
      <DrawerLock person={person} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  folders: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
