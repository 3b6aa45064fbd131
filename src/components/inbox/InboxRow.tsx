import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { InboxItem } from '../../types/filing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';

interface Props extends Omit<InboxItem, 'reading'> {
  /** Until the whole pile is read, a concern asks nothing of the user. */
  isPileRead: boolean;
  selected: boolean | undefined;
  /** Keep it stable, or every row is drawn again for each page that is read. */
  onPress: (draftId: string) => void;
}

export const InboxRow = memo(function InboxRow(props: Props) {
  const { draft, filing, concern, isPileRead, selected, onPress } = props;
  const { form, edition } = filing;
  const fileNames = draft.files.map(({ name }) => name).join(' + ');
  const facts = [
    fileNames !== filing.name && fileNames,
    form.expiry && `Expiry ${form.expiry}`,
    edition && (edition.isReplaced ? 'Renewal' : 'Older copy'),
  ].filter(Boolean);
  const tone = isPileRead ? 'warning' : 'neutral';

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
        {facts.length > 0 && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {facts.join(' · ')}
          </AppText>
        )}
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
