import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
  disabled,
}: Props) {
  const { colors, dark } = useTheme();
  const ink = selected ? colors.onAccent : colors.text;
  const paint = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: dark ? colors.borderStrong : colors.border };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      borderRadius={radius.full}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, paint]}>
        {icon && <Icon name={icon} size={14} rawColor={ink} />}
        <AppText variant="captionStrong" numberOfLines={1} style={[styles.label, { color: ink }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} rawColor={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
