import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { fieldValue } from '../../utils/documents';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ExpiryPill } from './ExpiryPill';

interface Props {
  document: LibraryDocument;
  /** Opens the document unless given. */
  onPress?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  /** Controls of its own, beside the part that is pressed. */
  trailing?: ReactNode;
  /** More to read under the name. It is pressed with the card, so it holds no control. */
  children?: ReactNode;
}

/** A longer name is held to two lines. */
const LONG_NAME = 60;

export function DocumentCard({ document, onPress, children, ...card }: Props) {
  const navigation = useNavigation();
  const library = useLibrary();
  const { status, expiryDate } = document;
  const owner = library.person(document.personId)?.displayName ?? fieldValue(document, 'name');
  const isLong = document.displayName.length > LONG_NAME;
  // A long name is cut at its end, which is where its year and owner are.
  const tail = isLong || document.useOriginalName ? [document.year, owner] : [];
  const facts = [...tail, library.folder(document.folderId)?.name];
  const handleOpen = () => navigation.navigate('Document', { documentId: document.id });

  return (
    <Card {...card} onPress={onPress ?? handleOpen} contentStyle={styles.content}>
      <DocumentThumbnail document={document} />
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={isLong ? 2 : undefined}>
          {document.displayName}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        {status === 'active' && expiryDate !== null && <ExpiryPill expiryDate={expiryDate} />}
        {status === 'superseded' && <Pill label="Renewed" tone="neutral" />}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
});
