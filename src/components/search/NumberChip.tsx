import { StyleSheet, View } from 'react-native';

import { useShare } from '../../hooks/useShare';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import type { FoundNumber } from '../../types/search';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  document: LibraryDocument;
  number: FoundNumber;
}

/** Hangs under its document's card. */
export function NumberChip({ document, number: { label, value } }: Props) {
  const { tones } = useTheme();
  const { copyText, shareDocument } = useShare();

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.chip, { backgroundColor: tones.accent.tint }]}
    >
      <View style={styles.words}>
        <AppText variant="caption" color="accent">
          {label}
        </AppText>
        <AppText variant="subtitle" selectable style={styles.number}>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        color="accent"
        label={`Copy ${label}`}
        onPress={() => copyText(value, label)}
      />
      <IconButton
        icon="share-outline"
        color="accent"
        label={`Share ${label} and document`}
        onPress={() => shareDocument(document, { text: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  words: { flex: 1 },
  number: { fontVariant: ['tabular-nums'] },
});
