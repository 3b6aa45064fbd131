import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'accent', icon }: Props) {
  const { tones } = useTheme();
  return (
    <View style={styles.slot}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <AppText variant="captionStrong" color={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slot stretches with its parent, in a row or a column, so that the pill does not.
  slot: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
