import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Pill } from '../components/common/Pill';
import { Touchable } from '../components/common/Touchable';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme/radius';
import { MIN_TARGET, spacing } from '../theme/spacing';
import type { Destination } from './destinations';

interface Props {
  destination: Destination;
  active: boolean;
  count?: number;
  onPress: () => void;
}

export function RailItem({ destination, active, count = 0, onPress }: Props) {
  const { tones } = useTheme();
  const { label, icon, activeIcon } = destination;
  return (
    <Touchable
      aria-current={active && 'page'}
      accessibilityState={{ selected: active }}
      borderRadius={radius.md}
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: tones.accent.tint }]}
    >
      <Icon name={active ? activeIcon : icon} color={active ? 'accent' : 'secondary'} />
      <AppText variant="label" color={active ? 'accent' : undefined} style={styles.label}>
        {label}
      </AppText>
      {count > 0 && <Pill label={String(count)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
});
