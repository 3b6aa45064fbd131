import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { formatMoment } from '../../utils/calendar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DocumentCard } from '../documents/DocumentCard';
import { PageViewer } from '../documents/PageViewer';
import { differencesOf } from './differences';

interface Props {
  title: string;
  version: LibraryDocument;
  other: LibraryDocument;
  onKeep: () => void;
}

export function VersionCard({ title, version, other, onKeep }: Props) {
  const { tones } = useTheme();
  const { isWide } = useLayout();
  const library = useLibrary();

  return (
    <View role="region" aria-label={title}>
      <Card contentStyle={styles.card}>
        <View>
          <AppText variant="heading" heading={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            Changed: {formatMoment(version.updatedAt)}
          </AppText>
        </View>
        <DocumentCard document={version} />
        {differencesOf(version, other, library).map(({ label, value }) => (
          <View key={label} style={[styles.fact, { backgroundColor: tones.warning.tint }]}>
            <AppText color="warning">{label}</AppText>
            <AppText variant="label" align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
        {version.editable && (
          <Button label={`Keep the ${title.toLowerCase()}`} variant="outlined" onPress={onKeep} />
        )}
        {isWide && version.pages.length > 0 && (
          <PageViewer pages={version.pages} style={styles.pages} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.md },
  value: { flex: 1 },
  pages: { height: 420, borderRadius: radius.md },
});
