import { StyleSheet, View } from 'react-native';

import { useShare } from '../../hooks/useShare';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { RowGroup } from '../common/RowGroup';
import { shownFields } from './shownFields';

interface Props {
  document: LibraryDocument;
}

export function FieldRows({ document }: Props) {
  const { copyText, shareDocument, shareText } = useShare();
  const fields = shownFields(document);

  if (fields.length === 0) return null;
  return (
    <RowGroup label="Details" footnote="Check these against the original before you rely on them.">
      {fields.map(({ label, value, isNumber, doubtful }) => (
        <View key={label} style={styles.row}>
          <View style={styles.words}>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
            <AppText selectable variant="subtitle" style={isNumber && styles.number}>
              {value}
            </AppText>
            {doubtful && <Pill label="May be misread" tone="warning" />}
          </View>
          <View style={styles.buttons}>
            <IconButton
              icon="copy-outline"
              label={`Copy ${label}`}
              color={isNumber ? 'accent' : 'secondary'}
              variant={isNumber ? 'tinted' : 'plain'}
              onPress={() => copyText(value, label)}
            />
            <IconButton
              icon="share-outline"
              label={`Share ${label}`}
              color="secondary"
              onPress={() =>
                isNumber ? shareDocument(document, { text: value }) : shareText(value)
              }
            />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The buttons drop under a long number, so that it is not broken in two.
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', paddingStart: spacing.xs },
  number: { fontVariant: ['tabular-nums'] },
});
