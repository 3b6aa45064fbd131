import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import type { Theme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'grey' | 'outlined' | 'danger' | 'dangerTint' | 'text';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  size?: 'small' | 'medium' | 'large';
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABELS = { small: 'label', medium: 'rowTitle', large: 'subtitle' } as const;

const paints = ({
  colors,
  tones,
  shadows,
}: Theme): Record<Variant, ViewStyle & { ink: string }> => ({
  filled: { ink: colors.onAccent, backgroundColor: colors.accent, boxShadow: shadows.button },
  grey: { ink: colors.text, backgroundColor: colors.inset },
  outlined: {
    ink: colors.text,
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderWidth: 1,
  },
  danger: { ink: colors.onAccent, backgroundColor: tones.danger.ink },
  dangerTint: { ink: tones.danger.ink, backgroundColor: tones.danger.tint },
  text: { ink: tones.accent.ink, paddingHorizontal: spacing.md },
});

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  size = 'medium',
  busy = false,
  disabled,
  accessibilityLabel,
  style,
}: Props) {
  const { ink, ...paint } = paints(useTheme())[variant];
  return (
    <Touchable
      springy
      aria-label={accessibilityLabel}
      aria-busy={busy}
      borderRadius={radius.md}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[size], paint, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} rawColor={ink} />}
      <AppText variant={LABELS[size]} align="center" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET,
    paddingVertical: spacing.xs,
  },
  small: { paddingHorizontal: spacing.md, gap: spacing.xs },
  medium: { paddingHorizontal: spacing.lg },
  large: { paddingHorizontal: spacing.lg, minHeight: 52 },
  label: { flexShrink: 1 },
});
