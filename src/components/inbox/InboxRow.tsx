import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { InboxItem } from '../../types/filing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';

interface Props extends Omit<InboxItem, 'reading'> {
  isRead: boolean;
  selected: boolean | undefined;
  /** Keep it stable, or every row is drawn again for each page that is read. */
  onPress: (draftId: string) => void;
}

export const InboxRow = memo(function InboxRow(props: Props) {
  const { draft, filing, concern, isRead, selected, onPress } = props;
  const { form, edition } = filing;
  const facts = [
    draft.files.map(({ name }) => name).join(' + '),
    form.expiry && `Expiry ${form.expiry}`,
    edition && (edition.isReplaced ? 'Renewal' : 'Older copy'),
  ];
  const tone = isRead ? 'warning' : 'neutral';

  return (
    <Card
      selected={selected}
      onPress={() => onPress(draft.id)}
      style={styles.card}
      contentStyle={styles.content}
    >
      <DocumentThumbnail document={draft} />
      <View style={styles.words}>
        <AppText variant="label">{filing.name}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <Pill label={concern ?? 'Ready to save'} tone={concern === null ? 'success' : tone} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
});
