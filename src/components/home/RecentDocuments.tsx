import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { DocumentCard } from '../documents/DocumentCard';
import { HomeSection } from './HomeSection';

interface Props {
  /** Newest first. */
  documents: LibraryDocument[];
}

const SHOWN = 6;

export function RecentDocuments({ documents }: Props) {
  const navigation = useNavigation();
  return (
    <HomeSection
      title="Recently added"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all documents',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library', params: {} }),
      }}
    >
      <View style={styles.cards}>
        {documents.slice(0, SHOWN).map((document) => (
          <DocumentCard key={document.id} document={document} />
        ))}
      </View>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
