import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLibrary } from '../../hooks/useLibrary';
import { useDeadlines } from '../../hooks/useReminders';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument, Person } from '../../types/library';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { DrawerLock } from '../locks/DrawerLock';
import { PersonAvatar } from './PersonAvatar';
import { shortName } from './shortName';

interface Props {
  person: Person;
  documents: LibraryDocument[];
}

export function DrawerSummary({ person, documents }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const { people } = useLibrary();
  const due = useDeadlines().groups.flatMap((group) => {
    const count = group.documents.filter(({ personId }) => personId === person.id).length;
    return count > 0 ? { ...group, count } : [];
  });

  return (
    <View style={styles.summary}>
      <Card contentStyle={styles.card}>
        <View style={styles.identity}>
          <PersonAvatar person={person} size={56} />
          <View style={styles.words}>
            <AppText variant="subtitle" numberOfLines={2}>
              {shortName(person, people)}’s drawer
            </AppText>
            {documents.length === 0 ? (
              <AppText color="secondary">Nothing filed yet</AppText>
            ) : (
              <View style={styles.due}>
                {due.map(({ id, title, tone, count }) => (
                  <Pill
                    key={id}
                    label={`${count} ${id === 'overdue' ? '' : 'due '}${title.toLowerCase()}`}
                    tone={tone}
                  />
                ))}
                {due.length === 0 && <Pill label="Nothing is due" tone="success" />}
              </View>
            )}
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
  words: { flex: 1, gap: spacing.xs },
  due: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
