import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { formatDate } from '../../utils/calendar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { deadlineIcon } from './deadlineIcon';
import { shortTitle } from './shortTitle';
import { standingOf } from './standingOf';

interface Props {
  document: LibraryDocument;
  /** Goes beside the date. */
  note?: string;
  /** One line under the document's type alone, with no Renew. */
  compact?: boolean;
}

const ONE_LINE_FROM = 1200;

export function DeadlineRow({ document, note, compact = false }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const { width, isWide } = useLayout();
  const isOneLine = width >= ONE_LINE_FROM || compact;
  const { id, displayName, docType, expiryDate } = document;
  const { label, term, tone } = standingOf(document, useToday());
  const title = isOneLine ? (compact && docType) || displayName : shortTitle(document);
  // On a phone, one line has no room for both the note and the date.
  const date = (isWide || !note) && expiryDate && formatDate(expiryDate);
  const facts = [note, compact ? date : term];
  const pill = <Pill label={label} tone={tone} />;

  return (
    <View style={styles.row}>
      <Touchable
        borderRadius={radius.md}
        onPress={() => navigation.navigate('Document', { documentId: id })}
        style={styles.main}
      >
        <IconTile icon={deadlineIcon(document)} tone={tone} />
        <View style={[styles.words, !isOneLine && styles.stacked]}>
          <AppText variant="label" numberOfLines={compact ? 1 : 2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={compact ? 1 : 2}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {!isOneLine && pill}
        </View>
        {isOneLine && pill}
      </Touchable>
      {!compact && (
        <Button
          label="Renew"
          accessibilityLabel={`Renew ${displayName}`}
          variant="text"
          size="small"
          onPress={() => captureSheet.open({ renewsId: id })}
          style={styles.renew}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  words: { flex: 1, gap: spacing.xxs },
  stacked: { gap: spacing.xs },
  renew: { marginEnd: spacing.xs },
});
