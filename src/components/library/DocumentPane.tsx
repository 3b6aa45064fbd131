import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { DocumentButtons } from '../documents/DocumentButtons';
import { DocumentView } from '../documents/DocumentView';
import { OwnerButtons } from '../documents/OwnerButtons';

interface Props {
  document: LibraryDocument;
}

const THREE_PANES_FROM = 1560;

/** The open document, beside the Library's list. */
export function DocumentPane({ document }: Props) {
  const navigation = useNavigation();
  const { width } = useLayout();

  return (
    <View role="region" aria-label="Open document" style={styles.pane}>
      <AppText variant="heading" heading={2} numberOfLines={2}>
        {document.displayName}
      </AppText>
      <View style={styles.actions}>
        <DocumentButtons document={document} />
        <View style={styles.icons}>
          <IconButton
            icon="open-outline"
            label="Open full size"
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
          <OwnerButtons document={document} />
        </View>
      </View>
      <DocumentView key={document.id} document={document} sideBySide={width >= THREE_PANES_FROM} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
  icons: { flexDirection: 'row' },
});
