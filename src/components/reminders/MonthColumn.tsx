import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import type { DeadlineMonth } from '../../utils/deadlines';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { deadlineIcon } from './deadlineIcon';
import { standingOf } from './standingOf';

interface Props {
  month: DeadlineMonth;
  selected: boolean;
  onPress: () => void;
}

const TALLEST_STACK = 3;
const TILE_SIZE = 28;

/** What falls due in one month, as a stack of tiles. */
export function MonthColumn({ month: { name, shortName, documents }, selected, onPress }: Props) {
  const { colors } = useTheme();
  const today = useToday();
  const stacked =
    documents.length > TALLEST_STACK ? documents.slice(0, TALLEST_STACK - 1) : documents;
  const rest = documents.length - stacked.length;
  const isEmpty = documents.length === 0;

  return (
    <Touchable
      aria-label={`${name}, ${countOf(documents.length, 'document')}`}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      borderRadius={radius.md}
      onPress={onPress}
      style={[styles.column, { borderColor: selected ? colors.accent : colors.card }]}
    >
      <View style={styles.stack}>
        {isEmpty && <View style={[styles.nothing, { backgroundColor: colors.border }]} />}
        {stacked.map((document) => (
          <IconTile
            key={document.id}
            icon={deadlineIcon(document)}
            tone={standingOf(document, today).tone}
            size={TILE_SIZE}
          />
        ))}
        {rest > 0 && <AppText variant="captionStrong" color="secondary">{`+${rest}`}</AppText>}
      </View>
      <AppText
        variant={isEmpty ? 'caption' : 'captionStrong'}
        color={isEmpty ? 'secondary' : undefined}
      >
        {shortName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: MIN_TARGET + spacing.xxs,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 2,
  },
  stack: { flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.xxs },
  nothing: { width: TILE_SIZE, height: 4, borderRadius: radius.full },
});
