import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { daysLeftInBin, describeTimeInBin } from '../../utils/bin';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { BinButtons } from './BinButtons';

interface Props {
  document: LibraryDocument;
  onOpen: () => void;
}

const LAST_DAYS = 3;

export function BinCard({ document, onOpen }: Props) {
  const { isWide } = useLayout();
  const daysLeft = daysLeftInBin(document, useToday());

  return (
    <Card padded={false} contentStyle={isWide && styles.oneRow}>
      <Touchable onPress={onOpen} style={[styles.summary, isWide && styles.rest]}>
        <DocumentThumbnail document={document} />
        <View style={styles.words}>
          <AppText variant="label">{document.displayName}</AppText>
          <Pill
            icon="hourglass-outline"
            label={describeTimeInBin(daysLeft)}
            tone={daysLeft <= LAST_DAYS ? 'danger' : 'neutral'}
          />
        </View>
      </Touchable>
      <View style={[styles.buttons, !isWide && styles.under]}>
        <BinButtons document={document} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rest: { flex: 1 },
  words: { flex: 1, gap: spacing.xs },
  buttons: { padding: spacing.md },
  under: { paddingTop: 0 },
});
