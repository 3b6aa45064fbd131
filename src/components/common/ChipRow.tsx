import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChipOption<T> {
  value: T;
  label: string;
  icon?: IconName;
}

interface Props<T> {
  label: string;
  showLabel?: boolean;
  options: readonly ChipOption<T>[];
  value: T;
  onChange: (value: T) => void;
  wrap?: boolean;
}

export function ChipRow<T>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
  wrap = false,
}: Props<T>) {
  // A mouse cannot drag a row sideways.
  const wraps = useLayout().isWide || wrap;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wraps && styles.wrapped]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.row}>
      {showLabel && <AppText variant="label">{label}</AppText>}
      {wraps ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
});
