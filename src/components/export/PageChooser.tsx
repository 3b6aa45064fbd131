import { FlatList, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import type { Page } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MediaImage } from '../documents/MediaImage';

interface Props {
  pages: Page[];
  /** `null` is all of them. */
  chosenIds: string[] | null;
  onlyOne?: boolean;
  onChange: (chosenIds: string[] | null) => void;
}

export function PageChooser({ pages, chosenIds, onlyOne = false, onChange }: Props) {
  const { colors } = useTheme();
  if (pages.length < 2) return null;
  const chosen = chosenIds ?? pages.map(({ id }) => id);
  const hasAll = chosen.length === pages.length;

  function handlePress(id: string) {
    if (onlyOne) onChange([id]);
    else onChange(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);
  }

  function renderPage({ item: { id, rendering }, index }: { item: Page; index: number }) {
    const checked = chosen.includes(id);
    return (
      <Touchable
        role={onlyOne ? 'radio' : 'checkbox'}
        aria-label={`Page ${index + 1}`}
        aria-checked={checked}
        borderRadius={radius.md}
        onPress={() => handlePress(id)}
        style={[
          styles.page,
          { backgroundColor: colors.card, borderColor: checked ? colors.accent : colors.border },
        ]}
      >
        <MediaImage mediaId={rendering.thumbnailId} style={styles.picture} />
        <View style={styles.row}>
          <AppText variant="captionStrong">{index + 1}</AppText>
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={18}
            color={checked ? 'accent' : 'secondary'}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View role={onlyOne ? 'radiogroup' : 'group'} aria-label="Pages to copy">
      <View style={[styles.row, styles.header]}>
        <AppText variant="label">
          {onlyOne ? 'Page (a JPEG holds one)' : `Pages (${chosen.length} of ${pages.length})`}
        </AppText>
        {!onlyOne && (
          <Button
            label={hasAll ? 'Clear' : 'Select all'}
            variant="text"
            size="small"
            onPress={() => onChange(hasAll ? [] : null)}
          />
        )}
      </View>
      <FlatList
        horizontal
        data={pages}
        keyExtractor={({ id }, index) => `${index} ${id}`}
        renderItem={renderPage}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  header: { minHeight: MIN_TARGET },
  strip: { gap: spacing.sm, paddingBottom: spacing.xs },
  page: { gap: spacing.xs, padding: spacing.sm, borderWidth: 1 },
  picture: { width: 54, height: 64 },
});
