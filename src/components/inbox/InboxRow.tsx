import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { InboxItem } from '../../types/filing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';

interface Props {
  item: InboxItem;
  selected: boolean | undefined;
  onPress: () => void;
}

export function InboxRow({ item: { draft, reading, filing, concern }, ...card }: Props) {
  const { form, edition } = filing;
  const facts = [
    draft.files.map(({ name }) => name).join(' + '),
    form.expiry && `Expiry ${form.expiry}`,
    edition && (edition.isReplaced ? 'Renewal' : 'Older copy'),
  ];
  const tone = reading.settled ? 'warning' : 'neutral';

  return (
    <Card {...card} style={styles.card} contentStyle={styles.content}>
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
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
});
