import { StyleSheet, View } from 'react-native';

import type { ExportSource } from '../../hooks/useExportSource';
import { spacing } from '../../theme/spacing';
import { sum } from '../../utils/collections';
import { countOf, formatBytes } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';

interface Props {
  source: ExportSource;
  onChange?: () => void;
}

export function SourceCard({ source: { title, documents, pages }, onChange }: Props) {
  const only = documents.length === 1 ? documents[0] : undefined;
  const facts = [
    !only && countOf(documents.length, 'document'),
    countOf(pages.length, 'page'),
    formatBytes(sum(documents.flatMap(({ files }) => files).map(({ byteSize }) => byteSize))),
  ];

  return (
    <Card
      contentStyle={styles.content}
      trailing={
        onChange && (
          <Button
            label="Change"
            accessibilityLabel="Change what to export"
            variant="text"
            size="small"
            onPress={onChange}
          />
        )
      }
    >
      {only ? (
        <DocumentThumbnail document={only} size={48} />
      ) : (
        <IconTile icon="folder-open-outline" size={48} />
      )}
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {facts.filter((fact) => fact && fact !== title).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xxs },
});
